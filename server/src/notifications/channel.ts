import { accessTo, type Alert } from '@pomona/protocol';
import { eq, or } from 'drizzle-orm';
import { findPeople } from '../accounts/me';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import { teams } from '../teams/tables';
import type { ChannelName } from './tables';

/** What a notification may tell of an alert. Evidence such as log lines stays on the server. */
export interface Notice extends Pick<
  Alert,
  'id' | 'machineId' | 'machineName' | 'type' | 'severity' | 'message'
> {
  ownerId: string;
}

export interface Recipient {
  userId: string;
  sessionId: string | null;
  /** Resolves to whether the gateway or the mail server took it. */
  notify(): Promise<boolean>;
}

/** One way to reach people whose app is closed. */
export interface Channel {
  name: ChannelName;
  isSetUp(ctx: Context): boolean;
  /** Asked when the alert is raised and again before each attempt, since access and wishes change. */
  recipients(ctx: Context, notice: Notice): Promise<Recipient[]>;
}

/** Everyone who may see the alert's Mac. */
export async function audienceOf(ctx: Context, { machineId, ownerId }: Notice) {
  const people = await findPeople(ctx, or(eq(users.id, ownerId), eq(teams.ownerId, ownerId)));
  return people.filter(
    (person) => accessTo(person, { id: machineId, ownerAccountId: ownerId }) !== 'none',
  );
}

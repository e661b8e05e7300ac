import type { Me, Membership } from '@pomona/protocol';
import { countOf } from '../lib/format';

/** "Owner of Workshop" */
export function describeRole({ role, teamName }: Pick<Me, 'role' | 'teamName'>): string {
  if (!role) return 'Not in a team';
  return `${role === 'owner' ? 'Owner' : 'Member'} of ${teamName}`;
}

export function describeAccess({ role, operateMachineIds: { length } }: Membership): string {
  if (role === 'owner') return 'Owner';
  return length === 0 ? 'Read-only' : `Operates ${countOf(length, 'Mac')}`;
}

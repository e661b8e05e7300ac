import type { NewInvitation } from '@pomona/protocol';
import { useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { OfflineNotices } from '@/components/settings/OfflineNotices';
import { QueryFallback } from '@/components/paging/QueryFallback';
import { Screen } from '@/components/Screen';
import { SETTINGS } from '@/components/settings/backTargets';
import { countOf } from '@/lib/format';
import { refresh } from '@/services/refresh';
import { useUser } from '@/stores/session';
import { useTeam } from '@/teams/queries';
import { InvitationCard } from './InvitationCard';
import { Invitations } from './Invitations';
import { Members } from './Members';
import {
  EndTeamButton,
  InviteButton,
  JoinButton,
  LeaveButton,
  RenameTeamButton,
} from './TeamButtons';

export function TeamScreen() {
  const query = useTeam();
  const user = useUser();
  const [latest, setLatest] = useState<NewInvitation>();
  const team = query.data;
  const owns = team?.ownerId === user.id;
  return (
    <Screen
      title="Team"
      subtitle={team && `${team.name} · ${countOf(team.members.length, 'member')}`}
      accessory={owns && <RenameTeamButton name={team.name} />}
      back={SETTINGS}
      onRefresh={refresh}
    >
      {team === undefined ? <QueryFallback query={query} subject="team" /> : <OfflineNotices />}
      {team === null && (
        <EmptyState
          icon="people-outline"
          title="Just you so far"
          message="People you invite see your Macs, and can act only on the ones you choose."
        />
      )}
      {(team === null || owns) && <InviteButton onInvited={setLatest} />}
      {team === null && <JoinButton />}
      {latest && team?.invitations.some(({ id }) => id === latest.id) && (
        <InvitationCard invitation={latest} />
      )}
      {team && <Members members={team.members} manageable={owns} />}
      {team &&
        (owns ? <Invitations invitations={team.invitations} /> : <LeaveButton name={team.name} />)}
      {owns && team.members.length === 1 && <EndTeamButton />}
    </Screen>
  );
}

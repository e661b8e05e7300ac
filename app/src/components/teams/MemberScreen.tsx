import type { Member } from '@pomona/protocol';
import { router, useLocalSearchParams } from 'expo-router';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { OfflineNotices } from '@/components/settings/OfflineNotices';
import { ListScreen } from '@/components/ListScreen';
import { Notice } from '@/components/Notice';
import { QuestionSheet } from '@/components/QuestionSheet';
import { SectionLabel } from '@/components/SectionLabel';
import { TEAM } from '@/components/settings/backTargets';
import { MissingEntry } from '@/components/settings/MissingEntry';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { machineIcon } from '@/fleet/looks';
import { useOwnMachines } from '@/fleet/ownMachines';
import { useOnline } from '@/stores/connection';
import { removeMember, useGrants, useTeam } from '@/teams/queries';

const gone = {
  icon: 'person-remove-outline',
  title: 'Not in your team',
  message: 'This person left or was removed. A new invitation brings them back.',
} as const;

export function MemberScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const team = useTeam();
  const member = team.data?.members.find(({ userId, role }) => userId === id && role === 'member');
  return member ? (
    <MemberAccess member={member} />
  ) : (
    <MissingEntry title="Member" query={team} list={TEAM} gone={gone} />
  );
}

function MemberAccess({ member }: { member: Member }) {
  const online = useOnline();
  const machines = useOwnMachines().data;
  const { granted, setGrant } = useGrants(member);
  return (
    <ListScreen
      title={member.displayName}
      subtitle={member.email}
      back={TEAM}
      header={
        <>
          <OfflineNotices />
          <SectionLabel
            title="May operate"
            detail={machines && `${granted.length} of ${machines.length}`}
          />
        </>
      }
      data={machines}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <Card flush>
          <SwitchRow
            icon={machineIcon(item)}
            title={item.name}
            value={granted.includes(item.id)}
            onChange={(on) => setGrant(item.id, on)}
            disabled={!online}
          />
        </Card>
      )}
      empty={
        machines && <Notice tone="brand">Pair a Mac, then choose here who may operate it.</Notice>
      }
      footer={
        <>
          <Text variant="caption" tone="inkSoft">
            To operate a Mac is to wake and restart it, run its projects and apply its fixes. A Mac
            that isn’t chosen stays read-only. A change takes effect at once.
          </Text>
          <QuestionSheet
            opener={(opens) => (
              <Button
                variant="danger"
                icon="person-remove-outline"
                label="Remove from team"
                {...opens}
              />
            )}
            title={`Remove ${member.displayName}?`}
            message="Your Macs disappear from their app at once. They keep their account and their own Macs."
            verb="Remove"
            act={() => removeMember(member.userId).then(() => router.dismissTo(TEAM.href))}
          />
        </>
      }
    />
  );
}

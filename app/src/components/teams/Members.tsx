import type { Member } from '@pomona/protocol';
import { router } from 'expo-router';
import { Avatar } from '@/components/accounts/Avatar';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { useUser } from '@/stores/session';
import { describeAccess } from '@/teams/wording';

export function Members({ members, manageable }: { members: Member[]; manageable: boolean }) {
  const user = useUser();
  return (
    <Section title="Members">
      <RowGroup>
        {members.map((member) => {
          const isUser = member.userId === user.id;
          return (
            <Row
              key={member.userId}
              leading={<Avatar name={member.displayName} />}
              title={isUser ? `${member.displayName} (you)` : member.displayName}
              subtitle={`${describeAccess(member)} · ${member.email}`}
              onPress={
                manageable && !isUser
                  ? () => router.push(`/settings/team/${member.userId}`)
                  : undefined
              }
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

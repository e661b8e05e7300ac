import type { Invitation } from '@pomona/protocol';
import { IconButton } from '@/components/IconButton';
import { QuestionSheet } from '@/components/QuestionSheet';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { formatDate } from '@/lib/time';
import { revokeInvitation } from '@/teams/queries';

export function Invitations({ invitations }: { invitations: Invitation[] }) {
  if (invitations.length === 0) return null;
  return (
    <Section title="Invited">
      <RowGroup>
        {invitations.map(({ id, email, expiresAt }) => (
          <Row
            key={id}
            icon={email ? 'mail-outline' : 'key-outline'}
            iconTone="inkSoft"
            title={email ?? 'Anyone with the code'}
            subtitle={`Expires ${formatDate(expiresAt)}`}
            trailing={
              <QuestionSheet
                opener={(opens) => (
                  <IconButton
                    variant="quiet"
                    icon="close"
                    label={`Revoke the invitation for ${email ?? 'anyone'}`}
                    {...opens}
                  />
                )}
                title="Revoke this invitation?"
                message="Its code stops working. You can make another at any time."
                verb="Revoke"
                act={() => revokeInvitation(id)}
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}

import type { NewInvitation } from '@pomona/protocol';
import { StyleSheet } from 'react-native';
import { useServerInfo } from '@/accounts/queries';
import { Card } from '@/components/Card';
import { CodeBlock } from '@/components/CodeBlock';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { space } from '@/theme';

export function InvitationCard({
  invitation: { code, email, mailed },
}: {
  invitation: NewInvitation;
}) {
  const server = useServerInfo().data;
  const prefill = new URLSearchParams(email ? { email, code } : { code });
  return (
    <Card label="New invitation" style={styles.card}>
      <Text variant="title">
        {mailed ? `Emailed to ${email}` : `Pass this on${email ? ` to ${email}` : ''}`}
      </Text>
      <Text variant="caption" tone="inkSoft">
        It works once and is shown only now. They enter the code under Settings, Team.
      </Text>
      <Section title="Code, for someone with an account">
        <CodeBlock code={code} copyLabel="Copy the code" />
      </Section>
      {server && (
        <Section title="Link, for someone new">
          <CodeBlock
            oneLine
            code={`${server.publicUrl}/app/sign-in/register#${prefill}`}
            copyLabel="Copy the link"
          />
        </Section>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm } });

import type { NewInvitation } from '@pomona/protocol';
import { StyleSheet } from 'react-native';
import { useServerInfo } from '@/accounts/queries';
import { Card } from '@/components/Card';
import { CodeBlock } from '@/components/CodeBlock';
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
        The code works once and is shown only now. Someone new opens the link; someone with an
        account enters the code under Settings, Team.
      </Text>
      <CodeBlock code={code} copyLabel="Copy the code" />
      {server && (
        <CodeBlock
          code={`${server.publicUrl}/app/sign-in/register#${prefill}`}
          copyLabel="Copy the link"
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm } });

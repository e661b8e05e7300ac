import type { ChatMessage } from '@pomona/protocol';
import { View } from 'react-native';
import { useRetry } from '@/chat/queries';
import { LineIcon } from '@/components/LineIcon';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useOnline } from '@/stores/connection';
import { makeStyles, radius, space } from '@/theme';
import { ActionCard } from './ActionCard';
import { Markdown } from './Markdown';

export function Message({ message }: { message: ChatMessage }) {
  const styles = useStyles();
  const { text, evidence, proposedCommandId } = message;
  if (message.role === 'user') {
    return (
      <View style={styles.message}>
        <View style={styles.question}>
          <Text selectable>{text}</Text>
        </View>
      </View>
    );
  }
  return (
    <View role="article" style={styles.message}>
      {evidence ? (
        <View style={styles.evidence}>
          <LineIcon beside="caption" name="eye-outline" size={15} tone="inkFaint" />
          <Text variant="caption" tone="inkFaint" style={styles.fill}>
            {evidence}
          </Text>
        </View>
      ) : null}
      {message.failed ? <Failure key={message.id} message={message} /> : <Markdown text={text} />}
      {proposedCommandId ? (
        <ActionCard key={proposedCommandId} commandId={proposedCommandId} />
      ) : null}
    </View>
  );
}

function Failure({ message }: { message: ChatMessage }) {
  const retry = useRetry(message.threadId);
  const ready = useOnline() && !retry.isPending;
  return (
    <Notice tone="bad" action={ready ? { label: 'Retry', onPress: retry.mutate } : undefined}>
      {retry.error?.message ?? message.text}
    </Notice>
  );
}

const useStyles = makeStyles((c) => ({
  message: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: c.well,
    borderRadius: radius.lg,
    borderBottomRightRadius: radius.sm,
  },
  evidence: { flexDirection: 'row', gap: 6 },
  fill: { flex: 1 },
}));

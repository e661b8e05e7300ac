import { MESSAGES } from '@pomona/protocol';
import { useState, type ReactNode } from 'react';
import { Platform, View, type TextInputKeyPressEvent } from 'react-native';
import { Obstacle } from '@/components/commands/Obstacle';
import { IconButton } from '@/components/IconButton';
import { Input } from '@/components/Input';
import { Text } from '@/components/Text';
import { useSpoken } from '@/lib/speech';
import { useOnline } from '@/stores/connection';
import { makeStyles, size, space, useTextScale } from '@/theme';

interface Props {
  placeholder: string;
  draft: string;
  onChange: (text: string) => void;
  /** Left out while the draft can't be sent. */
  onSend?: () => void;
  /** Why the draft can't be sent, or wasn't. */
  problem?: string;
  /** Stands above the field. */
  children: ReactNode;
}

const TALL_ROWS = 4;

export function Composer({ placeholder, draft, onChange, onSend, problem, children }: Props) {
  const styles = useStyles();
  const online = useOnline();
  const [tall, setTall] = useState(false);
  if (tall && draft === '') setTall(false);
  const textScale = useTextScale();
  useSpoken(problem);

  function sendOnEnter(event: TextInputKeyPressEvent) {
    // Only a browser reports Shift. A phone's Return key starts a new line.
    const key: { key: string; shiftKey?: boolean; isComposing?: boolean } = event.nativeEvent;
    if (key.key !== 'Enter' || key.shiftKey !== false || key.isComposing) return;
    event.preventDefault();
    onSend?.();
  }

  return (
    <View style={styles.composer}>
      {children}
      <View style={styles.line}>
        <Input
          multiline
          // A phone's field grows with its text; a browser's has to be told.
          numberOfLines={Platform.select({ web: tall ? TALL_ROWS : 1 })}
          onContentSizeChange={({ nativeEvent }) =>
            setTall(nativeEvent.contentSize.height > size.control * textScale)
          }
          aria-label="Question"
          placeholder={placeholder}
          value={draft}
          onChangeText={onChange}
          onKeyPress={sendOnEnter}
          style={styles.field}
        />
        <View style={styles.send}>
          <IconButton
            variant="primary"
            icon="arrow-up"
            label="Send"
            disabled={!onSend}
            onPress={() => onSend?.()}
          />
        </View>
      </View>
      {!online && (
        <View style={styles.problem}>
          <Obstacle reason={MESSAGES.noConnection} />
        </View>
      )}
      {online && problem ? (
        <Text role="alert" variant="caption" tone="bad" style={styles.problem}>
          {problem}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles((c) => ({
  composer: {
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
    borderTopWidth: 1,
    borderColor: c.rule,
  },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  field: { flex: 1 },
  send: { height: size.control, justifyContent: 'center' },
  problem: { paddingTop: space.sm },
}));

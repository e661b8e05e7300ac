import { MESSAGES } from '@pomona/protocol';
import { StyleSheet, View } from 'react-native';
import { type IconName } from '@/components/Icon';
import { LineIcon } from '@/components/LineIcon';
import { Text } from '@/components/Text';
import { space } from '@/theme';

const ICONS: Record<string, IconName> = {
  [MESSAGES.noConnection]: 'cloud-offline-outline',
  [MESSAGES.readOnly]: 'lock-closed-outline',
  [MESSAGES.busy]: 'hourglass-outline',
};

/** Why the buttons beside it are disabled. */
export function Obstacle({ reason }: { reason: string }) {
  return (
    <View role="status" style={styles.line}>
      <LineIcon beside="caption" name={ICONS[reason] ?? 'information-circle-outline'} size={16} />
      <Text variant="caption" tone="inkSoft" selectable style={styles.words}>
        {reason}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.xs },
  words: { flex: 1 },
});

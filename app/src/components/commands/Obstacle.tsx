import { MESSAGES } from '@pomona/protocol';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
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
      <Icon name={ICONS[reason] ?? 'information-circle-outline'} size={16} />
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

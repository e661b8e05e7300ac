import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { space, useCramped } from '@/theme';

interface Props {
  aside: ReactNode;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Words with a badge or a time at their far end. Large text puts it beneath them instead. */
export function Beside({ aside, children, style }: Props) {
  const cramped = useCramped();
  return (
    <View style={[cramped ? styles.stack : styles.line, style]}>
      <View style={cramped ? styles.above : styles.before}>{children}</View>
      {aside}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  before: { flex: 1 },
  stack: { alignItems: 'flex-start', gap: space.xs },
  above: { alignSelf: 'stretch' },
});

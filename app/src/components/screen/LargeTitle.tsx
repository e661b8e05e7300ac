import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { size, space } from '@/theme';
import { Text } from '../Text';
import type { ScreenHeading } from './ScreenFrame';

/** Longer titles, such as a 40-character Mac name, are set smaller so that they take two lines. */
const LONG_TITLE = 20;

interface Props extends ScreenHeading {
  /** From 0 at rest to 1 once the title has scrolled away. */
  progress: SharedValue<number>;
}

export function LargeTitle({ title, subtitle, accessory, back, progress }: Props) {
  const recede = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() ** 4,
    transform: [{ scale: 1 - 0.2 * progress.get() }],
  }));
  return (
    <View style={!back && styles.topmost}>
      <View style={styles.line}>
        <Animated.View style={[styles.title, recede]}>
          <Text variant="display" role="heading" style={title.length > LONG_TITLE && styles.long}>
            {title}
          </Text>
        </Animated.View>
        {accessory}
      </View>
      {subtitle ? <Text tone="inkSoft">{subtitle}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  topmost: { paddingTop: space.lg },
  line: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1, transformOrigin: 'left' },
  long: { fontSize: 24, lineHeight: 30, letterSpacing: -0.4, paddingVertical: space.xs },
});

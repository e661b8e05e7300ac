import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { size, space } from '@/theme';
import { Beside } from '../Beside';
import { Text } from '../Text';
import type { ScreenHeading } from './ScreenFrame';

/** A longer title, such as a 40-character Mac name, is set smaller and given the whole width. */
const LONG_TITLE = 20;

interface Props extends ScreenHeading {
  /** From 0 at rest to 1 once the title has scrolled away. */
  progress: SharedValue<number>;
}

export function LargeTitle({ title, subtitle, accessory, back, progress }: Props) {
  const long = title.length > LONG_TITLE;
  const recede = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() ** 4,
    transform: [{ scale: 1 - 0.2 * progress.get() }],
  }));
  return (
    <View style={!back && styles.topmost}>
      <View style={styles.line}>
        <Animated.View style={[styles.title, recede]}>
          <Text variant="display" role="heading" style={long && styles.long}>
            {title}
          </Text>
        </Animated.View>
        {!long && accessory}
      </View>
      <Beside aside={long && accessory}>
        {subtitle ? <Text tone="inkSoft">{subtitle}</Text> : null}
      </Beside>
    </View>
  );
}

const styles = StyleSheet.create({
  topmost: { paddingTop: space.lg },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: size.target },
  title: { flex: 1, transformOrigin: 'left' },
  long: { fontSize: 24, lineHeight: 30, letterSpacing: -0.4, paddingVertical: space.xs },
});

import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { makeStyles, timing } from '@/theme';
import { Text } from '../Text';
import { BackButton } from './BackButton';
import { topBar, type ScreenHeading } from './ScreenFrame';

interface Props extends Pick<ScreenHeading, 'title' | 'back'> {
  collapsed: boolean;
}

export function CompactBar({ title, back, collapsed }: Props) {
  const styles = useStyles();
  const fade = useAnimatedStyle(() => ({ opacity: withTiming(collapsed ? 1 : 0, timing.fast) }));
  return (
    // With no chevron to show, the bar takes no room and appears over the content.
    <View style={!back && styles.floating}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.ground, fade]} />
      <View style={styles.bar}>
        {back && <BackButton fallback={back} named={!collapsed} />}
        {collapsed && (
          <Animated.View
            aria-hidden
            entering={FadeIn.duration(timing.fast.duration)}
            style={styles.title}
          >
            <Text variant="barTitle" numberOfLines={1}>
              {title}
            </Text>
          </Animated.View>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles((c) => ({
  floating: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'none' },
  ground: { backgroundColor: c.canvas, borderBottomWidth: 1, borderColor: c.rule },
  bar: topBar,
  title: { flex: 1 },
}));

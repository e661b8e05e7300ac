import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { haptics } from '@/lib/haptics';
import { makeStyles, radius, timing, tint } from '@/theme';
import { Row, type RowContent } from './Row';

const KNOB = 20;
const TRAVEL = 18;
const PADDING = 3;

interface Props extends RowContent {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that it is one large target with one name. */
export function SwitchRow({ value, onChange, ...content }: Props) {
  const styles = useStyles();
  const fill = useAnimatedStyle(() => ({ opacity: withTiming(value ? 1 : 0, timing.fast) }));
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? TRAVEL : 0, timing.fast) }],
  }));
  return (
    <Row
      {...content}
      role="switch"
      aria-checked={value}
      chevron={false}
      onPress={() => {
        haptics.toggle();
        onChange(!value);
      }}
      trailing={
        <View style={styles.track}>
          <Animated.View style={[StyleSheet.absoluteFill, styles.fill, fill]} />
          <Animated.View style={[styles.knob, slide]} />
        </View>
      }
    />
  );
}

const useStyles = makeStyles((c) => ({
  track: {
    width: KNOB + TRAVEL + 2 * PADDING,
    padding: PADDING,
    borderRadius: radius.pill,
    backgroundColor: tint(c.inkFaint, 0.35),
    overflow: 'hidden',
  },
  fill: { backgroundColor: c.brand },
  knob: { width: KNOB, height: KNOB, borderRadius: radius.pill, backgroundColor: c.knob },
}));

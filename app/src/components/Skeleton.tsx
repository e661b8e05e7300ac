import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { makeStyles, radius, size, space } from '@/theme';
import { Card } from './Card';

/** The outline of the rows that are on their way. */
export function Skeleton({ rows = 3, height = 72 }: { rows?: number; height?: number }) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[styles.rows, pulse]}>
      {Array.from({ length: rows }, (_, index) => (
        <Card key={index} style={[styles.row, { height }]}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, { width: '45%' }]} />
            <View style={[styles.line, { width: '70%' }]} />
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = makeStyles((c) => ({
  rows: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  tile: { width: size.tile, height: size.tile, borderRadius: radius.sm, backgroundColor: c.rule },
  lines: { flex: 1, gap: space.sm },
  line: { height: 10, borderRadius: radius.pill, backgroundColor: c.rule },
}));

import { useState } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { haptics } from '@/lib/haptics';
import { TAB_ROLE } from '@/lib/tabRole';
import { makeStyles, radius, size, space, timing } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const PILL_GAP = 3;

interface Props<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Segments are as wide as their words, and scroll sideways when those no longer fit. */
export function Segmented<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  const [frames, setFrames] = useState<Partial<Record<Value, LayoutRectangle>>>({});
  const frame = frames[value];
  return (
    <View style={styles.pill}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        alwaysBounceHorizontal={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fill}
      >
        <View role="tablist" aria-label={label} style={styles.track}>
          {frame && <Thumb x={frame.x} width={frame.width} />}
          {options.map((option) => (
            <Touchable
              key={option.value}
              role={TAB_ROLE}
              aria-selected={option.value === value}
              style={styles.segment}
              onLayout={({ nativeEvent: { layout } }) => {
                // A covered screen measures as empty; keeping the old frame keeps the thumb still.
                if (layout.width > 0) setFrames((known) => ({ ...known, [option.value]: layout }));
              }}
              onPress={() => {
                haptics.select();
                onChange(option.value);
              }}
            >
              <Text
                variant="caption"
                weight="medium"
                tone={option.value === value ? 'ink' : 'inkSoft'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {option.count === undefined ? option.label : `${option.label} ${option.count}`}
              </Text>
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

function Thumb({ x, width }: { x: number; width: number }) {
  const styles = useStyles();
  const slide = useAnimatedStyle(() => ({
    left: withTiming(x + PILL_GAP, timing.settle),
    width: withTiming(width - 2 * PILL_GAP, timing.settle),
  }));
  return <Animated.View style={[styles.thumb, slide]} />;
}

const useStyles = makeStyles((c) => ({
  pill: {
    backgroundColor: c.card,
    borderWidth: 1,
    borderColor: c.rule,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  fill: { flexGrow: 1 },
  track: { flexGrow: 1, flexDirection: 'row' },
  segment: {
    flexGrow: 1,
    minHeight: size.target,
    minWidth: size.target,
    paddingHorizontal: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  thumb: {
    position: 'absolute',
    top: PILL_GAP,
    bottom: PILL_GAP,
    backgroundColor: c.well,
    borderWidth: 1,
    borderColor: c.brand,
    borderRadius: radius.pill,
  },
}));

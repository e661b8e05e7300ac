import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import type { DiskTrend } from '@/fleet/diskTrend';
import { usePalette, type Tone } from '@/theme';

const HEIGHT = 60;
/** The chart keeps this much room above its top value. */
const HEADROOM = 10;
const SCALE = 100;

interface Props {
  trend: DiskTrend;
  tone: Tone;
  label: string;
}

export function Sparkline({ trend: { heights, warningHeight }, tone, label }: Props) {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const color = palette[tone];
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={styles.frame}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <LineChart
          data={heights.map((height) => ({ value: height * SCALE }))}
          maxValue={SCALE}
          width={width}
          height={HEIGHT}
          spacing={width / (heights.length - 1)}
          initialSpacing={0}
          endSpacing={0}
          color={color}
          thickness={2}
          areaChart
          startFillColor={color}
          endFillColor={color}
          startOpacity={0.3}
          endOpacity={0}
          showReferenceLine1={warningHeight !== null}
          referenceLine1Position={(warningHeight ?? 0) * SCALE}
          referenceLine1Config={{
            width,
            color: palette.inkFaint,
            thickness: 1,
            dashWidth: 2,
            dashGap: 4,
          }}
          hideDataPoints
          hideRules
          hideYAxisText
          yAxisLabelWidth={0}
          yAxisThickness={0}
          xAxisThickness={0}
          disableScroll
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: HEIGHT + HEADROOM, overflow: 'hidden', pointerEvents: 'none' },
});

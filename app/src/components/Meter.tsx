import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, radius, usePalette, type Tone } from '@/theme';

interface Props {
  percent: number;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the figure always stands beside it in words. */
export function Meter({ percent, tone = 'brand', style }: Props) {
  const styles = useStyles();
  const backgroundColor = usePalette()[tone];
  return (
    <View aria-hidden style={[styles.track, style]}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = makeStyles((c) => ({
  track: { height: 4, borderRadius: radius.pill, backgroundColor: c.rule, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.pill },
}));

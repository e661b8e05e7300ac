import Svg, { Path } from 'react-native-svg';
import { usePalette } from '@/theme';
import { mark } from '@/theme/mark';

export function Mark({ size = mark.box }: { size?: number }) {
  const { brand, good } = usePalette();
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${mark.box} ${mark.box}`} aria-hidden>
      <Path
        d={mark.fruit}
        stroke={brand}
        strokeWidth={mark.strokeWidth}
        strokeLinecap="round"
        fill="none"
      />
      <Path d={mark.leaf} fill={good} />
    </Svg>
  );
}

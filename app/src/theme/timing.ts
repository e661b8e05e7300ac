import { Easing } from 'react-native-reanimated';

const easing = Easing.out(Easing.cubic);

/** For `withTiming`, which follows the system's Reduce Motion setting by default. */
export const timing = {
  fast: { duration: 160, easing },
  settle: { duration: 220, easing },
} as const;

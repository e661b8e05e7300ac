import { use } from 'react';
import { Platform, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTimeout } from '@/lib/useTimeout';
import { hideToast, useToastStore } from '@/stores/toastStore';
import { makeStyles, radius, size, space, timing, type Tone } from '@/theme';
import { SchemeContext } from '@/theme/scheme';
import { Icon, toneIcon } from './Icon';
import { Text } from './Text';

/** On a phone `showToast` speaks the text, and a live region would repeat it. */
const LIVE = Platform.OS === 'web' ? 'polite' : 'off';

/** Shows the latest `showToast` above the tab bar. Taps pass through it. */
export function Toast() {
  const styles = useStyles();
  // With no shadows to lift it, only the other scheme sets it apart from the cards beneath.
  const opposite = use(SchemeContext) === 'dark' ? 'light' : 'dark';
  const { bottom } = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  useTimeout(toast, toast?.tone === 'good' ? 2500 : 5000, hideToast);
  return (
    <View aria-live={LIVE} style={[styles.place, { bottom: bottom + size.tabBar + space.md }]}>
      <SchemeContext value={opposite}>{toast && <Bubble {...toast} />}</SchemeContext>
    </View>
  );
}

function Bubble({ text, tone }: { text: string; tone: Tone }) {
  const styles = useStyles();
  return (
    <Animated.View entering={FadeInDown.duration(timing.settle.duration)} style={styles.bubble}>
      <Icon name={toneIcon(tone)} tone={tone} />
      <Text weight="medium" style={styles.words}>
        {text}
      </Text>
    </Animated.View>
  );
}

const useStyles = makeStyles((c) => ({
  place: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  bubble: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: c.well,
    borderRadius: radius.lg,
  },
  words: { flexShrink: 1 },
}));

import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTimeout } from '@/lib/useTimeout';
import { hideToast, useToastStore } from '@/stores/toastStore';
import { makeStyles, radius, size, space, timing } from '@/theme';
import { Icon, toneIcon } from './Icon';
import { Text } from './Text';

/** Shows the latest `showToast` above the tab bar. Taps pass through it. */
export function Toast() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  useTimeout(toast, toast?.tone === 'good' ? 2500 : 5000, hideToast);
  return (
    <View aria-live="polite" style={[styles.place, { bottom: bottom + size.tabBar + space.md }]}>
      {toast && (
        <Animated.View entering={FadeInDown.duration(timing.settle.duration)} style={styles.toast}>
          <Icon name={toneIcon(toast.tone)} tone={toast.tone} />
          <Text weight="medium" style={styles.words}>
            {toast.text}
          </Text>
        </Animated.View>
      )}
    </View>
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
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: c.well,
    borderWidth: 1,
    borderColor: c.rule,
    borderRadius: radius.lg,
  },
  words: { flexShrink: 1 },
}));

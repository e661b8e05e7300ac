import { SECOND, type PushMessage } from '@pomona/protocol';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/IconButton';
import { Mark } from '@/components/Mark';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useSpoken } from '@/lib/speech';
import { useTimeout } from '@/lib/useTimeout';
import { useForeground } from '@/services/foreground';
import { makeStyles, radius, size, space, timing } from '@/theme';

const VISIBLE_FOR = 6 * SECOND;

interface Props {
  message: PushMessage;
  onOpen: () => void;
  onDismiss: () => void;
}

/** A notification inside the app. Like the system's, it can only be opened or put away. */
export function NotificationBanner({ message, onOpen, onDismiss }: Props) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  useTimeout(useForeground() && message, VISIBLE_FOR, onDismiss);
  const label = `Notification: ${message.title}. ${message.body}`;
  useSpoken(label);
  return (
    <View role="alert" style={[styles.place, { top: top + space.sm }]}>
      <Animated.View entering={FadeInUp.duration(timing.settle.duration)} style={styles.banner}>
        <Touchable aria-label={label} style={styles.content} onPress={onOpen}>
          <Mark size={32} />
          <View style={styles.words}>
            <Text weight="semibold" numberOfLines={1}>
              {message.title}
            </Text>
            <Text tone="inkSoft" numberOfLines={2}>
              {message.body}
            </Text>
          </View>
        </Touchable>
        <IconButton variant="quiet" icon="close" label="Dismiss notification" onPress={onDismiss} />
      </Animated.View>
    </View>
  );
}

const useStyles = makeStyles((c) => ({
  place: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: {
    width: '100%',
    maxWidth: size.form,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    backgroundColor: c.well,
    borderWidth: 1,
    borderColor: c.rule,
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
  },
  words: { flex: 1 },
}));

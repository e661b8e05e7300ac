import { TIMING, type Command } from '@pomona/protocol';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { confirmCommand } from '@/commands/confirm';
import { Button } from '@/components/Button';
import { useTimeout } from '@/lib/useTimeout';
import { makeStyles, radius, usePalette } from '@/theme';

interface Props {
  command: Command;
  /** Whether the preview is in front of the user. The hold starts over each time it comes back. */
  readable: boolean;
  busy: boolean;
  hint: string | undefined;
}

/** Disabled for the first second, so that a tap meant for something else can't land on it. */
export function ConfirmButton({ command, readable, busy, hint }: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const [armed, setArmed] = useState(false);
  if (armed && !readable) setArmed(false);
  useTimeout(readable, TIMING.confirmHold, () => setArmed(true));
  const dangerous = command.preview.risk === 'high';

  return (
    <View style={styles.frame}>
      {readable && !armed && <HoldFill color={dangerous ? palette.bad : palette.brand} />}
      <Button
        label="Confirm"
        icon={command.kind === 'restart_machine' ? 'power' : 'checkmark'}
        variant={dangerous ? 'destructive' : 'primary'}
        disabled={!armed}
        busy={busy}
        hint={hint}
        onPress={() => void confirmCommand(command.id)}
      />
    </View>
  );
}

/** Shows through the dimmed button, filling it from the left as the hold runs out. */
function HoldFill({ color }: { color: string }) {
  const styles = useStyles();
  const filled = useSharedValue(0);
  useEffect(() => {
    // It measures time rather than decorates, so it runs under Reduce Motion too.
    const steady = { easing: Easing.linear, reduceMotion: ReduceMotion.Never };
    filled.set(withTiming(1, { ...steady, duration: TIMING.confirmHold }));
  }, [filled]);
  const grow = useAnimatedStyle(() => ({ transform: [{ scaleX: filled.get() }] }));
  return <Animated.View style={[styles.fill, { backgroundColor: color }, grow]} />;
}

const useStyles = makeStyles(() => ({
  frame: { borderRadius: radius.md, overflow: 'hidden' },
  fill: { position: 'absolute', inset: 0, opacity: 0.55, transformOrigin: 'left' },
}));

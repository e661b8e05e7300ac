import { useFocusEffect, useIsFocused } from 'expo-router';
import { Activity, useCallback, useState, type PropsWithChildren } from 'react';

/**
 * Pauses its children while another screen covers theirs. A browser measures every row of a covered
 * list as empty, and the list would answer by drawing all of them to fill the space.
 */
export function WhileUncovered({ children }: PropsWithChildren) {
  return (
    <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>
      <HeldUntilAwake>{children}</HeldUntilAwake>
    </Activity>
  );
}

/** A paused FlashList throws on shorter data, so new props wait until its effects run again. */
function HeldUntilAwake({ children }: PropsWithChildren) {
  const [awake, setAwake] = useState(false);
  const [held, setHeld] = useState(children);
  useFocusEffect(
    useCallback(() => {
      setAwake(true);
      return () => setAwake(false);
    }, []),
  );
  if (useIsFocused() && awake && held !== children) setHeld(children);
  return held;
}

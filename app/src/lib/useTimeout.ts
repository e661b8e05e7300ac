import { useEffect, useEffectEvent } from 'react';

/** Calls back once `trigger` has stayed the same truthy value for `ms`. */
export function useTimeout(trigger: unknown, ms: number, callback: () => void): void {
  const onElapsed = useEffectEvent(callback);
  useEffect(() => {
    if (!trigger) return;
    const timer = setTimeout(() => onElapsed(), ms);
    return () => clearTimeout(timer);
  }, [trigger, ms]);
}

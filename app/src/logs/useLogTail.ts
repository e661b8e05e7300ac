import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import type { ApiError } from '@/services/api';
import { EMPTY_TAIL, extendTail } from './tail';
import { watchLogs } from './watchLogs';

/**
 * The rest between redraws grows with the lines drawn: nobody can read a flood, but they must be
 * able to pause it.
 */
const REST_MS = { least: 50, perLine: 15, most: 1000 };

/** The tail of a project or, without one, of a whole Mac. Live while its screen is in front. */
export function useLogTail(machineId: string, projectId: string | undefined) {
  const focused = useIsFocused();
  const received = useRef(EMPTY_TAIL);
  const [tail, setTail] = useState(EMPTY_TAIL);
  const [subscription, setSubscription] = useState<{ error: ApiError | null }>();
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (!focused) return;
    let drawn = EMPTY_TAIL;
    let resting: ReturnType<typeof setTimeout> | undefined;

    function draw() {
      resting = undefined;
      if (drawn === received.current) return;
      const added = received.current.printed - drawn.printed;
      drawn = received.current;
      setTail(drawn);
      resting = setTimeout(draw, Math.min(REST_MS.least + added * REST_MS.perLine, REST_MS.most));
    }

    const stop = watchLogs(projectId ? { projectId } : { machineId }, {
      onLines(lines) {
        received.current = extendTail(received.current, lines);
        if (resting === undefined) draw();
      },
      onSubscribed: (error) => setSubscription({ error }),
    });
    return () => {
      stop();
      clearTimeout(resting);
    };
  }, [focused, machineId, projectId, attempt]);

  return {
    tail,
    loaded: tail.lines.length > 0 || subscription?.error === null,
    error: subscription?.error ?? null,
    refetch: () => setAttempt(attempt + 1),
  };
}

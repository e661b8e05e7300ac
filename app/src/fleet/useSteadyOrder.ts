import { useState } from 'react';
import { useTimeout } from '@/lib/useTimeout';

/** Long enough for the tap that follows a scroll. */
const SETTLE_MS = 1500;

/**
 * Keeps rows where they are while a finger is on the list, so that a tap opens the Mac it was aimed
 * at. A new `view`, meaning a filter or search that the user changed, applies at once.
 */
export function useSteadyOrder(ids: string[] | undefined, view: string) {
  const [held, setHeld] = useState<{ ids: typeof ids; view: string; lifted: boolean } | null>(null);
  useTimeout(held?.lifted, SETTLE_MS, () => setHeld(null));

  const order = held?.view === view ? (held.ids ?? ids) : ids;
  const hold = () => setHeld({ ids: order, view, lifted: false });
  const lift = () => setHeld((holding) => holding && { ...holding, lifted: true });
  return {
    order,
    touchProps: {
      onTouchStart: hold,
      onScrollBeginDrag: hold,
      onTouchEnd: lift,
      onTouchCancel: lift,
      onScrollEndDrag: lift,
    },
  };
}

import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useQueue = create<{ ids: string[] }>(() => ({ ids: [] }));

/** iOS presents one modal at a time and drops a second, so each waits for those before it. */
export function useModalTurn(wanted: boolean): boolean {
  const id = useId();
  useEffect(() => {
    if (!wanted) return;
    useQueue.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useQueue.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [wanted, id]);
  return useQueue(({ ids }) => ids[0] === id);
}

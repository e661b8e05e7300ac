import { router, useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useMachines } from '@/fleet/queries';
import { haptics } from '@/lib/haptics';
import { useUser } from '@/stores/session';
import { showToast } from '@/stores/toastStore';
import { PairingGuide } from './PairingGuide';

/** Pairs one more Mac, and returns to Fleet when it arrives. */
export function PairScreen() {
  const user = useUser();
  const own = useMachines().data?.filter(({ ownerAccountId }) => ownerAccountId === user.id);
  const [known, setKnown] = useState<Set<string>>();
  if (own && !known) setKnown(new Set(own.map(({ id }) => id)));
  const newcomer = known && own?.find(({ id }) => !known.has(id))?.name;
  const focused = useIsFocused();

  useEffect(() => {
    if (!newcomer || !focused) return;
    haptics.success();
    showToast(`${newcomer} is paired`, 'good');
    router.dismissTo('/');
  }, [newcomer, focused]);

  return <PairingGuide title="Pair a Mac" back={{ label: 'Fleet', href: '/' }} />;
}

import type { Machine } from '@pomona/protocol';
import { Badge } from '@/components/Badge';
import { badgeOf } from '@/fleet/looks';
import { useOnline } from '@/stores/connection';

/** Loses its colour offline, when it is a memory and no longer a fact. */
export function MachineBadge({ machine }: { machine: Machine }) {
  const look = badgeOf(machine);
  return <Badge {...look} tone={useOnline() ? look.tone : 'inkSoft'} />;
}

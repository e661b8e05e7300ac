import { MESSAGES } from '@pomona/protocol';
import dayjs from 'dayjs';
import { Notice } from '@/components/Notice';
import { useMachines } from '@/fleet/queries';
import { useTicking } from '@/lib/clock';
import { formatClock, formatDate } from '@/lib/time';
import { useOnline } from '@/stores/connection';

export function OfflineBanner() {
  return useOnline() ? null : <CacheAge />;
}

function CacheAge() {
  // Every heartbeat touches the fleet, so this is the last moment that anything was known for sure.
  const { dataUpdatedAt } = useMachines();
  const today = useTicking(() => dayjs().isSame(dataUpdatedAt, 'day'));
  const when = formatClock(dataUpdatedAt) + (today ? '' : ` on ${formatDate(dataUpdatedAt)}`);
  return (
    <Notice tone="warn" icon="cloud-offline">
      {dataUpdatedAt ? `Offline: showing cached data from ${when}` : MESSAGES.noConnection}
    </Notice>
  );
}

import type { Machine } from '@pomona/protocol';
import { Badge } from '@/components/Badge';
import { Notice } from '@/components/Notice';
import { useTicking } from '@/lib/clock';
import { formatMoment } from '@/lib/time';
import { useOnline } from '@/stores/connection';

const isSending = (machine: Machine) => machine.state === 'online' && machine.connected;

export function LogBadge({ machine, paused }: { machine?: Machine; paused: boolean }) {
  const online = useOnline();
  if (paused) return <Badge label="Paused" tone="warn" icon="pause" />;
  if (online && machine && isSending(machine)) return <Badge label="Live" tone="good" />;
  return <Badge label="Stored" tone="inkSoft" icon="archive" />;
}

export function StoredLogNotice({ machine }: { machine: Machine }) {
  const lastSeen = useTicking((now) => formatMoment(machine.lastSeenAt, now));
  if (!useOnline() || isSending(machine)) return null;
  const asleep = machine.state === 'asleep';
  const condition = machine.state === 'online' ? 'not connected' : machine.state;
  return (
    <Notice tone={asleep ? 'rest' : 'warn'} icon={asleep ? 'moon' : 'cloud-offline'}>
      {`${machine.name} is ${condition}. These are the lines stored up to ${lastSeen}.`}
    </Notice>
  );
}

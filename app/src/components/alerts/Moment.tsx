import type { Timestamp } from '@pomona/protocol';
import { Fact } from '@/components/Fact';
import { useTicking } from '@/lib/clock';
import { formatMoment } from '@/lib/time';

export function Moment({ label, time }: { label: string; time: Timestamp }) {
  const moment = useTicking((now) => formatMoment(time, now));
  return <Fact label={label}>{moment}</Fact>;
}

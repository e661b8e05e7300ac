import { DISK_THRESHOLDS, HOUR, MINUTE, type DiskSample } from '@pomona/protocol';

const POINTS = 49;
/** The least that the chart spans, in percentage points, so that noise doesn't look like a cliff. */
const LEAST_RANGE = 10;

export interface DiskTrend {
  /** Evenly spaced in time, from 0 at the chart's floor to 1 at its top. */
  heights: number[];
  /** The warning threshold on the same scale, or null if it is off the chart. */
  warningHeight: number | null;
  /** "+7% in 24 h"; null while there is too little history to tell. */
  change: string | null;
}

function describeChange(points: number, spanMs: number): string | null {
  if (spanMs < 10 * MINUTE) return null;
  const span =
    spanMs < HOUR ? `${Math.round(spanMs / MINUTE)} min` : `${Math.round(spanMs / HOUR)} h`;
  const whole = Math.round(Math.abs(points));
  return whole === 0 ? `steady for ${span}` : `${points > 0 ? '+' : '−'}${whole}% in ${span}`;
}

/** A Mac reports nothing while it sleeps, and its disk doesn't change: a gap keeps the last value. */
export function diskTrendOf(history: DiskSample[], latest: DiskSample): DiskTrend {
  const first = history[0] ?? latest;
  const start = Date.parse(first.ts);
  const span = Math.max(0, Date.parse(latest.ts) - start);
  const samples = history.map(({ ts, diskUsedPct }) => ({ at: Date.parse(ts), diskUsedPct }));
  const values = Array.from({ length: POINTS - 1 }, (_, index) => {
    const time = start + (span * index) / (POINTS - 1);
    return (samples.findLast(({ at }) => at <= time) ?? first).diskUsedPct;
  }).concat(latest.diskUsedPct);

  const [low, high] = [Math.min(...values), Math.max(...values)];
  const range = Math.max(LEAST_RANGE, (high - low) * 1.4);
  const heightOf = (value: number) => 0.55 + (value - (low + high) / 2) / range;
  const warningHeight = heightOf(DISK_THRESHOLDS.warning);
  return {
    heights: values.map(heightOf),
    warningHeight: warningHeight > 0 && warningHeight < 1 ? warningHeight : null,
    change: describeChange(latest.diskUsedPct - first.diskUsedPct, span),
  };
}

import type { LogLine } from '@pomona/protocol';
import { describe, expect, it } from 'vitest';
import { EMPTY_TAIL, extendTail, isFrom, type Tail } from './tail';

const line = (seq: number, more: Partial<LogLine> = {}): LogLine => ({
  id: `line-${seq}`,
  seq,
  machineId: 'studio',
  projectId: 'api',
  ts: '2027-01-07T09:00:00.000Z',
  level: 'info',
  text: `line ${seq}`,
  ...more,
});
const range = (from: number, to: number) =>
  Array.from({ length: to - from + 1 }, (_, index) => line(from + index));
const tailOf = (...batches: LogLine[][]): Tail => batches.reduce(extendTail, EMPTY_TAIL);

describe('extendTail', () => {
  it('keeps the last 500 lines of a flood, and counts them all', () => {
    expect(tailOf(range(1, 5000), range(5001, 5100))).toEqual({
      lines: range(4601, 5100),
      printed: 5100,
    });
  });

  it('leaves no gap and no repeat when a reconnect sends the stored lines again', () => {
    expect(tailOf(range(1, 10), range(1, 14))).toEqual({ lines: range(1, 14), printed: 14 });
  });

  it('puts batches that overtook each other in order', () => {
    expect(tailOf(range(1, 2), range(5, 6), range(3, 4)).lines).toEqual(range(1, 6));
  });

  it('is unchanged by lines that it holds or has dropped', () => {
    const tail = tailOf(range(1, 600));
    expect(extendTail(tail, range(50, 549))).toBe(tail);
  });

  it('counts a marker as the lines it stands for', () => {
    expect(tailOf([line(1, { skipped: 4200 }), line(2)]).printed).toBe(4201);
  });
});

describe('isFrom', () => {
  it('gives a project its own lines, and a Mac all of its lines', () => {
    const own = line(1, { projectId: null });
    expect(isFrom({ projectId: 'api' }, line(1))).toBe(true);
    expect(isFrom({ projectId: 'api' }, own)).toBe(false);
    expect([line(1), own].every((each) => isFrom({ machineId: 'studio' }, each))).toBe(true);
    expect(isFrom({ machineId: 'mini' }, own)).toBe(false);
  });
});

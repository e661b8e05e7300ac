import { HOUR, MINUTE } from '@pomona/protocol';
import { describe, expect, it } from 'vitest';
import { summarizeProject, uptimeOf } from './wording';

const now = Date.parse('2027-01-07T12:00:00Z');
const ago = (ms: number) => new Date(now - ms).toISOString();
type Run = Parameters<typeof summarizeProject>[0];
const running: Run = {
  state: 'running',
  startedAt: ago(4 * HOUR + 12 * MINUTE),
  exitedAt: null,
  lastExitCode: null,
  ports: [5173],
};

describe('summarizeProject', () => {
  it.each<[Partial<Run>, string]>([
    [{}, ':5173 · up 4h 12m'],
    [{ ports: [1, 2, 3, 4, 5], startedAt: null }, ':1 :2 :3 +2'],
    [{ state: 'crashed', lastExitCode: 0, exitedAt: ago(2 * MINUTE) }, 'Exit code 0 · 2 min ago'],
    [{ state: 'crashed' }, 'No exit code'],
    [{ state: 'stopped' }, 'Not started'],
  ])('sums up %j', (change, summary) => {
    expect(summarizeProject({ ...running, ...change }, undefined, now)).toBe(summary);
  });
});

describe('uptimeOf', () => {
  it('stops counting when the Mac goes silent', () => {
    expect(uptimeOf(running, { state: 'unreachable', lastSeenAt: ago(HOUR) }, now)).toBe('3h 12m');
  });
});

import { MESSAGES, type Command } from '@pomona/protocol';
import { expect, test } from 'vitest';
import { stepsOf } from './progress';

const T = '2026-01-01T09:41:00.000Z';

const outline = (facts: Partial<Command>) =>
  stepsOf({
    kind: 'restart_machine',
    machineName: 'Studio',
    confirmedAt: T,
    sentAt: null,
    runningAt: null,
    ...facts,
  } as Command).map(({ label, state, note }) => [label, state, note].filter(Boolean).join(': '));

test('a running restart says what it waits for', () => {
  expect(outline({ status: 'running', sentAt: T, runningAt: T })).toEqual([
    'Queued: done',
    'Sent: done',
    'Running: active: Waiting for Studio to come back.',
    'Done: waiting',
  ]);
});

test('a command that an agent ran without reporting "sent" leaves no gap', () => {
  expect(outline({ status: 'succeeded', runningAt: T, resultMessage: 'Back in 48 s.' })).toEqual([
    'Queued: done',
    'Sent: done',
    'Running: done',
    'Done: done: Back in 48 s.',
  ]);
});

test('a command that nobody picked up does not claim to have been sent', () => {
  expect(outline({ status: 'failed', resultMessage: MESSAGES.noResponse })).toEqual([
    'Queued: done',
    'Failed: failed: Machine did not respond',
  ]);
});

import type { LogEntry, LogLevel } from '@pomona/protocol';
import { describe, expect, it } from 'vitest';
import { filterLines, searchPattern, splitMatches, type LevelFilter } from './search';

const entry = (level: LogLevel, text: string): LogEntry => ({ ts: '', level, text });
const lines = [
  entry('info', 'GET /orders?page=[2] 200'),
  entry('warn', 'slow query: Orders took 1840ms'),
  entry('error', "Cannot find module 'pg'"),
  entry('info', 'Сервер запущен --port 80'),
];
const find = (typed: string, level: LevelFilter = 'all') =>
  filterLines(lines, level, searchPattern(typed));

describe('filterLines', () => {
  it('shows everything for a blank search', () => {
    expect(find('  ')).toEqual({ shown: lines, counts: { info: 2, warn: 1, error: 1 } });
  });

  it.each([
    [' ORDERS ', [0, 1]],
    ['?page=[2', [0]],
    ['.*', []],
    ['\\', []],
    ['module ‘pg’', [2]],
    ['сервер', [3]],
    ['—port', [3]],
  ])('finds %j as plain text', (typed, indexes) => {
    expect(find(typed).shown).toEqual(indexes.map((index) => lines[index]));
  });

  it('counts the levels of what the search found, whichever level is chosen', () => {
    expect(find('orders', 'warn')).toEqual({
      shown: [lines[1]],
      counts: { info: 1, warn: 1, error: 0 },
    });
  });
});

describe('splitMatches', () => {
  it('marks each match in its own case', () => {
    expect(splitMatches('Error: no error', /(error)/i)).toEqual([
      { text: 'Error', match: true },
      { text: ': no ', match: false },
      { text: 'error', match: true },
    ]);
  });
});

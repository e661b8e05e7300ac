import { expect, test } from 'vitest';
import {
  formatAge,
  formatAgo,
  formatDay,
  formatDuration,
  formatMoment,
  formatTimer,
  formatUptime,
} from './time';

const local = (text: string) => new Date(text).getTime();
const thursday = local('2027-01-14T00:30');

test.each([
  [-30, 'just now', 'now'],
  [9, 'just now', 'now'],
  [14, '14 s ago', 'now'],
  [60, '1 min ago', '1m'],
  [3599, '59 min ago', '59m'],
  [3 * 3600, '3 h ago', '3h'],
  [86_400, '1 day ago', '1d'],
  [400 * 86_400, '400 days ago', '400d'],
])('%i seconds back reads "%s" and "%s"', (seconds, ago, age) => {
  const time = new Date(thursday - seconds * 1000).toISOString();
  expect([formatAgo(time, thursday), formatAge(time, thursday)]).toEqual([ago, age]);
});

test('uptime keeps its two largest units', () => {
  expect([20, 300, 15_120, 1_051_200].map(formatUptime)).toEqual(['20s', '5m', '4h 12m', '12d 4h']);
});

test('a duration never reads "60 s"', () => {
  expect([48, 59.6, 125].map(formatDuration)).toEqual(['48 s', '1 min', '2 min 5 s']);
});

test('a timer stops at zero', () => {
  expect([598_400, 5000, -1].map(formatTimer)).toEqual(['9:58', '0:05', '0:00']);
});

test.each([
  ['2027-01-14T00:05', 'Today', 'today 00:05'],
  ['2027-01-13T23:50', 'Yesterday', 'yesterday 23:50'],
  ['2027-01-11T08:55', 'Monday', 'Monday 08:55'],
  ['2027-01-07T12:00', '7 Jan', '7 Jan 12:00'],
  ['2026-12-24T17:20', '24 Dec 2026', '24 Dec 2026 17:20'],
])('%s is named by the calendar, not by hours passed', (text, day, moment) => {
  expect([formatDay(local(text), thursday), formatMoment(local(text), thursday)]).toEqual([
    day,
    moment,
  ]);
});

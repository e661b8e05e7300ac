import { expect, it } from 'vitest';
import { timeWriter } from './times';

const now = new Date('2027-01-07T23:30:00Z');

it.each([
  ['Europe/Berlin', '2027-01-07T23:09:00Z', '00:09'],
  ['Europe/Berlin', '2027-01-07T22:59:00Z', '7 Jan 2027 23:59'],
  ['America/New_York', '2027-01-07T14:39:00Z', '09:39'],
  [undefined, '2027-01-07T09:39:00Z', '09:39 UTC'],
  ['Mars/Olympus', '2027-01-06T09:39:00Z', '6 Jan 2027 09:39 UTC'],
])('in the zone %s, %s reads "%s"', (zone, time, written) => {
  expect(timeWriter(now, zone)(time)).toBe(written);
});

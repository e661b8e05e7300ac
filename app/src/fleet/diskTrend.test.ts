import { HOUR } from '@pomona/protocol';
import { expect, test } from 'vitest';
import { diskTrendOf } from './diskTrend';

const at = (hour: number, diskUsedPct: number) => ({
  ts: new Date(hour * HOUR).toISOString(),
  diskUsedPct,
});

test('a filling disk rises past the warning line, inside the chart', () => {
  const { heights, warningHeight, change } = diskTrendOf([at(0, 84), at(12, 87)], at(24, 91));
  expect(change).toBe('+7% in 24 h');
  expect(heights[0]).toBeGreaterThan(0);
  expect(heights[0]).toBeLessThan(warningHeight!);
  expect(heights.at(-1)).toBeGreaterThan(warningHeight!);
  expect(heights.at(-1)).toBeLessThan(1);
});

test('samples are placed by their time, so a night asleep is a flat stretch', () => {
  const { heights } = diskTrendOf([at(0, 20), at(18, 80), at(18.5, 80), at(19, 80)], at(24, 80));
  const risesAt = heights.findIndex((height) => height > heights[0]!) / (heights.length - 1);
  expect(risesAt).toBe(0.75);
});

test('noise looks flat and reads as steady', () => {
  const { heights, warningHeight, change } = diskTrendOf([at(0, 40)], at(0.5, 40.2));
  expect(Math.max(...heights) - Math.min(...heights)).toBeLessThan(0.03);
  expect(warningHeight).toBeNull();
  expect(change).toBe('steady for 30 min');
});

test('a Mac without history gets a level line and no trend', () => {
  const { heights, change } = diskTrendOf([], at(0, 62));
  expect(new Set(heights).size).toBe(1);
  expect(change).toBeNull();
});

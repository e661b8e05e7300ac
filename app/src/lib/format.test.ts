import { expect, test } from 'vitest';
import { countOf, formatBytes, formatPercent } from './format';

test.each([
  [0, '0 B'],
  [1_240_000_000, '1.2 GB'],
  [494_384_795_648, '494 GB'],
  [999_700_000_000, '1 TB'],
])('%i bytes read "%s"', (bytes, text) => {
  expect(formatBytes(bytes)).toBe(text);
});

test('a disk just under a threshold does not read as having reached it', () => {
  expect([89.9, 90].map(formatPercent)).toEqual(['89%', '90%']);
});

test('counts agree with their noun', () => {
  expect([0, 1, 5000].map((count) => countOf(count, 'Mac'))).toEqual([
    '0 Macs',
    '1 Mac',
    '5,000 Macs',
  ]);
});

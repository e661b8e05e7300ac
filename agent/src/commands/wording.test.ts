import { expect, test } from 'vitest';
import { describeBytes, describeDuration, sentences } from './wording';

test.each([
  [-5, '1 s'],
  [48_400, '48 s'],
  [59_600, '1 min'],
  [125_000, '2 min 5 s'],
])('%i ms reads as %s', (ms, text) => expect(describeDuration(ms)).toBe(text));

test.each([
  [12e6, '12 MB'],
  [59.28e9, '59.3 GB'],
])('%i bytes read as %s', (bytes, text) => expect(describeBytes(bytes)).toBe(text));

test('sentences get one ending each', () => {
  expect(sentences('Back', false, 'Done.', 'Full?')).toBe('Back. Done. Full?');
});

import { expect, test } from 'vitest';
import { LineSplitter } from './lineSplitter';

test('gives the same lines wherever the bytes are cut', () => {
  const bytes = Buffer.from('één\n\n🍎 two\nlast');
  for (let cut = 0; cut <= bytes.length; cut++) {
    const splitter = new LineSplitter();
    const lines = [
      splitter.push(bytes.subarray(0, cut)),
      splitter.push(bytes.subarray(cut)),
      splitter.flush(),
    ];
    expect(lines.flat()).toEqual(['één', '', '🍎 two', 'last']);
  }
});

test('keeps only the start of a line that never ends', () => {
  const splitter = new LineSplitter();
  splitter.push(Buffer.from('start '));
  for (let round = 0; round < 20; round++) splitter.push(Buffer.alloc(100_000, 'x'));
  expect(splitter.unfinishedBytes).toBeLessThan(20_000);
  expect(splitter.push(Buffer.from('\nnext\n'))).toEqual([
    expect.stringMatching(/^start x+$/),
    'next',
  ]);
});

test('keeps the last frame of a long progress bar', () => {
  const splitter = new LineSplitter();
  for (let done = 0; done <= 5000; done++) splitter.push(Buffer.from(`\r${done} of 5000`));
  expect(splitter.flush()[0]).toMatch(/5000 of 5000$/);
});

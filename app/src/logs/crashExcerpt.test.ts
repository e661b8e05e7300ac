import { describe, expect, it } from 'vitest';
import { crashExcerpt } from './crashExcerpt';

const excerpt = (...texts: string[]) =>
  crashExcerpt(
    texts.map((text) => ({ ts: '', level: text.startsWith('GET') ? 'info' : 'error', text })),
    2,
  ).map(({ text }) => text);

describe('crashExcerpt', () => {
  it('starts at the error when its stack trace is long', () => {
    expect(excerpt('GET /', 'TypeError: x', '  at a', '  at onError', '}')).toEqual([
      'TypeError: x',
      '  at a',
    ]);
  });

  it('is the last lines when the error is among them, or there is none', () => {
    expect(excerpt('GET /', '  line 3', 'KeyError: x')).toEqual(['  line 3', 'KeyError: x']);
    expect(excerpt('GET /error', 'GET /a', 'GET /b')).toEqual(['GET /a', 'GET /b']);
  });
});

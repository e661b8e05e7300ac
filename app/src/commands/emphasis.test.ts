import { expect, test } from 'vitest';
import { splitAtNames } from './emphasis';

const marked = (sentence: string, names: string[]) => splitAtNames(sentence, names).join('*');

test('whole names are picked out, the longer one first', () => {
  expect(marked('web and web-2 stop; webhooks wait.', ['web', 'web-2'])).toBe(
    '*web* and *web-2* stop; webhooks wait.',
  );
});

test('a name is text, not a pattern', () => {
  expect(marked('c++ (old) stops.', ['c++ (old)', '.*', ''])).toBe('*c++ (old)* stops.');
  expect(marked('Nothing stops.', [])).toBe('Nothing stops.');
});

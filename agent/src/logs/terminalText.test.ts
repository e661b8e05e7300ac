import { expect, test } from 'vitest';
import { terminalText } from './terminalText';

test.each([
  ['\u001b[32mready\u001b[0m in 3 ms', 'ready in 3 ms'],
  ['10%\r50%\r100%', '100%'],
  ['from Windows\r', 'from Windows'],
  ['building\u001b[2K\u001b[1Gdone', 'done'],
  ['\u001b]8;;http://localhost\u0007open\u001b]8;;\u0007', 'open'],
  ['wait |\b/\b-\b\u0007\u0000ok', 'wait ok'],
  ['\tindented é 🍎', '\tindented é 🍎'],
])('%j reads as %j', (printed, shown) => expect(terminalText(printed)).toBe(shown));

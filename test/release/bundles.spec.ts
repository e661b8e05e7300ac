import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { SAMPLE_ACCOUNTS, SAMPLE_PASSWORD } from '../../dev/server/accounts';

const codeIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((path) => /\.(m?js|ts|html|json|sql)$/.test(path))
    .map((path) => readFileSync(join(folder, path), 'utf8'))
    .join('\n');

/** Text from each stand-in that minifying would leave as it is. */
const TRACES = [
  SAMPLE_PASSWORD,
  ...Object.values(SAMPLE_ACCOUNTS).map(({ email }) => email),
  'pomona_dev',
  'pomonaPush',
  'scriptedChatModel',
  'terminalMailbox',
  'Travel Air',
  '`simulated ',
];

test('no production bundle holds a stand-in or a sample login', () => {
  const [dev, built] = ['dev', 'dist'].map(codeIn);
  expect(TRACES.filter((trace) => dev.includes(trace))).toEqual(TRACES);
  expect(built.includes('Pair your first Mac')).toBe(true);
  expect(TRACES.filter((trace) => built.includes(trace))).toEqual([]);
});

import { expect, test } from 'vitest';
import { createLineReader } from './lineReader';
import { createMasker, secretsIn } from './masking';

const filler = 'a1B2'.repeat(9);

test.each([
  ['DB_PASSWORD=hunter2 PORT=3000', 'DB_PASSWORD=[masked] PORT=3000'],
  ['password: hunter', 'password: [masked]'],
  ['{"user":"a","password":"two \\" words","n":1}', '{"user":"a","password":"[masked]","n":1}'],
  ['{"body":"{\\"secret\\":\\"abc\\"}"}', '{"body":"{\\"secret\\":\\"[masked]\\"}"}'],
  ["{ apiKey: 'abc' }", "{ apiKey: '[masked]' }"],
  ['{"password"=>"abc"}', '{"password"=>"[masked]"}'],
  ['GET /cb?access_token=abc&state=1', 'GET /cb?access_token=[masked]&state=1'],
  ['token: 9f8e7d6c', 'token: [masked]'],
  ['AWS_SECRET_ACCESS_KEY=ab/cd+ef', 'AWS_SECRET_ACCESS_KEY=[masked]'],
  ['Authorization: Bearer abc', 'Authorization: Bearer [masked]'],
  ['"cookie":"sid=abc; theme=dark"', '"cookie":"[masked]"'],
  ['postgres://shop:p@ss@localhost/shop', 'postgres://shop:[masked]@localhost/shop'],
  ['redis://:abc@localhost', 'redis://:[masked]@localhost'],
  ['deploy --token abc --yes', 'deploy --token [masked] --yes'],
  [`using ghp_${filler}`, 'using [masked]'],
  [`using sk_live_${filler}.`, 'using [masked].'],
  [`session eyJ${filler}.${filler}.${filler} ok`, 'session [masked] ok'],
])('masks %s', (line, masked) => expect(createMasker()(line)).toBe(masked));

test.each([
  'SyntaxError: Unexpected token: }',
  'Invalid token: expired',
  'tests 12 pass: 12',
  'prompt_tokens: 812',
  'http://localhost:3000/users/a@example.com',
  'task-runner-for-the-nightly-build started',
  'npm_config_user_agent_string_value=npm',
  'Missing bearer authentication',
])('leaves %s', (line) => expect(createMasker()(line)).toBe(line));

test('masks the value of a secret variable wherever it is printed', () => {
  const mask = createMasker(
    secretsIn({ STRIPE_KEY: 'plain words here', USE_TOKEN: 'true', HOME: '/Users/owner' }),
  );
  expect(mask('true: sent plain words here from /Users/owner')).toBe(
    'true: sent [masked] from /Users/owner',
  );
});

test('masks a private key to its end, and no further', () => {
  const lines = [
    '-----BEGIN EC PRIVATE KEY-----',
    filler,
    'Qg==',
    '-----END EC PRIVATE KEY-----',
    'ready',
  ];
  expect(lines.map(createMasker()).slice(1)).toEqual(['[masked]', '[masked]', lines[3], 'ready']);
});

test('a secret that straddles the cut at 2,000 characters leaves no part behind', () => {
  const { text } = createLineReader(['0123456789'])(`${'x'.repeat(1995)}0123456789 and more`, '');
  expect(text).toBe(`${'x'.repeat(1995)}[mask`);
});

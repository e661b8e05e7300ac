import { expect, test } from 'vitest';
import { allowsRestartWithoutPassword, sudoersRule } from './sudoers';

const listing = (...rules) =>
  [
    'Matching Defaults entries for owner on studio:',
    '    env_reset, env_keep+=BLOCKSIZE, env_keep+="COLORFGBG COLORTERM", !log_allowed',
    '',
    'User owner may run the following commands on studio:',
    ...rules.map((rule) => `    ${rule}`),
    '',
  ].join('\n');

const RULE = '(root) NOPASSWD: /sbin/shutdown -r now';

test.each([
  ['the documented rule', ['(ALL) ALL', RULE]],
  ['a rule for everything', ['(ALL : ALL) NOPASSWD: ALL']],
  ['a rule for any arguments', ['(root) NOPASSWD: /sbin/shutdown']],
  [
    'a tag carried over',
    ['(daemon, root) SETENV: NOPASSWD: /usr/bin/pmset, /sbin/shutdown -r now'],
  ],
  ['a line that sudo wrapped', ['(root) NOPASSWD: /usr/bin/pmset, /sbin/shutdown\n        -r now']],
])('a restart is allowed by %s', (_name, rules) => {
  expect(allowsRestartWithoutPassword(listing(...rules))).toBe(true);
});

test.each([
  ['being an administrator', ['(ALL) ALL']],
  ['a rule for another program', ['(ALL) ALL', '(root) NOPASSWD: /usr/bin/pmset']],
  ['a rule for other arguments', ['(root) NOPASSWD: /sbin/shutdown -h now']],
  ['a rule that a later one overrides', [RULE, '(ALL) ALL']],
  ['a rule for another user', ['(postgres) NOPASSWD: ALL']],
  ['a tag that was taken back', ['(root) NOPASSWD: /bin/ls, PASSWD: /sbin/shutdown']],
  ['an exception', ['(ALL) NOPASSWD: ALL, !/sbin/shutdown']],
])('a restart is not allowed by %s', (_name, rules) => {
  expect(allowsRestartWithoutPassword(listing(...rules))).toBe(false);
});

test.each(['', 'sudo: a password is required', 'User owner is not allowed to run sudo on studio.'])(
  'a restart is not allowed when sudo says %j',
  (output) => expect(allowsRestartWithoutPassword(output)).toBe(false),
);

test('the suggested rule allows the one command and no more', () => {
  expect(sudoersRule('owner')).toBe('owner ALL=(root) NOPASSWD: /sbin/shutdown -r now');
});

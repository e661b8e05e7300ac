import { expect, test } from 'vitest';
import { readMailLink } from './mailLink';

test('a link gives an address and a code, and nothing else', () => {
  expect(
    readMailLink('email=owner%40example.com&code=K7QD-3MXP&server=https://example.org'),
  ).toEqual({
    email: 'owner@example.com',
    code: 'K7QD-3MXP',
  });
});

test.each(['owner%2Bmacs%40example.com', 'owner+macs@example.com'])(
  'the plus in %s survives',
  (email) => {
    expect(readMailLink(`email=${email}`).email).toBe('owner+macs@example.com');
  },
);

test.each([undefined, '', '%', ['code=1']])('the fragment %j fills nothing in', (fragment) => {
  expect(readMailLink(fragment)).toEqual({ email: '', code: '' });
});

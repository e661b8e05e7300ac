import { expect, test } from 'vitest';
import { codeField, emailField, outputText } from './fields';
import { macAddressField, machineNameField } from './fleet';
import { serverAddressField } from './serverAddress';

const complaint = (field, input) => field.safeParse(input).error?.issues[0].message;

test('input works as people type it', () => {
  expect(emailField.parse('\ufeff Owner@Example.COM\r\n')).toBe('owner@example.com');
  expect(codeField.parse(' k7qd – 3mxp\n')).toBe('K7QD3MXP');
  expect(machineNameField.parse('  Office\r\n Mini ')).toBe('Office Mini');
});

test.each(['A4-83-E7-02-34-56', 'a4:83:e7:2:34:56', ' a483e7023456 ', 'a483.e702.3456'])(
  'reads the hardware address %s',
  (typed) => expect(macAddressField.parse(typed)).toBe('a4:83:e7:02:34:56'),
);

test.each(['a483e702345', 'a4:83:e7:02:34', 'a4:83:e7:02:34:', 'studio'])(
  'refuses the hardware address %s',
  (typed) => expect(complaint(macAddressField, typed)).toContain('six pairs'),
);

test('a name has 1 to 40 characters', () => {
  expect(complaint(machineNameField, '   ')).toBe('Enter a name.');
  expect(complaint(machineNameField, 'x'.repeat(40))).toBeUndefined();
  expect(complaint(machineNameField, 'x'.repeat(41))).toBe('Use at most 40 characters.');
});

test('output is cut between characters and made storable', () => {
  expect(outputText(4).parse('a\0b🍎')).toBe('a\ufffdb');
});

test.each([
  [' Pomona.Example.net/ ', 'https://pomona.example.net'],
  ['HTTPS://pomona.example.net:8443/app/', 'https://pomona.example.net:8443'],
  ['localhost:4100', 'http://localhost:4100'],
  ['http://[::1]:4100', 'http://[::1]:4100'],
])('the server address %s is %s', (typed, origin) =>
  expect(serverAddressField.parse(typed)).toBe(origin),
);

test.each([
  'http://pomona.example.net',
  'http://localhost.example.net',
  'http://localhost@example.net',
  'ftp://localhost',
])('the server address %s is refused', (typed) =>
  expect(complaint(serverAddressField, typed)).toContain('Use an https:// address'),
);

test('text that is no address says what one looks like', () => {
  expect(complaint(serverAddressField, 'my server')).toContain('looks like');
});

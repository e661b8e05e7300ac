import { expect, test } from 'vitest';
import { crashCause } from './crashCause';

test.each([
  ['Error: listen EADDRINUSE: address already in use :::3000', 3000],
  ['09:39:11 listen EADDRINUSE: address already in use 127.0.0.1:3001', 3001],
  ['listen tcp :8080: bind: address already in use', 8080],
  ['Address already in use - bind(2) for "127.0.0.1" port 3000 (Errno::EADDRINUSE)', 3000],
  ['Error: Port 5173 is already in use', 5173],
  ['09:39:11 OSError: [Errno 48] Address already in use', null],
])('%s names port %s', (line, port) => {
  expect(crashCause(1, [line])).toEqual({ kind: 'port_taken', port });
});

test('the port is found when Node repeats the error code below it', () => {
  const lines = [
    'Error: listen EADDRINUSE: address already in use :::3000',
    "  code: 'EADDRINUSE',",
    '}',
  ];
  expect(crashCause(1, lines)).toEqual({ kind: 'port_taken', port: 3000 });
});

test.each([
  'zsh:1: command not found: pnpm',
  '/bin/sh: pnpm: command not found',
  'sh: 1: pnpm: not found',
])('%s names the missing tool', (line) =>
  expect(crashCause(127, [line])).toEqual({ kind: 'command_not_found', command: 'pnpm' }),
);

test('names memory and folders, and guesses nothing else', () => {
  expect(crashCause(134, ['FATAL ERROR: JavaScript heap out of memory']).kind).toBe(
    'out_of_memory',
  );
  expect(crashCause(1, ['sh: cd: /code/api: No such file or directory']).kind).toBe(
    'missing_folder',
  );
  expect(crashCause(1, ['GET /orders/7: not found'])).toBeNull();
});

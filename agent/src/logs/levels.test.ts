import { expect, test } from 'vitest';
import { levelOf } from './levels';

test.each([
  '2027-01-07T10:00:00Z ERROR payment failed',
  '{"level":50,"time":1,"msg":"boom"}',
  '{"message":"boom","severity": "CRITICAL"}',
  'time=10:00 level=error msg=boom',
  'E, [2027-01-07T10:00:00 #812] ERROR -- : boom',
  'ERROR:root:boom',
  '2027/01/07 10:00:00 [emerg] 1#1: bind() failed',
  'npm ERR! code 1',
  'npm error Missing script: "dev"',
  'Error: listen EADDRINUSE: address already in use :::3000',
  "TypeError: Cannot read properties of undefined (reading 'id')",
  'TypeError [ERR_INVALID_ARG_TYPE]: The "path" argument',
  'Traceback (most recent call last):',
  'java.lang.NullPointerException',
  'main.swift:3:1: error: cannot find x in scope',
  'src/a.ts(1,7): error TS2322: Type mismatch',
  'error[E0308]: mismatched types',
  "thread 'main' panicked at src/main.rs:2:5:",
  'panic: runtime error: index out of range',
  'sh: vite: command not found',
])('error: %s', (line) => expect(levelOf(line)).toBe('error'));

test.each([
  'WARN slow query',
  '[Warning] deprecated',
  '{"level":40,"msg":"error budget is low"}',
  'npm warn deprecated glob@7',
  '(node:812) [DEP0040] DeprecationWarning: punycode',
  'WARNING retrying after ERROR',
])('warn: %s', (line) => expect(levelOf(line)).toBe('warn'));

test.each([
  'Found 0 errors. Watching for file changes.',
  'GET /error 200',
  'GET /api/ERROR/42 200',
  'Updated src/ErrorBoundary.tsx',
  'INFO recovered from TypeError: x',
  '{"level":"info","msg":"ERROR count reset"}',
  '{ data: [], error: null }',
  'LOG_LEVEL=ERROR',
  'Compiling serde v1.0',
])('info: %s', (line) => expect(levelOf(line)).toBe('info'));

test('a stack frame keeps the level of its error, and the next line does not', () => {
  expect(levelOf('    at main (index.js:1:1)', 'error')).toBe('error');
  expect(levelOf('listening', 'error')).toBe('info');
});

import { logBatch } from '@pomona/protocol';
import { appendFileSync, mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { followOutput } from '../../../agent/src/logs/followOutput';
import { createLogBook } from '../../../agent/src/logs/logBook';
import { FILE_CAP_BYTES } from '../../../agent/src/logs/tailFile';

function follow(answer = async () => true) {
  const folder = mkdtempSync(join(tmpdir(), 'pomona-logs-'));
  const path = join(folder, 'output.log');
  const batches = [];
  const logs = createLogBook((batch) => {
    batches.push(logBatch.parse(batch));
    return answer();
  });
  const output = followOutput(path, logs, 'api');
  onTestFinished(() => {
    output.close();
    rmSync(folder, { recursive: true });
  });
  const sent = () => batches.flatMap(({ lines }) => lines);
  return { path, logs, output, batches, sent, print: (text) => appendFileSync(path, text) };
}

const numbered = (from, count) =>
  Array.from({ length: count }, (_, index) => `line ${from + index} of a busy project\n`).join('');
const accountedFor = (lines) => lines.reduce((sum, { skipped }) => sum + (skipped ?? 1), 0);

test('lines wait for a flush, unless someone watches', async () => {
  const { logs, print, sent } = follow();
  print('one\n');
  await expect.poll(() => logs.search({ project: 'api', limit: 10 })).toHaveLength(1);
  expect(sent()).toEqual([]);

  logs.setWatched(true);
  print('\u001b[31mERROR\u001b[0m two\r\nContinue? ');
  await expect.poll(sent).toMatchObject([
    { level: 'info', text: 'one' },
    { level: 'error', text: 'ERROR two' },
    { level: 'info', text: 'Continue?' },
  ]);
});

test('of 5,000 lines at once, 500 are kept and the skipped ones are shown as such', async () => {
  const { logs, print, sent } = follow();
  logs.setWatched(true);
  print(numbered(1, 5000));

  await expect.poll(sent).toHaveLength(500);
  expect(sent()[0]).toMatchObject({ skipped: 4501, text: '4,501 lines skipped' });
  expect(
    sent()
      .slice(1)
      .map(({ text }) => `${text}\n`)
      .join(''),
  ).toBe(numbered(4502, 499));
});

test('a flood is counted exactly, and its file stays small', async () => {
  const { logs, output, path, print, sent } = follow();
  for (let round = 0; round < 4; round++) {
    print(numbered(round * 100_000 + 1, 100_000));
    output.finish();
    expect(statSync(path).size).toBeLessThanOrEqual(FILE_CAP_BYTES);
  }
  await logs.flush();
  expect(sent()).toHaveLength(500);
  expect(accountedFor(sent())).toBe(400_000);
  expect(sent().at(-1).text).toMatch(/^line 400000 /);
});

test('a line of many megabytes keeps its first 2,000 characters, and binary output does no harm', async () => {
  const { logs, output, print, sent } = follow();
  print(`start ${'x'.repeat(6_000_000)}\n`);
  print(Buffer.from([0xff, 0x00, 0x41, 0x0a]));
  output.finish();
  await logs.flush();
  expect(sent().map(({ text }) => text)).toEqual([`start ${'x'.repeat(1994)}`, '\ufffdA']);
});

test('a stalled link holds one batch and the newest 500 lines', async () => {
  let release;
  const stalled = new Promise((resolve) => (release = resolve));
  const { batches, logs, output, print, sent } = follow(() => stalled);
  logs.setWatched(true);
  for (let round = 0; round < 20; round++) {
    print(numbered(round * 100 + 1, 100));
    output.finish();
    await expect.poll(() => batches).toHaveLength(1);
  }

  release(true);
  await logs.flush();
  expect(batches.map(({ lines }) => lines.length)).toEqual([100, 500]);
  expect(accountedFor(sent())).toBe(2000);
});

test('a batch without an answer goes again first, under the same id', async () => {
  let online = false;
  const { batches, logs, output, print } = follow(async () => online);
  for (const text of ['one\n', 'two\n']) {
    print(text);
    output.finish();
    await logs.flush();
    online = true;
  }
  expect(batches.map(({ lines }) => lines[0].text)).toEqual(['one', 'one', 'two']);
  expect(batches[1].batchId).toBe(batches[0].batchId);
  expect(batches[2].batchId).not.toBe(batches[0].batchId);
});

test('search takes plain text in any case, and cannot find a secret', () => {
  const { logs, output, print } = follow();
  print('GET /a (1)\nget /b (1)\nGET /c (2)\npassword=hunter2\n');
  output.finish();
  const find = (text, limit = 10) =>
    logs.search({ project: 'api', text, limit }).map((line) => line.text);
  expect(find('(1')).toEqual(['GET /a (1)', 'get /b (1)']);
  expect(find(' Get ', 2)).toEqual(['get /b (1)', 'GET /c (2)']);
  expect(find('hunter')).toEqual([]);
});

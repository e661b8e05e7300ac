import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../../support/server';

const PAGE = '<!doctype html><title>Pomona</title>';
const SCRIPT = 'console.log("Pomona");\n'.repeat(500);
const FILES = {
  'app/index.html': PAGE,
  'app/_expo/static/js/web/index-0123abcd.js': SCRIPT,
  'pomona-agent.mjs': SCRIPT,
  'server.mjs': 'private',
};

let server: TestServer;
const get = (path: string, headers = {}) => fetch(server.url + path, { headers });

beforeAll(async () => {
  // A hidden folder, because static file servers tend to refuse paths that hold one.
  const buildFolder = await mkdtemp(join(tmpdir(), '.pomona build-'));
  for (const [name, content] of Object.entries(FILES)) {
    await mkdir(dirname(join(buildFolder, name)), { recursive: true });
    await writeFile(join(buildFolder, name), content);
  }
  server = await startTestServer({ buildFolder });
  return async () => {
    await server.close();
    await rm(buildFolder, { recursive: true });
  };
});

test.for(['/', '/app', '/app/', '/app/sign-in/code', '/app/machines/1/logs?level=warn'])(
  '%s leads to the app’s page, which a browser must check again',
  async (path) => {
    const response = await get(path);
    expect(await response.text()).toBe(PAGE);
    expect(response.headers.get('cache-control')).toContain('max-age=0');
  },
);

test('a fingerprinted file is compressed and cached for good', async () => {
  const response = await get('/app/_expo/static/js/web/index-0123abcd.js', {
    'Accept-Encoding': 'gzip',
  });
  expect(await response.text()).toBe(SCRIPT);
  expect(response.headers.get('content-encoding')).toBe('gzip');
  expect(response.headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
});

test('the agent downloads without a sign-in, but only on the mesh', async () => {
  expect(await (await get('/pomona-agent.mjs')).text()).toBe(SCRIPT);
  expect((await get('/pomona-agent.mjs', { 'X-Forwarded-For': '203.0.113.9' })).status).toBe(403);
});

test.for([
  '/server.mjs',
  '/app/..%2fserver.mjs',
  '/app/_expo/static/js/web/index-old.js',
  '/app/%00.js',
  '/app/%',
])('%s is refused', async (path) => {
  expect(await (await get(path)).json()).toMatchObject({
    error: { code: expect.stringMatching(/not_found|malformed/) },
  });
});

test('the page may load only its own scripts, talk only to its server, and sit in no frame', async () => {
  const { headers } = await get('/app/');
  expect(headers.get('content-security-policy')?.split(';')).toEqual(
    expect.arrayContaining([
      "default-src 'none'",
      "script-src 'self'",
      "connect-src 'self'",
      "frame-ancestors 'none'",
    ]),
  );
  expect(headers.get('x-content-type-options')).toBe('nosniff');
  expect(headers.get('referrer-policy')).toBe('no-referrer');
});

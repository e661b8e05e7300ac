import { expect } from 'vitest';
import { test } from '../realAgent';

test('a project that keeps crashing makes one alert with a count', async ({ mac }) => {
  const api = { command: 'echo "Error: no database"; exit 1', restart: 'on-crash' };
  await mac.start({ projects: { api } });
  await mac.run('start_project', { projectId: (await mac.project('api')).id });

  await expect.poll(async () => (await mac.alerts())[0]?.count).toBeGreaterThanOrEqual(2);
  const alerts = await mac.alerts();
  expect(alerts).toMatchObject([{ type: 'crash', status: 'open' }]);
  expect(alerts[0].evidence.exitCode).toBe(1);
});

test('a phone that watches a flood gets its newest lines, and is told how many were skipped', async ({
  mac,
  owner,
}) => {
  await mac.start({ projects: { api: { command: 'seq 50000' } } });
  const { id: projectId } = await mac.project('api');
  await owner.emit('logs:subscribe', { projectId });
  await mac.run('start_project', { projectId });

  await owner.waitFor('log:line', (lines) => lines.at(-1)?.text === '50000');
  const lines = owner.heard('log:line').flat();
  expect(lines.some(({ text }) => text.endsWith('lines skipped'))).toBe(true);
  expect(lines.reduce((sum, { skipped }) => sum + (skipped ?? 1), 0)).toBe(50_000);
});

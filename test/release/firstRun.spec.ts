import { statfs, writeFile } from 'node:fs/promises';
import { uptime } from 'node:os';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { appOn } from '../browser/support/app';
import { macRow } from '../browser/support/fleet';
import { fill } from '../browser/support/forms';
import { callRoute, Phone } from '../support/phone';
import { test } from './production';

const login = { email: 'first@example.com', password: 'a long enough password' };

const SHOP = `
require('node:http')
  .createServer((request, response) => response.end(() => process.exit(3)))
  .listen(0, '127.0.0.1', () => console.log('The shop is open'));
`;

// This agent has the real Host, so the test must never propose restarting the machine.
test('a new owner registers, pairs the built agent, and mends a crash from the app', async ({
  page,
  setupLink,
  host,
}) => {
  const server = setupLink.origin;
  const app = appOn(page, server);

  await page.goto(setupLink.href);
  await fill(page, { Name: 'Owner', Email: login.email, Password: login.password });
  await app.button('Create account').click();
  const code = await page.getByText(/^\w{4}-\w{4}$/).innerText();
  const owner = new Phone(server, await callRoute(server, 'POST /auth/login', { body: login }));
  const mac = async () => owner.machine((await owner.call('GET /machines'))[0].id);

  await test.step('the downloaded agent reports this computer’s true disk and uptime', async () => {
    const download = await fetch(`${server}/pomona-agent.mjs`);
    await writeFile(join(host.folder, 'pomona-agent.mjs'), download.body);
    expect(await host.agent('pair', server, code.toLowerCase())).toMatchObject({ exitCode: 0 });
    void host.agent('run');
    const row = macRow(page, (await mac()).name);
    await expect(row).toContainText('Online');

    const { diskUsedPct, uptimeSec } = await mac();
    const { bavail, blocks } = await statfs('/');
    expect(Math.abs(diskUsedPct - 100 * (1 - bavail / blocks))).toBeLessThan(1);
    expect(Math.abs(uptimeSec - uptime())).toBeLessThan(120);
    const shownPct = Number(/(\d+)%/.exec(await row.innerText())[1]);
    expect(Math.abs(shownPct - diskUsedPct)).toBeLessThan(1);
  });

  await test.step('a project saved to config.yaml starts, then crashes', async () => {
    await writeFile(join(host.folder, 'shop.cjs'), SHOP);
    const config = `projects:\n  shop:\n    command: node shop.cjs\n    cwd: ${host.folder}\n    autostart: true\n`;
    await writeFile(join(host.home, 'config.yaml'), config);
    await expect.poll(async () => (await mac()).projects[0]?.ports.length).toBe(1);
    await fetch(`http://127.0.0.1:${(await mac()).projects[0].ports[0]}`);
  });

  await test.step('its alert shows the evidence, and the fix brings it back', async () => {
    await app.tab('Alerts').click();
    await page.getByRole('button', { name: /shop crashed with exit code 3.*Critical/ }).click();
    await expect(app.text('The shop is open')).toBeVisible();
    await app.button('Apply fix').click();
    await app.confirm();
    await expect(page.getByRole('dialog', { name: 'Restarted shop' })).toBeVisible();
    expect((await mac()).projects[0].state).toBe('running');
  });

  expect(app.errors).toEqual([]);
});

import { join } from 'node:path';
import { chromium, type Page } from '@playwright/test';
import { chromiumPath } from '../scripts/chromium';
import { PORTS } from './ports';
import { SAMPLE_ACCOUNTS, SAMPLE_PASSWORD } from './server/accounts';

const FOLDER = join(import.meta.dirname, '../docs/screenshots');

/** Longer than any transition, and than Confirm's hold. */
const SETTLE_MS = 1500;

const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).first().click();

async function capture(page: Page, name: string) {
  await page.mouse.move(0, 0);
  await page.getByRole('button', { name: 'Dismiss notification' }).waitFor({ state: 'hidden' });
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: join(FOLDER, `${name}.png`) });
}

/** Walks through a running `npm run dev`, and confirms nothing. */
async function tour(page: Page) {
  await page.goto(`http://localhost:${PORTS.app}`);
  await page.getByRole('textbox', { name: 'Email' }).fill(SAMPLE_ACCOUNTS.owner.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(SAMPLE_PASSWORD);
  await press(page, 'Sign in');
  await page.getByText('Unreachable 1').waitFor({ timeout: 120_000 });
  await capture(page, 'fleet');

  await press(page, /^\W*Studio/);
  await press(page, 'Restart Mac');
  await capture(page, 'confirm');
  await press(page, 'Cancel');

  await page.emulateMedia({ colorScheme: 'light' });
  await capture(page, 'machine');

  await page.getByRole('tab', { name: 'Chat' }).click();
  await press(page, 'New chat');
  await press(page, 'Why is api down?');
  await page.getByRole('button', { name: 'Review & approve' }).waitFor();
  await capture(page, 'chat');
}

const browser = await chromium.launch({ executablePath: chromiumPath() });
const phone = { viewport: { width: 390, height: 800 }, deviceScaleFactor: 2 };
await tour(await browser.newPage({ ...phone, colorScheme: 'dark' })).finally(() => browser.close());

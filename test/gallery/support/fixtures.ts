import { accessibilityFindings } from '../../browser/support/app';
import { test as base, expect } from '../../browser/support/fixtures';
import { findFlaws } from '../../browser/support/layoutFlaws';
import { saveContactSheet } from './contactSheet';
import { addFleet } from './fleet';
import { DEVICES, scrollTo } from './views';

export { expect };

/** Longer than any transition. */
const SETTLE_MS = 230;

export const test = base.extend({
  fleet: async ({ server, owner }, use) => use(await addFleet(server, owner)),

  /** Once `sign` is on screen, checks and photographs the page on each device, in both themes. */
  async shoot({ page, browser }, use, testInfo) {
    const emulator = await page.context().newCDPSession(page);
    const sheet = await browser.newPage();

    async function show({ width, height, insets, fontSize = 16 }, colorScheme, end) {
      await page.setViewportSize({ width, height });
      await emulator.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await emulator.send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
      await page.evaluate(() => dispatchEvent(new Event('focus')));
      await page.emulateMedia({ colorScheme });
      // A list finds its true length only once it has moved.
      for (let pass = 0; pass < 2; pass++) {
        await page.evaluate(scrollTo, end);
        await page.waitForTimeout(SETTLE_MS);
      }
    }

    await use(async (state, sign) => {
      await expect(page.getByText(sign).filter({ visible: true }).first()).toBeVisible();
      const pictures = new Map();
      const flaws = [];
      for (const device of DEVICES) {
        await show(device, 'dark', 'top');
        const found = await page.evaluate(findFlaws, device.insets);
        const dark = await page.screenshot({ type: 'jpeg' });
        await show(device, 'light', 'bottom');
        pictures.set(device, [dark, await page.screenshot({ type: 'jpeg' })]);
        flaws.push(...found.map((flaw) => `${state}, ${device.name}: ${flaw}`));
      }
      for (const colorScheme of ['light', 'dark']) {
        await show(DEVICES[0], colorScheme, 'top');
        flaws.push(...(await accessibilityFindings(page)));
      }
      await saveContactSheet(sheet, `${testInfo.title} ${state}`, pictures);
      expect.soft(flaws, state).toEqual([]);
    });
    await sheet.close();
  },
});

import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Chromium's own reports of a refused or cut request. The app's handling of it is what is tested. */
const NETWORK_REPORT = /^Failed to load resource|^WebSocket connection to .* failed/;

/** Returns the list that collects a page's errors. */
export function watchErrors(page) {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.stack));
  page.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_REPORT.test(message.text()))
      errors.push(message.text());
  });
  return errors;
}

export async function expectAccessible(page) {
  async function findings() {
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
      );
  }
  // Polled, because text that is still fading in has too little contrast.
  await expect.poll(findings).toEqual([]);
}

/** What a person does to the app from outside its screens. */
export function appOn(page, serverUrl) {
  const showAs = (state) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    }, state);

  return {
    /** Loads a screen. With a phone, the app starts out signed in to that phone's session. */
    async open(route = '/', phone = null) {
      if (phone) {
        const session = {
          serverUrl,
          account: { token: phone.token, user: await phone.call('GET /me') },
        };
        await page.goto(`${serverUrl}/health`);
        await page.evaluate(
          (saved) => localStorage.setItem('pomona.session', saved),
          JSON.stringify(session),
        );
      }
      await page.goto(`${serverUrl}/app${route}`);
    },
    background: () => showAs('hidden'),
    foreground: () => showAs('visible'),
    /** Screens further down a stack stay in the page, so these look only at what shows. */
    button: (name) => page.getByRole('button', { name, exact: true }),
    text: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    tab: (name) => page.getByRole('tab', { name }),
    /** Waits out the hold, then presses Confirm. */
    confirm: () => page.getByRole('button', { name: 'Confirm', exact: true }).click(),
    expectAccessible: () => expectAccessible(page),
  };
}

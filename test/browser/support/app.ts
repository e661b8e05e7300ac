import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';

/** Chromium's own reports of a refused or cut request. The app's handling of it is what is tested. */
const NETWORK_REPORT = /^Failed to load resource|^WebSocket connection to .* failed/;

const AXE = readFileSync(new URL(import.meta.resolve('axe-core/axe.min.js')), 'utf8');

/** Returns the list that collects a page's errors. */
function watchErrors(page) {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.stack));
  page.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_REPORT.test(message.text()))
      errors.push(message.text());
  });
  return errors;
}

export async function accessibilityFindings(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(AXE);
  return page.evaluate(async () => {
    const { violations } = await window.axe.run({ resultTypes: ['violations'] });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
      );
  });
}

/** Runs before each page loads, but acts only once, so that a sign-out outlasts a reload. */
function storeSession({ session, once }) {
  if (location.origin !== session.serverUrl || sessionStorage.getItem(once)) return;
  sessionStorage.setItem(once, 'done');
  localStorage.setItem('pomona.session', JSON.stringify(session));
}

/** What a person does to the app from outside its screens. */
export function appOn(page, serverUrl) {
  const showAs = (state) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    }, state);

  return {
    errors: watchErrors(page),
    /** Loads a screen. With a phone, the app starts out signed in to that phone's session. */
    async open(route = '/', phone = null) {
      if (phone) {
        const session = {
          serverUrl,
          account: { token: phone.token, user: await phone.call('GET /me') },
        };
        await page.addInitScript(storeSession, { session, once: randomUUID() });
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
    /** Polled, because text that is still fading in has too little contrast. */
    expectAccessible: () => expect.poll(() => accessibilityFindings(page)).toEqual([]),
  };
}

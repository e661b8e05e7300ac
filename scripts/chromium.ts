import which from 'which';

const USUAL = [
  // The same engine without a browser's windows around it, and so faster.
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** The system's Chromium: Playwright downloads no browser of its own. */
export function chromiumPath(): string {
  const { CHROMIUM_PATH } = process.env;
  const found = (CHROMIUM_PATH ? [CHROMIUM_PATH] : USUAL)
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!found) throw new Error('Install Chromium, or set CHROMIUM_PATH to where it is.');
  return found;
}

import { expect } from '@playwright/test';

export const field = (page, label) =>
  page.getByLabel(label, { exact: true }).and(page.locator('input:visible'));

export async function fill(page, values) {
  for (const [label, text] of Object.entries(values)) await field(page, label).fill(text);
}

/** The open sheet. */
export function dialog(page) {
  const sheet = page.getByRole('dialog');
  const press = (name) => sheet.getByRole('button', { name, exact: true }).click();
  return {
    press,
    /** Fills the sheet in, and waits until the server's acceptance has closed it. */
    async submit(values, verb) {
      await fill(page, values);
      await press(verb);
      await expect(sheet).toBeHidden();
    },
  };
}

/** Waits for the one mail that is expected, and returns its link into the app. */
export async function linkIn(mailbox) {
  await expect.poll(() => mailbox.length).toBe(1);
  return /http\S+\/app\/\S+/.exec(mailbox[0].text)[0];
}

export const APP_PATH = '/app';

/** A screen of the browser build. */
export const appLink = (publicUrl: string, route: string): string => publicUrl + APP_PATH + route;

/**
 * Opens a form with its fields filled in. Only a tap submits it, so a mail scanner spends no code,
 * and a fragment reaches no server's or proxy's log.
 */
export function formLink(
  publicUrl: string,
  form: 'code' | 'recover' | 'register',
  fields: { email?: string; code: string },
): string {
  return appLink(publicUrl, `/sign-in/${form}#${new URLSearchParams(fields).toString()}`);
}

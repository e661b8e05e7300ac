import { isRecordId } from '@pomona/protocol';

/** Every screen that a notification or a link may open. Opening any of them only reads. */
const SCREENS = [
  '/',
  '/machines/:id',
  '/machines/:id/logs',
  '/machines/:id/activity',
  '/projects/:id',
  '/projects/:id/logs',
  '/alerts',
  '/alerts/:id',
  '/chat',
  '/chat/:id',
  '/settings',
  '/settings/activity',
].map((screen) => screen.split('/'));

/** Links from Pomona's own mails. Their fragment fills a form, which the user still has to send. */
const SIGN_IN_FORMS = ['/sign-in/code', '/sign-in/recover', '/sign-in/register'];

/** The screen that a route names, stripped of any parameters, or null if it is not on the list. */
export function screenAt(route: unknown): string | null {
  if (typeof route !== 'string') return null;
  const [path = ''] = route.toLowerCase().split(/[?#]/, 1);
  const parts = path.replace(/(.)\/$/, '$1').split('/');
  const listed = SCREENS.some(
    (screen) =>
      screen.length === parts.length &&
      parts.every((part, at) => (screen[at] === ':id' ? isRecordId(part) : screen[at] === part)),
  );
  return listed ? parts.join('/') : null;
}

/** The route in `pomona://alerts` or `https://server/app/alerts`. The host is never used. */
export function routeOfLink(link: string): string {
  return link.replace(/^(https?:\/\/[^/?#]*(\/app(?=[/?#]|$))?|pomona:\/\/)?\/?/i, '/');
}

export function signInFormAt(route: string): string | null {
  const [, path = '', fragment = ''] = /^([^?#]*)[^#]*(#.*)?/.exec(route) ?? [];
  return SIGN_IN_FORMS.includes(path) ? path + fragment : null;
}

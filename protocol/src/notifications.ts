import * as z from 'zod/mini';
import { ALERT_TYPES, type AlertType } from './alerts';
import { exactText } from './fields';

/** A type that is left out is on. */
export type AlertPrefs = Partial<Record<AlertType, boolean>>;

export const wantsAlert = (prefs: AlertPrefs, type: AlertType): boolean => prefs[type] !== false;

export interface DeviceToken {
  userId: string;
  token: string;
  platform: string;
  alertPrefs: AlertPrefs;
}

/** All that a notification holds. The route is its only data, and opening it only navigates. */
export interface PushMessage {
  title: string;
  body: string;
  route: string;
}

export function alertPushMessage(alert: {
  id: string;
  machineName: string;
  message: string;
}): PushMessage {
  return { title: alert.machineName, body: alert.message, route: `/alerts/${alert.id}` };
}

export const TEST_PUSH_MESSAGE: PushMessage = {
  title: 'Pomona',
  body: 'Notifications reach this device.',
  route: '/alerts',
};

export const deviceTokenBody = z.object({
  token: exactText(1024).check(z.minLength(1)),
  platform: exactText(32).check(z.minLength(1)),
  alertPrefs: z._default(z.partialRecord(z.enum(ALERT_TYPES), z.boolean()), {}),
});

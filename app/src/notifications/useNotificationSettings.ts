import { TEST_PUSH_MESSAGE } from '@pomona/protocol';
import { useServerInfo } from '@/accounts/queries';
import { api } from '@/services/api';
import { useServices } from '@/services/services';
import { setAlertPref, usePreferences } from './preferences';
import { syncRegistration, useRegistration } from './registration';

export function useNotificationSettings() {
  const { push } = useServices();
  const prefs = usePreferences(({ alertPrefs }) => alertPrefs);
  const { permission, registered, error } = useRegistration();
  const pushedByServer = useServerInfo().data?.push === true && registered;

  async function enable() {
    await push.requestPermission();
    await syncRegistration(push);
  }

  /** The test takes the same way as a real alert would. */
  async function sendTest() {
    await (pushedByServer ? api('POST /device-tokens/test') : push.show(TEST_PUSH_MESSAGE));
  }

  return { prefs, setPref: setAlertPref, permission, pushedByServer, error, enable, sendTest };
}

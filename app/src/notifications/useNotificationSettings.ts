import { TEST_PUSH_MESSAGE } from '@pomona/protocol';
import { useMutation } from '@tanstack/react-query';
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

  const request = useMutation({
    mutationFn: () => push.requestPermission().then(() => syncRegistration(push)),
  });
  // The test takes the same way as a real alert would.
  const test = useMutation({
    mutationFn: async () =>
      pushedByServer ? api('POST /device-tokens/test') : push.show(TEST_PUSH_MESSAGE),
  });

  return {
    prefs,
    setPref: setAlertPref,
    permission,
    /** Whether alerts reach this device while the app is closed. */
    pushedByServer,
    enable: () => request.mutate(),
    sendTest: () => test.mutate(),
    error: test.error ?? request.error ?? error,
  };
}

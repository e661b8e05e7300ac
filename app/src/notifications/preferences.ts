import type { AlertPrefs, AlertType } from '@pomona/protocol';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Preferences {
  /** Tells this installation from the user's others. It is no secret. */
  installationId: string;
  alertPrefs: AlertPrefs;
  /** Fleet offers notifications once. After that, only Settings does. */
  offered: boolean;
}

/** This device's own choices, which outlast a sign-in. */
export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      installationId: Math.random().toString(36).slice(2),
      alertPrefs: {},
      offered: false,
    }),
    { name: 'pomona.notifications', storage: createJSONStorage(() => AsyncStorage) },
  ),
);

export const setAlertPref = (type: AlertType, on: boolean) =>
  void usePreferences.setState(({ alertPrefs }) => ({ alertPrefs: { ...alertPrefs, [type]: on } }));

export const markOffered = () => void usePreferences.setState({ offered: true });

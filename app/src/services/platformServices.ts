import * as SecureStore from 'expo-secure-store';
import { createDevicePush } from '@/notifications/devicePush';
import type { Services } from './services';

// A token that can restart a Mac must not travel to another phone in a backup.
const keychain = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const platformServices: Services = {
  secrets: {
    getItem: (key) => SecureStore.getItemAsync(key, keychain),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, keychain),
  },
  push: createDevicePush(),
  serverUrl: null,
};

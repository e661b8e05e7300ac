import AsyncStorage from '@react-native-async-storage/async-storage';
import { createBrowserPush } from '@/notifications/browserPush';
import type { Services } from './services';

/** A browser has no keychain; its storage is private to the server's own origin. */
export const platformServices: Services = {
  secrets: AsyncStorage,
  push: createBrowserPush(),
  serverUrl: window.location.origin,
};

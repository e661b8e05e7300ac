import { modelName, osName } from 'expo-device';
import { Platform } from 'react-native';

const BROWSER = 'Browser';

/** How this sign-in is listed under Signed-in devices. */
export const deviceName = Platform.select({
  web: osName ? `${BROWSER} on ${osName}` : BROWSER,
  default: modelName || 'Phone',
});

export const isBrowser = (name: string) => name.startsWith(BROWSER);

type Response = { notification: { request: { content: object; trigger: { type: 'push' } } } };

const tapListeners = new Set<(response: Response) => void>();
let lastResponse: Response | null = null;

/** Taps a pushed notification. Before the app has launched, this is the tap that launches it. */
export function tapNotification(data: object) {
  const content = { title: 'Studio', body: 'api crashed with exit code 1', data };
  const response = { notification: { request: { content, trigger: { type: 'push' as const } } } };
  lastResponse = response;
  tapListeners.forEach((listener) => listener(response));
}

/** As much of expo-notifications as the device's `PushChannel` calls. */
export const expoNotifications = {
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: () => undefined,
  setNotificationChannelAsync: async () => null,
  scheduleNotificationAsync: async () => 'scheduled',
  getPermissionsAsync: async () => ({ granted: true, canAskAgain: true }),
  getDevicePushTokenAsync: async () => ({ data: 'device-token' }),
  addNotificationReceivedListener: () => ({ remove: () => undefined }),
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse: () => (lastResponse = null),
  addNotificationResponseReceivedListener(listener: (response: Response) => void) {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
};

const tapListeners = new Set();
const arrivalListeners = new Set();
let lastResponse = null;

const pushed = (data) => ({
  request: {
    content: { title: 'Studio', body: 'api crashed with exit code 1', data },
    trigger: { type: 'push' },
  },
});

const addTo = (listeners) => (listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

/** Taps a pushed notification. Before the app has launched, this is the tap that launches it. */
export function tapNotification(data) {
  const response = { notification: pushed(data) };
  lastResponse = response;
  tapListeners.forEach((listener) => listener(response));
}

/** A push arrives while the app is on screen. */
export const receiveNotification = (data) =>
  arrivalListeners.forEach((listener) => listener(pushed(data)));

/** As much of expo-notifications as the device's `PushChannel` calls. */
export const expoNotifications = {
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: () => undefined,
  setNotificationChannelAsync: async () => null,
  scheduleNotificationAsync: async () => 'scheduled',
  getPermissionsAsync: async () => ({ granted: true, canAskAgain: true }),
  getDevicePushTokenAsync: async () => ({ data: 'device-token' }),
  addNotificationReceivedListener: addTo(arrivalListeners),
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse: () => (lastResponse = null),
  addNotificationResponseReceivedListener: addTo(tapListeners),
};

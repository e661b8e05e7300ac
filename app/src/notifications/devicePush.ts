import { SECOND } from '@pomona/protocol';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { PushChannel } from './pushChannel';

/** The Android channel that a gateway names in its messages. */
const CHANNEL_ID = 'alerts';
const TOKEN_KEY = 'pomona.pushToken';
const TOKEN_PATIENCE = 10 * SECOND;

const createChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Alerts',
    importance: Notifications.AndroidImportance.HIGH,
  });

/**
 * Null in a build without Apple's or Firebase's credentials. On a mesh without internet the request
 * fails or never ends, and the last token must not be given up for that.
 */
async function platformToken(): Promise<string | null> {
  const fresh = Notifications.getDevicePushTokenAsync().then(({ data }) =>
    AsyncStorage.setItem(TOKEN_KEY, String(data)),
  );
  await new Promise((resolve) => {
    const patience = setTimeout(resolve, TOKEN_PATIENCE);
    void fresh.then(resolve, resolve).then(() => clearTimeout(patience));
  });
  return AsyncStorage.getItem(TOKEN_KEY);
}

function payloadOf({ request: { content } }: Notifications.Notification) {
  return { title: content.title, body: content.body, route: content.data?.route };
}

function isRemote({ request: { trigger } }: Notifications.Notification): boolean {
  return trigger !== null && 'type' in trigger && trigger.type === 'push';
}

async function permission() {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export function createDevicePush(): PushChannel {
  Notifications.setNotificationHandler({
    // On screen, the app announces a pushed alert itself, having usually heard of it already.
    handleNotification: async (notification) => ({
      shouldShowBanner: !isRemote(notification),
      shouldShowList: !isRemote(notification),
      // Android shows no banner for a silent notification.
      shouldPlaySound: !isRemote(notification),
      shouldSetBadge: false,
    }),
  });

  return {
    async register(token) {
      await createChannel();
      const issued = await platformToken();
      return issued ? { token: issued, platform: Platform.OS } : { token, platform: 'none' };
    },

    onReceive(handler) {
      const subscription = Notifications.addNotificationReceivedListener((notification) => {
        if (isRemote(notification)) handler(payloadOf(notification));
      });
      return () => subscription.remove();
    },

    onOpen(handler) {
      const open = (response: Notifications.NotificationResponse | null) => {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        handler(payloadOf(response.notification));
      };
      open(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(open);
      return () => subscription.remove();
    },

    async show({ title, body, route }) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        content: { title, body, data: { route } },
        trigger: { channelId: CHANNEL_ID },
      });
    },

    permission,

    async requestPermission() {
      if ((await permission()) === 'denied') return Linking.openSettings();
      // Android 13 asks only once a channel exists.
      await createChannel();
      await Notifications.requestPermissionsAsync();
    },
  };
}

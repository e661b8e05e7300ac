import { mount } from '@/mount';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createScriptedPush } from './scriptedPush';

mount({
  secrets: AsyncStorage,
  push: createScriptedPush(process.env.EXPO_PUBLIC_PUSH_FEED),
  serverUrl: process.env.EXPO_PUBLIC_SERVER_URL || window.location.origin,
});

import {
  AndroidHaptics,
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

export const haptics = {
  select: () => void selectionAsync(),
  toggle: () => void impactAsync(ImpactFeedbackStyle.Light),
  confirm: () => void impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => void notificationAsync(NotificationFeedbackType.Success),
  failure: () => void notificationAsync(NotificationFeedbackType.Error),
  // Android plays the above on its vibration motor, which is too much for a tap.
  ...(Platform.OS === 'android' && {
    select: () => void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
    toggle: () => void performAndroidHapticsAsync(AndroidHaptics.Context_Click),
  }),
};

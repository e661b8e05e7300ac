import {
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
  selectionAsync,
} from 'expo-haptics';

export const haptics = {
  select: () => void selectionAsync(),
  toggle: () => void impactAsync(ImpactFeedbackStyle.Light),
  confirm: () => void impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => void notificationAsync(NotificationFeedbackType.Success),
  failure: () => void notificationAsync(NotificationFeedbackType.Error),
};

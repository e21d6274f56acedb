import { ImpactFeedbackStyle, NotificationFeedbackType, impactAsync, notificationAsync } from 'expo-haptics';

export function playTapHaptic() {
  impactAsync(ImpactFeedbackStyle.Light);
}

export function playSuccessHaptic() {
  notificationAsync(NotificationFeedbackType.Success);
}

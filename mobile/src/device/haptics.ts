import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

export interface Haptics {
  tap(): void;
  success(): void;
  failure(): void;
}

export const haptics: Haptics = {
  tap: () => void impactAsync(ImpactFeedbackStyle.Light),
  success: () => void notificationAsync(NotificationFeedbackType.Success),
  failure: () => void notificationAsync(NotificationFeedbackType.Error),
};

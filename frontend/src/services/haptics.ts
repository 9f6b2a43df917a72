import * as Haptics from 'expo-haptics';

export const feelSave = () =>
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);

export const feelDelete = () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);

import * as Haptics from 'expo-haptics';

const HAPTIC_PLAYERS = {
  select: () => Haptics.selectionAsync(),
  accept: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  reject: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  drag: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  record: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
};

export function playHaptic(role: keyof typeof HAPTIC_PLAYERS): void {
  // A phone without a vibration motor rejects the call; the action goes on without feedback.
  HAPTIC_PLAYERS[role]().catch(() => undefined);
}

import * as Haptics from 'expo-haptics';

const PLAYERS = {
  selection: () => Haptics.selectionAsync(),
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type HapticName = keyof typeof PLAYERS;

export function playHaptic(name: HapticName): void {
  // A device without a vibration motor rejects, which must not interrupt the action.
  PLAYERS[name]().catch(() => undefined);
}

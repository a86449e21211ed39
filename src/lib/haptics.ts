import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";

// A device without a haptic engine must not fail the action that the haptic accompanies.
function ignoreError(): void {}

export function playDropHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Medium).catch(ignoreError);
}

export function playSaveHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(ignoreError);
}

export function playSelectionHaptic(): void {
  selectionAsync().catch(ignoreError);
}

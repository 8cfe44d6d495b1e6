import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

/** Feedback is optional: a device without a haptic engine must not fail the action. */
function ignoreFailure(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export function playStepHaptic(): void {
  ignoreFailure(selectionAsync());
}

export function playLimitHaptic(): void {
  ignoreFailure(impactAsync(ImpactFeedbackStyle.Light));
}

export function playSuccessHaptic(): void {
  ignoreFailure(notificationAsync(NotificationFeedbackType.Success));
}

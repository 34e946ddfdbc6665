import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Haptics } from './Haptics';

/** Feedback is optional, so a failure is ignored. */
function sendFeedback(type: NotificationFeedbackType): void {
  notificationAsync(type).catch(() => undefined);
}

export const expoHaptics: Haptics = {
  signalSuccess: () => sendFeedback(NotificationFeedbackType.Success),
  signalError: () => sendFeedback(NotificationFeedbackType.Error),
};

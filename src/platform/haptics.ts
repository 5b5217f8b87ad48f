import { notificationAsync, NotificationFeedbackType } from 'expo-haptics'

export interface Haptics {
  signalSuccess(): void
}

export const haptics: Haptics = {
  signalSuccess() {
    // A phone without a vibration motor must not fail the save that this confirms.
    notificationAsync(NotificationFeedbackType.Success).catch(() => undefined)
  },
}

import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

// A phone with no haptics, or with them switched off, is not a failure.
export const feelSuccess = () => notificationAsync(NotificationFeedbackType.Success).catch(() => {});

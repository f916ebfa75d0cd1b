import { ImpactFeedbackStyle, NotificationFeedbackType, impactAsync, notificationAsync } from 'expo-haptics';

// A phone without a motor rejects, which is nothing to report.
const feel = (feedback: Promise<void>) => void feedback.catch(() => undefined);

export const haptics = {
    tap: () => feel(impactAsync(ImpactFeedbackStyle.Light)),
    success: () => feel(notificationAsync(NotificationFeedbackType.Success)),
    error: () => feel(notificationAsync(NotificationFeedbackType.Error)),
};

import { ImpactFeedbackStyle, NotificationFeedbackType, impactAsync, notificationAsync } from 'expo-haptics';

// A phone without a motor rejects, which is nothing to report.
const play = (feedback: Promise<void>) => void feedback.catch(() => undefined);

export const haptics = {
    tap: () => play(impactAsync(ImpactFeedbackStyle.Light)),
    success: () => play(notificationAsync(NotificationFeedbackType.Success)),
    error: () => play(notificationAsync(NotificationFeedbackType.Error)),
};

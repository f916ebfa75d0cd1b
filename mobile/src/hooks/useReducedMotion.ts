import { AccessibilityInfo, Platform } from 'react-native';
import { create } from 'zustand';

export const useReducedMotion = create(() => false);

const follow = (reduced: boolean) => useReducedMotion.setState(reduced, true);

/** Call once at the start, so that the first screen has the system's answer. */
export function watchReducedMotion(): void {
    void AccessibilityInfo.isReduceMotionEnabled().then(follow);
    AccessibilityInfo.addEventListener('reduceMotionChanged', follow);
}

/** The `useNativeDriver` of every animation: browsers have none. */
export const NATIVE_DRIVER = Platform.OS !== 'web';

import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While a tab is in some mode, Android's back button ends that, rather than leaving the tab or closing the app. */
export function useAndroidBack(inMode: boolean, end: () => void): void {
    useFocusEffect(
        useCallback(() => {
            if (!inMode || Platform.OS !== 'android') return;
            const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
                end();
                return true;
            });
            return () => subscription.remove();
        }, [inMode, end]),
    );
}

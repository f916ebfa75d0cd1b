import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';
import { endSearch } from '../../stores/search';

/** Results show on Home, where Android's back button would otherwise close the app. */
export function useBackEndsSearch(searching: boolean): void {
    useFocusEffect(
        useCallback(() => {
            if (!searching || Platform.OS !== 'android') return;
            const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
                endSearch();
                return true;
            });
            return () => subscription.remove();
        }, [searching]),
    );
}

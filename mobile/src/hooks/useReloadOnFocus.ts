import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** Calls `reload` each time the user comes back to this screen, but not on first showing it. */
export function useReloadOnFocus(reload: () => unknown): void {
    const latest = useRef(reload);
    latest.current = reload;
    const shownBefore = useRef(false);
    useFocusEffect(
        useCallback(() => {
            if (shownBefore.current) latest.current();
            shownBefore.current = true;
        }, []),
    );
}

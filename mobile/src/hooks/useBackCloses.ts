import { type NavigationAction, NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { navigationRef } from '../services/navigation/navigationRef';

const currentScreen = () => (navigationRef.isReady() ? navigationRef.getCurrentRoute()?.key : undefined);

/** Android's button, the swipe on iOS, and a browser's button. */
export const isBack = ({ type }: NavigationAction) => ['GO_BACK', 'POP', 'RESET'].includes(type);

/** How to close each open sheet or dialog, the topmost last. */
const overlays = new Set<() => void>();

/** Whether a sheet or dialog is open. Going back then closes it, and the screen under it must not react. */
export const isCovered = () => overlays.size > 0;

export const closeTopOverlay = () => [...overlays].pop()?.();

/** Makes a browser's Back button close a sheet or a dialog, which would otherwise stay over another screen. */
export function useBackCloses(visible: boolean, onClose: () => void): void {
    const navigation = useContext(NavigationContext);
    const close = useEffectEvent(onClose);

    useEffect(() => {
        if (!visible || !navigation) return;
        const closeThis = () => close();
        overlays.add(closeThis);
        const stop = navigation.addListener('beforeRemove', (leaving) => {
            if (!isBack(leaving.data.action)) return;
            leaving.preventDefault();
            close();
        });
        return () => {
            overlays.delete(closeThis);
            stop();
        };
    }, [visible, navigation]);

    // A change of tab cannot be prevented.
    useEffect(() => {
        if (!visible) return;
        const openedOver = currentScreen();
        return navigationRef.addListener('state', () => currentScreen() !== openedOver && close());
    }, [visible]);
}

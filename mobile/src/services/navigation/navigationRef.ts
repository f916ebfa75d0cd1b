import { createNavigationContainerRef } from '@react-navigation/native';
import type { TabParams } from './params/tabs';
import type { RootParams } from './types';

/** For navigating from outside a screen. */
export const navigationRef = createNavigationContainerRef<RootParams>();

/** Closes every screen above the tabs and shows one of them. */
export function goToTab<Tab extends keyof TabParams>(screen: Tab, params?: TabParams[Tab]): void {
    navigationRef.navigate('Tabs', { screen, params } as RootParams['Tabs'], { pop: true });
}

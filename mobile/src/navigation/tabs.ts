import { createRef } from 'react';
import type { IconName } from '../components/kit';
import { navigationRef } from '../services/navigation/navigationRef';
import { requireAccount } from '../services/navigation/signInFlow';

// `share` is a tab's relative width. It makes room for the longest label and keeps Publicar in the middle.
export const TABS = [
    { name: 'Home', icon: 'home-outline', activeIcon: 'home', share: 0.77 },
    { name: 'Favorites', icon: 'heart-outline', activeIcon: 'heart', share: 1.27 },
    { name: 'Publish', icon: 'add', activeIcon: 'add', share: 0.87 },
    { name: 'MyListings', icon: 'pricetags-outline', activeIcon: 'pricetags', share: 1.27 },
    { name: 'Account', icon: 'person-outline', activeIcon: 'person', share: 0.77 },
] as const satisfies { name: string; icon: IconName; activeIcon: IconName; share: number }[];

/** Lets the side navigation press a tab as the tab bar does, which only the tab navigator can. */
export const tabBarRef = createRef<{ open: (name: string) => void }>();

/** Publicar is not a real tab: it opens the wizard over the current screen. */
export const openWizard = () => requireAccount(() => navigationRef.navigate('Post'));

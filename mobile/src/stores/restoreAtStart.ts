import { useAnnounced } from './announced';
import { usePickedOrigin } from './origin';
import { usePreferences } from './preferences';
import { useRecentSearches } from './search';
import { useSession } from './session';
import { useSignInOrigin } from './signInOrigin';
import { useViewed } from './viewed';

/** Reads the stores that the first screen needs, and those that must be emptied on signing out even if never shown. */
export const restoreStores = () =>
    Promise.all(
        [useAnnounced, usePickedOrigin, useViewed, usePreferences, useRecentSearches, useSession, useSignInOrigin].map(
            (store) => store.restored,
        ),
    );

import { isText, persistedStore } from './persistedStore';

/** The listing that a sign-in under way began from. A phone short of memory closes the app while the SMS is read. */
export const useSignInOrigin = persistedStore('signInOrigin', {
    listingId: (stored) => (isText(stored) ? stored : null),
    startedAt: (stored) => (typeof stored === 'number' ? stored : 0),
});

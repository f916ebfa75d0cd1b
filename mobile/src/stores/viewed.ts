import { isText, persistedStore } from './persistedStore';
import { onSignOut } from './session';

const MAX_VIEWED = 8;

/** The listings last opened on this device, latest first. */
export const useViewed = persistedStore('viewedListings', {
    ids: (stored) => (Array.isArray(stored) ? stored.filter(isText) : []),
});

const viewedExcept = (id: string) => useViewed.getState().ids.filter((other) => other !== id);

export const rememberViewed = (id: string) =>
    void useViewed.setState({ ids: [id, ...viewedExcept(id)].slice(0, MAX_VIEWED) });
export const forgetViewed = (id: string) => void useViewed.setState({ ids: viewedExcept(id) });

onSignOut(() => void useViewed.setState({ ids: [] }));

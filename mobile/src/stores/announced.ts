import { isText, persistedStore } from './persistedStore';
import { onSignOut } from './session';

/** When the newest notification that this device knows of was written. Later ones were missed. */
export const useAnnounced = persistedStore('announced', { upTo: (stored) => (isText(stored) ? stored : '') });

/** Returns whether the notification is newer than any seen before. */
export function noteAnnounced(createdAt: string): boolean {
    const isNews = createdAt > useAnnounced.getState().upTo;
    if (isNews) useAnnounced.setState({ upTo: createdAt });
    return isNews;
}

onSignOut(() => useAnnounced.setState({ upTo: '' }));

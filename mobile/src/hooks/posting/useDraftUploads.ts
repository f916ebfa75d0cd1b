import { useEffect } from 'react';
import { recoverPhotos } from '../../services/posting/draftPhotos';
import { acceptedPhotos } from '../../services/posting/drafts';
import { retryUploads, useTransfers } from '../../services/posting/uploads';
import type { Draft } from '../../stores/draftSchema';

/** Keeps a draft's photos uploading on every step, and says where they stand. */
export function useDraftUploads(draft: Draft): 'done' | 'pending' | 'failed' | 'interrupted' {
    const { slot } = draft;

    useEffect(() => void recoverPhotos(slot), [slot]);
    useEffect(() => void retryUploads(slot), [slot]);

    const unsent = acceptedPhotos(draft).filter(({ url }) => !url);
    const failed = useTransfers((transfers) => unsent.some(({ id }) => transfers[id]?.phase === 'failed'));
    if (draft.photos.some(({ problem }) => problem === 'interrupted')) return 'interrupted';
    return failed ? 'failed' : unsent.length > 0 ? 'pending' : 'done';
}

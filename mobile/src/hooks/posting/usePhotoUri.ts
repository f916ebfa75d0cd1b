import { useEffect } from 'react';
import type { DraftPhoto } from '../../services/posting/draftSchema';
import { openPhoto, useTransfers } from '../../services/posting/uploads';

/** What to draw for a photo. The copy on the device costs no data and shows offline. */
export function usePhotoUri(photo: DraftPhoto | undefined): string | null {
    const keptId = photo?.local ? photo.id : undefined;
    useEffect(() => {
        if (keptId) void openPhoto(keptId);
    }, [keptId]);
    const kept = useTransfers((transfers) => (keptId ? transfers[keptId]?.uri : undefined));
    return kept ?? (keptId ? null : (photo?.url ?? null));
}

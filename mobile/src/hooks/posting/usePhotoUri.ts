import { previewOf } from '@mercado-textil/domain/listing/terms';
import { useEffect, useState } from 'react';
import { photoDevice } from '../../services/photos/photoDevice';
import { openPhoto, useTransfers } from '../../services/posting/uploads';
import type { DraftPhoto } from '../../stores/draftSchema';

/** What to draw for a photo: its copy on the device, which costs no data and shows offline, or else the server's. */
export function usePhotoUri(photo: DraftPhoto | undefined): string | null {
    const keptId = photo?.local ? photo.id : undefined;
    const [soughtId, setSoughtId] = useState<string>();
    useEffect(() => {
        if (keptId) void openPhoto(keptId).then(() => setSoughtId(keptId));
    }, [keptId]);
    const kept = useTransfers((transfers) => (keptId ? transfers[keptId]?.uri : undefined));
    // A HEIC that this device cannot decode is kept as it came.
    const [undrawable, setUndrawable] = useState<string>();
    useEffect(() => {
        if (kept) void photoDevice.canDraw(kept).then((can) => can || setUndrawable(kept));
    }, [kept]);
    if (kept && kept === undrawable) return photo?.url ? previewOf(photo.url) : null;
    const stillLooking = keptId !== undefined && keptId !== soughtId;
    return kept ?? (stillLooking ? null : (photo?.url ?? null));
}

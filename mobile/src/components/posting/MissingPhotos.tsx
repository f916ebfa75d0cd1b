import { useTexts } from '../../i18n';
import { removePhoto } from '../../services/posting/draftPhotos';
import type { Draft } from '../../stores/draftSchema';
import { Chip, ChipRow, ErrorBox } from '../kit';

/** Away from the photos' own step, says that some of those chosen will not be in the listing. */
export function MissingPhotos({ draft, onReview }: { draft: Draft; onReview: () => void }) {
    const words = useTexts().posting.photos;
    const missing = draft.photos.filter(({ problem }) => problem);
    if (missing.length === 0) return null;
    return (
        <ErrorBox message={words.missing(missing.length)}>
            <ChipRow>
                <Chip label={words.review} onPress={onReview} />
                <Chip
                    label={words.leaveOut(missing.length)}
                    onPress={() => missing.forEach((photo) => void removePhoto(draft.slot, photo))}
                />
            </ChipRow>
        </ErrorBox>
    );
}

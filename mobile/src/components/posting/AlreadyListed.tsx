import type { User } from '@mercado-textil/domain';
import { formatListingPrice } from '@mercado-textil/domain/listing/pricing';
import { TITLE_LENGTH } from '@mercado-textil/domain/listing/terms';
import { cutText } from '@mercado-textil/domain/text';
import { useQuery } from '@tanstack/react-query';
import { useDebounced } from '../../hooks/useDebounced';
import { useLanguage, useTexts } from '../../i18n';
import { candidatesQuery, isSameProduct, moveIntoEdit } from '../../services/posting/alreadyListed';
import type { Draft } from '../../stores/draftSchema';
import { Button, TipBox } from '../kit';

const TYPING_PAUSE_MS = 700;

interface AlreadyListedProps {
    user: User;
    draft: Draft;
    onMoved: (listingId: string) => void;
}

/** Offers to update a listing that the member already has. Going on posts a second one, with no extra tap. */
export function AlreadyListed({ user, draft, onMoved }: AlreadyListedProps) {
    const words = useTexts().posting.alreadyListed;
    const language = useLanguage();
    const title = useDebounced(cutText(draft.form.title, TITLE_LENGTH.max), TYPING_PAUSE_MS);
    const listing = useQuery(candidatesQuery(title)).data?.find((own) => isSameProduct(draft.form, own));
    if (!listing) return null;
    return (
        <TipBox
            tone="info"
            icon="copy-outline"
            message={words.found(listing.title, formatListingPrice(listing, language))}
        >
            <Button
                compact
                variant="secondary"
                label={words.update}
                onPress={() => moveIntoEdit(user, draft, listing).then(() => onMoved(listing.id))}
            />
        </TipBox>
    );
}

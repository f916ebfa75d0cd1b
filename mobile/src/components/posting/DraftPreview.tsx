import { hidePhones } from '@mercado-textil/domain/input/hidePhones';
import { cleanLine } from '@mercado-textil/domain/text';
import { usePhotoUri } from '../../hooks/posting/usePhotoUri';
import { useTexts } from '../../i18n';
import { readForm } from '../../services/posting/draftForm';
import { acceptedPhotos } from '../../services/posting/drafts';
import type { Draft } from '../../stores/draftSchema';
import { useUser } from '../../stores/session';
import { Field } from '../kit';
import { ListingCardView } from '../listing/ListingCardView';

/** The card as buyers will see it. */
export function DraftPreview({ draft }: { draft: Draft }) {
    const { preview } = useTexts().posting.terms;
    const thumbnail = usePhotoUri(acceptedPhotos(draft)[0]);
    const verified = useUser()?.verified === 'verified';
    const { category, state, title, quantity, ...fields } = readForm(draft.form, []).fields;
    if (!category || !state) return null;
    return (
        <Field label={preview}>
            <ListingCardView
                listing={{
                    ...fields,
                    ...{ category, state, thumbnail, verified },
                    title: hidePhones(cleanLine(title)),
                    quantityLeft: quantity,
                    featured: false,
                    status: 'active',
                }}
            />
        </Field>
    );
}

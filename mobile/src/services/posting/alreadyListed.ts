import type { Listing, User } from '@mercado-textil/domain';
import { PAGE_SIZE } from '@mercado-textil/domain/api/fields';
import { namesSameProduct } from '@mercado-textil/domain/listing/sameProduct';
import { tokenize } from '@mercado-textil/domain/search/tokens';
import { queryOptions } from '@tanstack/react-query';
import { findDraft, slotOf, storeDraft } from '../../stores/drafts';
import type { Draft, DraftForm } from '../../stores/draftSchema';
import { call } from '../client';
import { LISTINGS } from '../listings';
import { sellingUnitOf, unitOf } from './draftForm';
import { editDraft } from './drafts';
import { LAST_STEP } from './steps';

/** Enough of a word to find its plural and its other gender. */
const WORD_START = 4;

/**
 * The member's active listings that may be what a title names: those with all of its words, which finds it in a large
 * catalogue, and those with its first, which finds a shorter title.
 */
export function candidatesQuery(title: string) {
    const starts = tokenize(title).flatMap(({ type, text }) => (type === 'word' ? text.slice(0, WORD_START) : []));
    const searches = [...new Set([starts.join(' '), starts[0] ?? ''])].filter(Boolean);
    return queryOptions({
        queryKey: [LISTINGS, 'candidates', ...searches],
        queryFn: async ({ signal }) => {
            const pages = await Promise.all(
                searches.map((q) =>
                    call('myListings', { query: { status: ['active'], q, limit: PAGE_SIZE.max }, signal }),
                ),
            );
            return pages.flatMap(({ items }) => items);
        },
    });
}

export const isSameProduct = (form: DraftForm, listing: Listing) =>
    listing.kind === form.kind && listing.category === form.category && namesSameProduct(form.title, listing.title);

/** What a new draft says that its listing should take. It keeps its title, its place and any field left empty. */
function updatesFrom(form: DraftForm, listed: DraftForm): Partial<DraftForm> {
    const { description, price, priceTiers, plusVat, pack, quantity, condition, sku, neededBy } = form;
    const stated = (fields: object) => Object.fromEntries(Object.entries(fields).filter(([, value]) => value));
    const hasOtherUnit = Boolean(form.unit ?? pack) && sellingUnitOf(form) !== sellingUnitOf(listed);
    return {
        // Amounts in the old unit would be false in the new one.
        ...(hasOtherUnit && { unit: unitOf(form), pack, price, priceTiers, quantity }),
        ...stated({ description, price, plusVat, quantity, condition, sku, neededBy }),
        ...stated({ priceQuestion: form.priceQuestion, stockQuestion: form.stockQuestion }),
        ...(priceTiers.length > 0 && { priceTiers }),
        attributes: { ...listed.attributes, ...stated(form.attributes) },
    };
}

/** Turns a new draft into an edit of a listing, with its photos, open at the step where it can be checked and saved. */
export async function moveIntoEdit(owner: User, draft: Draft, listing: Listing): Promise<void> {
    const edit = editDraft(owner, listing, findDraft(slotOf(owner.id, listing.id)));
    const added = draft.photos.filter((photo) => !edit.photos.some(({ id }) => id === photo.id));
    await storeDraft(edit.slot, {
        ...edit,
        step: LAST_STEP,
        form: { ...edit.form, ...updatesFrom(draft.form, edit.form) },
        photos: [...edit.photos, ...added],
    });
    await storeDraft(draft.slot, null);
}

import { isDeepStrictEqual } from 'node:util';
import {
    type Language,
    type ListingStatus,
    type Received,
    type api,
    checkRelatedFields,
    foldText,
    formatNumber,
    formatPrice,
    isEditable,
    ownerMayMove,
    soldBy,
} from '@mercado-textil/domain';
import Big from 'big.js';
import { z } from 'zod';
import { Failure } from '../../failure';
import { validOrFail } from '../../validation';
import { type MemberPhones, asWritten } from '../accounts/ownPhones';
import type { ListingRow } from './listings.tables';
import { originalTexts, withPublicTexts } from './publicTexts';

// What a post or an edit makes of a listing's row. Single writes, imports and bulk changes all come through here, with
// `photos` already turned into keys. Nothing in this file touches the database.

export type NewListing = Received<typeof api.createListing, 'body'>;
export type Changes = Received<typeof api.updateListing, 'body'>;

export function newRow(poster: MemberPhones, input: NewListing) {
    const { quantity, ...shown } = withPublicTexts(poster, input);
    return {
        ...shown,
        foldedTitle: foldText(shown.title),
        written: originalTexts(input, shown),
        quantityInitial: quantity,
        quantityLeft: quantity,
    };
}
export type NewRow = ReturnType<typeof newRow>;

const relatedFields = z.custom<Parameters<typeof checkRelatedFields>[0]>().superRefine(checkRelatedFields);

/** `quantity` is the stock left, so the initial quantity moves with it and recorded sales stay accounted for. */
function stockAfter(current: ListingRow, changes: Changes) {
    const { quantity = current.quantityLeft, kind = current.kind, unit = current.unit, expectedQuantity } = changes;
    if (expectedQuantity !== undefined && expectedQuantity !== current.quantityLeft) {
        throw new Failure('stale_stock', {
            field: 'quantity',
            values: { quantity: formatNumber(current.quantityLeft ?? 0) },
        });
    }
    const sold = Big(current.quantityInitial ?? 0).minus(current.quantityLeft ?? 0);
    const { pack = current.pack } = changes;
    if (sold.gt(0) && (quantity === null || kind !== current.kind || unit !== current.unit || pack !== current.pack)) {
        throw new Failure('fixed_by_sales');
    }
    return { quantityLeft: quantity, quantityInitial: quantity === null ? null : sold.plus(quantity).toNumber() };
}

function refuseStalePrice(current: ListingRow, { price, expectedPrice }: Changes, language: Language): void {
    if (expectedPrice === undefined || current.price === expectedPrice || current.price === price) return;
    throw new Failure('stale_price', {
        field: 'price',
        values: { price: formatPrice(current.price, soldBy(current), language) },
    });
}

function statusAfter(current: ListingStatus, wanted: ListingStatus | undefined): ListingStatus {
    if (wanted && wanted !== current && !ownerMayMove(current, wanted)) throw new Failure('status_move_refused');
    return wanted ?? current;
}

/** Featuring, confirming, restocking and reordering photos change nothing that anyone is waiting for. */
export function isNews(before: ListingRow, after: ListingRow): boolean {
    const announcedFields = ({
        featured,
        quantityInitial,
        quantityLeft,
        photos,
        updatedAt,
        confirmedAt,
        ...rest
    }: ListingRow) => ({ ...rest, hasPhotos: photos.length > 0 });
    if (after.status === 'sold') return before.status !== 'sold';
    return after.status === 'active' && !isDeepStrictEqual(announcedFields(before), announcedFields(after));
}

const withoutUndefined = <Fields extends object>(fields: Fields) =>
    Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)) as Fields;

/** The row as the changes would leave it, but for its timestamps. */
export function editedRow(poster: MemberPhones, current: ListingRow, given: Changes, language: Language): ListingRow {
    const changes = withoutUndefined(given);
    const { status: wanted, expectedQuantity, expectedPrice, ...edits } = withPublicTexts(poster, changes);
    // What the edit leaves without meaning goes with it. Volume prices that no longer fit are refused instead.
    if (edits.category === 'services') edits.condition ??= 'na';
    if (edits.unit && edits.unit !== 'piece') edits.pack ??= null;
    if (edits.kind === 'offer') edits.neededBy ??= null;
    const { quantity, ...columns } = edits;

    if (current.status === 'removed' && !wanted) throw new Failure('listing_not_found');
    refuseStalePrice(current, changes, language);
    let status = statusAfter(current.status, wanted);
    const edited = { ...current, ...columns, ...stockAfter(current, changes) };

    if (Object.keys(edits).length > 0) {
        if (!isEditable(current.status)) throw new Failure('listing_closed');
        const soldOut = quantity === 0 && edited.kind === 'offer' && current.status !== 'draft';
        validOrFail(relatedFields, { ...edited, quantity: soldOut ? null : edited.quantityLeft }, language);
        if (soldOut && status !== 'removed') status = 'sold';
    }
    return {
        ...edited,
        status,
        foldedTitle: foldText(edited.title),
        written: originalTexts({ ...asWritten(current), ...changes }, edited),
        ...(status === 'removed' && { photos: [], statusBeforeHiding: null, hiddenReason: null }),
    };
}

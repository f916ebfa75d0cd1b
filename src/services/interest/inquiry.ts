import {
    INPUT_PROBLEMS,
    type Language,
    type QuoteInput,
    type SellingUnit,
    findColor,
    foldText,
    offerPriceFor,
    quantityProblem,
    soldBy,
    splitColors,
} from '@mercado-textil/domain';
import type { Transaction } from '../../context';
import { Failure } from '../../failure';
import type { ListingRow } from '../listings/listings.tables';
import type { StoredQuote } from './interest.tables';

/** The listing's own name for a color, which the buyer may give in either language. */
function offeredColor(listing: ListingRow, color: string): string {
    const keyOf = (name: string) => foldText(findColor(name)?.name.es ?? name);
    const offered = splitColors(String(listing.attributes.color ?? '')).find((name) => keyOf(name) === keyOf(color));
    if (!offered) throw new Failure('color_not_offered', { field: 'color' });
    return offered;
}

/** Checks the color and quantity that a buyer chose against the listing. */
export function readOrder(
    listing: ListingRow,
    { color, quantity }: { color?: string; quantity?: number },
    language: Language,
) {
    if (listing.kind !== 'offer' && (color || quantity !== undefined)) throw new Failure('order_needs_offer');
    if (quantity !== undefined) {
        const problem = quantityProblem(quantity, listing.unit);
        if (problem) throw new Failure('invalid_input', { fields: { quantity: INPUT_PROBLEMS[problem][language] } });
    }
    return { color: color ? offeredColor(listing, color) : undefined, quantity };
}

export interface CheckedQuote {
    terms: StoredQuote;
    unit: SellingUnit;
    offer?: ListingRow;
}

/** Completes a supplier's quote. One made with an offer takes that offer's price for the quantity wanted. */
export async function readQuote(
    { db }: Transaction,
    request: ListingRow,
    supplierId: string,
    { price, plusVat, days, note, offerId }: QuoteInput,
): Promise<CheckedQuote> {
    if (request.kind !== 'request') throw new Failure('quote_needs_request', { field: 'quote' });
    const given = { days, note: note || undefined, offerId };
    if (!offerId) return { terms: { ...given, price: price ?? null, plusVat }, unit: soldBy(request) };

    const offer = await db
        .selectFrom('listings')
        .selectAll()
        .where((eb) => eb.and({ id: offerId, ownerId: supplierId, kind: 'offer', status: 'active' }))
        .executeTakeFirstOrThrow(() => new Failure('quoted_offer_unavailable', { field: 'quote.offerId' }));
    const terms = { ...given, price: price ?? offerPriceFor(offer, request), plusVat: plusVat ?? offer.plusVat };
    return { terms, unit: soldBy(offer), offer };
}

import { z } from 'zod';
import { CATEGORIES, CONDITIONS, PACKS, UNITS } from '../listing';
import { optionalParam, pageOf, pageQuery, queryFlag, textField } from './fields';
import { contracts } from './route';
import { searchResult } from './search.api';
import { SEARCH_TEXT_MAX } from './searchLimits';

const reach = z.object({
    /** How many members were notified of the listing, for a listing of theirs or a saved search. */
    told: z.number(),
    /** Notices are still being sent, so the number may rise. */
    pending: z.boolean(),
});
export type Reach = z.output<typeof reach>;

/** In the unit, pack and VAT terms of the listing that it was asked for. */
const priceRange = z.object({ low: z.number(), high: z.number(), listings: z.number(), sellers: z.number() });
export type PriceRange = z.output<typeof priceRange>;

/** Null with fewer than five like listings from three other sellers. */
const priceRangeReply = z.object({ range: priceRange.nullable() });

export const matchingRoutes = contracts({
    similarListings: {
        summary: 'Active listings like this one. It may be a favorite that is gone',
        query: pageQuery.pick({ limit: true }),
        response: pageOf(searchResult),
    },
    listingMatches: {
        summary: 'Listings of the other kind that fit this one, same state first. Only its owner gets `reach`',
        query: pageQuery.pick({ limit: true }),
        response: pageOf(searchResult).extend({ reach: reach.optional() }),
    },
    listingPriceRange: {
        summary: 'What other sellers ask for goods like this listing’s',
        response: priceRangeReply,
    },
    priceRange: {
        summary: 'The same for a listing that is being written',
        query: z.object({
            category: z.enum(CATEGORIES),
            subcategory: textField({ min: 1, max: SEARCH_TEXT_MAX }),
            title: textField({ min: 1, max: SEARCH_TEXT_MAX }),
            unit: z.enum(UNITS),
            pack: optionalParam(z.enum(PACKS)),
            condition: z.enum(CONDITIONS),
            plusVat: optionalParam(queryFlag),
        }),
        response: priceRangeReply,
    },
});

import type { api } from '@mercado-textil/domain';
import { findPriceRange } from '../services/matching/priceRange';
import { listMatches, listSimilar, listingPriceRange } from '../services/matching/related.service';
import type { SearchController } from './controller';

export const similar: SearchController<typeof api.similarListings> = ({ context, viewer, params, query }, view) =>
    listSimilar(context, view, viewer, params.id, query.limit);

export const matches: SearchController<typeof api.listingMatches> = ({ context, viewer, params, query }, view) =>
    listMatches(context, view, viewer, params.id, query.limit);

export const rangeOfListing: SearchController<typeof api.listingPriceRange> = ({ context, viewer, params }, view) =>
    listingPriceRange(context, view, viewer, params.id);

export const rangeOfDraft: SearchController<typeof api.priceRange> = async ({ query }, view) => ({
    range: findPriceRange(view, { ...query, kind: 'offer', description: '' }, view.memberId),
});

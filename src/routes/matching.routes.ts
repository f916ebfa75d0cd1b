import { api } from '@mercado-textil/domain';
import * as matching from '../controllers/matching.controller';
import { searchEndpoint } from './endpoint';

export const matchingEndpoints = [
    searchEndpoint(api.similarListings, matching.similar),
    searchEndpoint(api.listingMatches, matching.matches),
    searchEndpoint(api.listingPriceRange, matching.rangeOfListing),
    searchEndpoint(api.priceRange, matching.rangeOfDraft),
];

import { api } from '@mercado-textil/domain';
import * as listings from '../controllers/listings.controller';
import { endpoint } from './endpoint';

export const listingEndpoints = [
    endpoint(api.getListing, listings.show),
    endpoint(api.createListing, listings.create, { perMinute: 120 }),
    endpoint(api.updateListing, listings.update),
    endpoint(api.deleteListing, listings.remove),
    endpoint(api.myListings, listings.listOwn),
    endpoint(api.myListingCounts, listings.countOwn),
    endpoint(api.getPoster, listings.showPoster),
];

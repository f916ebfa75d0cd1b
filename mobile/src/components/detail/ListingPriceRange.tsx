import type { ListingCard } from '@mercado-textil/domain';
import { useQuery } from '@tanstack/react-query';
import { listingRangeQuery } from '../../services/priceRanges';
import { PriceRangeNote } from '../listing/PriceRangeNote';

/** Optional: with too few like listings, or on a failure, it shows nothing. */
export function ListingPriceRange({ listing }: { listing: ListingCard }) {
    const range = useQuery(listingRangeQuery(listing.id)).data?.range;
    return range ? <PriceRangeNote range={range} pricing={listing} /> : null;
}

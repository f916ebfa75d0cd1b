import { useQuery } from '@tanstack/react-query';
import { useTexts } from '../../i18n';
import { call } from '../../services/client';
import { LISTINGS } from '../../services/listings';
import { ListingCard } from '../interest/ListingCard';
import { ListingCardSkeleton } from '../listing/ListingCardView';
import { Section } from './Section';

const SHOWN = 4;

/** Optional: with none, or on a failure, it shows nothing. */
export function SimilarListings({ listingId: id }: { listingId: string }) {
    const { listing } = useTexts();
    const { data, isLoading } = useQuery({
        queryKey: [LISTINGS, 'similar', id],
        queryFn: ({ signal }) => call('similarListings', { params: { id }, query: { limit: SHOWN }, signal }),
    });
    if (isLoading) return <ListingCardSkeleton count={1} />;
    if (!data?.items.length) return null;
    return (
        <Section title={listing.similar}>
            {data.items.map((card) => (
                <ListingCard key={card.id} listing={card} />
            ))}
        </Section>
    );
}

import type { Listing } from '@mercado-textil/domain';
import { useTexts } from '../../i18n';
import { Text, TipBox } from '..';
import { ListingDetails } from './ListingDetails';
import { InterestFigures } from './OwnerParts';
import { PosterCard } from './PosterCard';
import { Section } from './Section';
import { SimilarListings } from './SimilarListings';

/** What follows the summary. On a sold listing, the similar ones come first. */
export function ListingBody({ listing, isOwn }: { listing: Listing; isOwn: boolean }) {
    const words = useTexts().listing;
    const { status } = listing;
    const similar = !isOwn && <SimilarListings listingId={listing.id} />;
    return (
        <>
            {isOwn && <InterestFigures listing={listing} />}
            {status === 'sold' && similar}
            <PosterCard poster={listing.poster} />
            {listing.description ? (
                <Section title={words.description}>
                    <Text color="secondary" selectable>
                        {listing.description}
                    </Text>
                </Section>
            ) : null}
            <ListingDetails listing={listing} />
            {status === 'active' && !isOwn && (
                <>
                    <TipBox icon="shield-outline" message={words.safety} />
                    {similar}
                </>
            )}
        </>
    );
}

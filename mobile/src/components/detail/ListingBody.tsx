import type { Listing } from '@mercado-textil/domain';
import type { Contact } from '../../hooks/detail/useContact';
import { useTexts } from '../../i18n';
import { Text, TipBox } from '../kit';
import { ListingDetails } from './ListingDetails';
import { InterestFigures } from './OwnerParts';
import { PosterCard } from './PosterCard';
import { QuickQuestions } from './QuickQuestions';
import { Section } from './Section';
import { SimilarListings } from './SimilarListings';
import { VolumePrices } from './VolumePrices';

/** What follows the summary. On a sold listing, the similar ones come first. */
export function ListingBody({ listing, isOwn, contact }: { listing: Listing; isOwn: boolean; contact: Contact }) {
    const words = useTexts().listing;
    const { status } = listing;
    const canContact = status === 'active' && !isOwn;
    const similar = !isOwn && <SimilarListings listingId={listing.id} />;
    return (
        <>
            {isOwn && <InterestFigures listing={listing} />}
            {status === 'sold' && similar}
            {status !== 'sold' && <VolumePrices listing={listing} />}
            {listing.description ? (
                <Section title={words.description}>
                    <Text color="secondary" selectable>
                        {listing.description}
                    </Text>
                </Section>
            ) : null}
            <PosterCard poster={listing.poster} />
            {canContact && <QuickQuestions kind={listing.kind} contact={contact} />}
            <ListingDetails listing={listing} />
            {canContact && (
                <>
                    <TipBox icon="shield-outline" message={words.safety} />
                    {similar}
                </>
            )}
        </>
    );
}

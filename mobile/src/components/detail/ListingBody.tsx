import type { Listing } from '@mercado-textil/domain';
import { Fragment } from 'react';
import type { Contact } from '../../hooks/detail/useContact';
import { useTexts } from '../../i18n';
import { OrderFields } from '../contact/OrderFields';
import { Text, TipBox } from '../kit';
import { ListingDetails } from './ListingDetails';
import { ListingPriceRange } from './ListingPriceRange';
import { InterestFigures } from './OwnerParts';
import { PosterCard } from './PosterCard';
import { QuickQuestions } from './QuickQuestions';
import { Section } from './Section';
import { SimilarListings } from './SimilarListings';
import { VolumePrices } from './VolumePrices';

/** The order of the sections on a phone, and in each column of a wide window. */
const ORDER = {
    single: [
        'figures',
        'instead',
        'volume',
        'range',
        'description',
        'details',
        'order',
        'questions',
        'poster',
        'safety',
        'similar',
    ],
    besidePhotos: ['figures', 'volume', 'range', 'order', 'questions', 'poster', 'safety'],
    underPhotos: ['instead', 'description', 'details', 'similar'],
} as const;

export type ListingColumn = keyof typeof ORDER;

interface ListingBodyProps {
    listing: Listing;
    isOwn: boolean;
    contact: Contact;
    column: ListingColumn;
}

/** What follows the summary. On a sold listing, the similar ones come first. */
export function ListingBody({ listing, isOwn, contact, column }: ListingBodyProps) {
    const words = useTexts().listing;
    const { status } = listing;
    const canContact = status === 'active' && !isOwn;
    const similar = !isOwn && <SimilarListings listingId={listing.id} />;
    const sections = {
        figures: isOwn && <InterestFigures listing={listing} />,
        instead: status === 'sold' && similar,
        volume: status !== 'sold' && <VolumePrices listing={listing} />,
        range: status === 'active' && <ListingPriceRange listing={listing} />,
        order: canContact && <OrderFields listing={listing} order={contact.order} />,
        description: listing.description !== '' && (
            <Section title={words.description}>
                <Text color="secondary" selectable>
                    {listing.description}
                </Text>
            </Section>
        ),
        poster: <PosterCard poster={listing.poster} />,
        questions: canContact && <QuickQuestions listing={listing} contact={contact} />,
        details: <ListingDetails listing={listing} />,
        safety: canContact && <TipBox icon="shield-outline" message={words.safety} />,
        similar: canContact && similar,
    };
    return ORDER[column].map((name) => <Fragment key={name}>{sections[name]}</Fragment>);
}

import { PUBLIC_STATUSES } from '@mercado-textil/domain/listing/status';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ContactBar } from '../components/detail/ContactBar';
import { GoneListing } from '../components/detail/GoneListing';
import { ListingBody, type ListingColumn } from '../components/detail/ListingBody';
import { ListingSummary } from '../components/detail/ListingSummary';
import { OwnerButton } from '../components/detail/OwnerParts';
import { PhotoCarousel } from '../components/detail/PhotoCarousel';
import { ShareButton } from '../components/detail/ShareButton';
import { TwoColumns } from '../components/detail/TwoColumns';
import { Heart } from '../components/interest/Heart';
import { QueryView, Screen, TipBox } from '../components/kit';
import { StaleWarning } from '../components/kit/StaleWarning';
import { TrustMenu } from '../components/trust/TrustMenu';
import { size, space } from '../constants/theme';
import { useContact } from '../hooks/detail/useContact';
import { useOpenedListing } from '../hooks/detail/useOpenedListing';
import { useFirstFrameDrawn } from '../hooks/useFirstFrameDrawn';
import { useLayout } from '../hooks/useLayout';
import { useTexts } from '../i18n';
import type { ScreenProps } from '../services/navigation/types';
import { useUser } from '../stores/session';

export default function ListingScreen({ route: { params } }: ScreenProps<'Listing'>) {
    const { listing: words, matching } = useTexts();
    const user = useUser();
    const { wide } = useLayout();
    // The first frame has only what the tapped card knew, so that it shows at once.
    const whole = useFirstFrameDrawn();
    const { query, gone } = useOpenedListing(params.id, whole);
    const [photoIndex, setPhotoIndex] = useState(0);
    const listing = whole ? query.data : undefined;
    const card = listing ?? params.card;
    const contact = useContact(params.id, card);
    if (gone) return <GoneListing id={params.id} />;

    const isOwn = card !== undefined && card.ownerId === user?.id;
    const status = listing?.status;
    const photos = listing?.photos ?? [];

    const actions = whole && card && (
        <>
            {PUBLIC_STATUSES.some((open) => open === card.status) && (
                <ShareButton listing={card} photo={photos[photoIndex]} />
            )}
            <Heart listing={card} />
            {listing ? (
                <TrustMenu posterId={card.ownerId} posterName={listing.poster.businessName} listingId={card.id} />
            ) : (
                !isOwn && <View style={styles.menuPlace} />
            )}
        </>
    );
    const mainAction =
        whole &&
        (isOwn ? (
            <OwnerButton listing={card} />
        ) : (
            card?.status === 'active' && <ContactBar listing={card} contact={contact} canCall={!!listing?.canCall} />
        ));

    const carousel = card && <PhotoCarousel card={card} photos={photos} index={photoIndex} onIndex={setPhotoIndex} />;
    const summary = (
        <>
            <StaleWarning query={query} />
            {status && status !== 'active' && status !== 'removed' && (
                <TipBox
                    tone="info"
                    icon="information-circle-outline"
                    message={
                        status === 'sold' && card?.kind === 'request' ? matching.filledNotice : words.notices[status]
                    }
                />
            )}
            {card && <ListingSummary card={card} confirmedAt={listing?.confirmedAt} />}
        </>
    );
    const body = (column: ListingColumn) =>
        listing && <ListingBody listing={listing} isOwn={isOwn} contact={contact} column={column} />;
    const loaded = (column: ListingColumn) => whole && <QueryView query={query}>{() => body(column)}</QueryView>;

    if (wide) {
        return (
            <Screen wide actions={actions}>
                <TwoColumns
                    side={
                        <>
                            {summary}
                            {mainAction}
                            {loaded('besidePhotos')}
                        </>
                    }
                    main={
                        <>
                            {carousel}
                            {body('underPhotos')}
                        </>
                    }
                />
            </Screen>
        );
    }
    return (
        <Screen padded={false} actions={actions} footer={mainAction}>
            {carousel}
            <View style={styles.content}>
                {summary}
                {loaded('single')}
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    // So that the heart does not move under a thumb when the menu arrives.
    menuPlace: { width: size.touch },
    content: { flexGrow: 1, gap: space.lg, padding: space.md },
});

import { PUBLIC_STATUSES } from '@mercado-textil/domain/listing/status';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ContactBar } from '../components/detail/ContactBar';
import { GoneListing } from '../components/detail/GoneListing';
import { ListingBody } from '../components/detail/ListingBody';
import { ListingSummary } from '../components/detail/ListingSummary';
import { OwnerButton } from '../components/detail/OwnerParts';
import { PhotoCarousel } from '../components/detail/PhotoCarousel';
import { ShareButton } from '../components/detail/ShareButton';
import { Heart } from '../components/interest/Heart';
import { QueryView, Screen, TipBox } from '../components/kit';
import { StaleWarning } from '../components/kit/StaleWarning';
import { TrustMenu } from '../components/trust/TrustMenu';
import { size, space } from '../constants/theme';
import { useContact } from '../hooks/detail/useContact';
import { useOpenedListing } from '../hooks/detail/useOpenedListing';
import { useFirstFrameDrawn } from '../hooks/useFirstFrameDrawn';
import { useTexts } from '../i18n';
import type { ScreenProps } from '../services/navigation/types';
import { useUser } from '../stores/session';

export default function ListingScreen({ route: { params } }: ScreenProps<'Listing'>) {
    const { notices } = useTexts().listing;
    const user = useUser();
    // The first frame has only what the tapped card knew, so that it shows at once.
    const whole = useFirstFrameDrawn();
    const { query, gone } = useOpenedListing(params.id, whole);
    const contact = useContact(params.id);
    const [photoIndex, setPhotoIndex] = useState(0);
    const listing = whole ? query.data : undefined;
    const card = listing ?? params.card;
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
    const footer =
        whole &&
        (isOwn ? (
            <OwnerButton listing={card} />
        ) : (
            card?.status === 'active' && <ContactBar contact={contact} canCall={!!listing?.canCall} />
        ));

    return (
        <Screen padded={false} actions={actions} footer={footer}>
            {card && <PhotoCarousel card={card} photos={photos} index={photoIndex} onIndex={setPhotoIndex} />}
            <View style={styles.content}>
                <StaleWarning query={query} />
                {status && status !== 'active' && status !== 'removed' && (
                    <TipBox tone="info" icon="information-circle-outline" message={notices[status]} />
                )}
                {card && <ListingSummary card={card} confirmedAt={listing?.confirmedAt} />}
                {whole && (
                    <QueryView query={query}>
                        {(loaded) => <ListingBody listing={loaded} isOwn={isOwn} contact={contact} />}
                    </QueryView>
                )}
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    // So that the heart does not move under a thumb when the menu arrives.
    menuPlace: { width: size.touch },
    content: { flexGrow: 1, gap: space.lg, padding: space.md },
});

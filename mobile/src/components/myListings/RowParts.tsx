import type { Listing } from '@mercado-textil/domain';
import { formatNeededBy } from '@mercado-textil/domain/listing/tradeTerms';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, space } from '../../constants/theme';
import { useLanguage, useTexts } from '../../i18n';
import { IconButton, Pill, Text, TipBox } from '../kit';
import { ListingThumbnail } from '../listing/ListingThumbnail';
import { StatusPill } from '../listing/StatusPill';
import type { OwnRowProps } from './rowActions';
import { StillAvailable, isStale } from './StillAvailable';

// What a listing's row shows both on a phone and in the table.

export function RowPhoto({ listing: { thumbnail, category, status } }: { listing: Listing }) {
    const faded = status !== 'active';
    return <ListingThumbnail small thumbnail={thumbnail} category={category} faded={faded} style={styles.photo} />;
}

export function RowTitle({ listing }: { listing: Listing }) {
    return (
        <Text variant="label" color={listing.status === 'active' ? 'text' : 'muted'} numberOfLines={2}>
            {listing.title}
        </Text>
    );
}

/** Its status, kind, code and deadline, after `children`. */
export function RowTags({ listing, children }: { listing: Listing; children?: ReactNode }) {
    const { common, listing: words } = useTexts();
    const language = useLanguage();
    const { status, featured, kind, sku, neededBy } = listing;
    return (
        <View style={styles.tags}>
            {children}
            {status !== 'active' && <StatusPill listing={listing} />}
            {status === 'active' && featured && <Pill label={common.featured} tone="featured" />}
            {kind === 'request' && status !== 'sold' && <Pill label={words.wanted} tone="brand" />}
            {sku ? <Pill label={sku} /> : null}
            {status === 'active' && neededBy && (
                <Text variant="captionStrong" color="warning">
                    {formatNeededBy(neededBy, language)}
                </Text>
            )}
        </View>
    );
}

export function RowMenuButton({ listing, onOpenSheet }: OwnRowProps) {
    const label = `${useTexts().common.moreOptions}: ${listing.title}`;
    return (
        <IconButton
            icon="ellipsis-vertical"
            color="secondary"
            label={label}
            onPress={() => onOpenSheet('menu', listing)}
        />
    );
}

export function RowShareButton({ listing, onOpenSheet }: OwnRowProps) {
    const label = useTexts().leads.share.row(listing.title);
    if (listing.status !== 'active') return null;
    return (
        <IconButton
            icon="share-social-outline"
            color="secondary"
            label={label}
            onPress={() => onOpenSheet('share', listing)}
        />
    );
}

/** Why it is hidden, or the question whether it is still available. */
export function RowNotice({ listing, actions }: OwnRowProps) {
    const { hidden } = useTexts().myListings;
    if (!listing.hiddenReason && !isStale(listing)) return null;
    return (
        <View style={styles.notice}>
            {listing.hiddenReason ? (
                <TipBox tone="danger" icon="eye-off-outline" message={hidden[listing.hiddenReason]} />
            ) : (
                <StillAvailable listing={listing} actions={actions} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    photo: { width: size.touch - space.sm, height: size.touch - space.sm, borderRadius: radius.sm },
    tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, rowGap: space.xxs },
    notice: { paddingHorizontal: space.sm, paddingBottom: space.sm },
});

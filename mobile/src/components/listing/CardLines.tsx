import type { ListingCard, SearchResult } from '@mercado-textil/domain';
import { PRICE_TO_AGREE, formatMoney, formatNumber } from '@mercado-textil/domain/amounts';
import { priceSuffix } from '@mercado-textil/domain/listing/pricing';
import { CONDITION_NAMES } from '@mercado-textil/domain/listing/terms';
import { TERM_LABELS } from '@mercado-textil/domain/listing/tradeTerms';
import { formatPlace, stateName } from '@mercado-textil/domain/states';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useStockText } from '../../hooks/useStockText';
import { useLargeText } from '../../hooks/useTextScale';
import { useLanguage, useTexts } from '../../i18n';
import { formatAge } from '../../i18n/dates';
import { Icon } from '../kit/Icon';
import { Pill, VerifiedBadge } from '../kit/Pill';
import { Text } from '../kit/Text';
import { StatusPill } from './StatusPill';

// The lines that a card has in every shape.

/** What a card draws, which a draft also has before it is published. A search adds the seller and the distance. */
export type CardFacts = Omit<ListingCard, 'id' | 'ownerId' | 'subcategory' | 'createdAt'> &
    Partial<Pick<SearchResult, 'createdAt' | 'businessName' | 'distanceKm'>>;

interface LineProps {
    listing: CardFacts;
    /** For a tile, which is half as wide as a row. */
    narrow?: boolean;
}

export function CardFlag({ listing }: LineProps) {
    const { common, listing: words } = useTexts();
    if (listing.status !== 'active') return <StatusPill listing={listing} />;
    const featured = listing.featured ? <Pill label={common.featured} tone="featured" /> : null;
    if (listing.kind === 'offer') return featured;
    return (
        <View style={styles.flags}>
            <Pill label={words.wanted} />
            {featured}
        </View>
    );
}

export function CardPrice({ listing, narrow }: LineProps) {
    const language = useLanguage();
    const { price, status } = listing;
    const suffix = price !== null && (
        <Text
            variant={narrow ? 'caption' : 'small'}
            color="muted"
        >{`${narrow ? '' : ' '}${priceSuffix(listing, language)}`}</Text>
    );
    // In a tile, a suffix that does not fit beside the price goes under it whole.
    return (
        <View style={styles.price}>
            {listing.kind === 'request' && price !== null && (
                <Text variant="caption" color="muted">
                    {TERM_LABELS.budget[language]}
                </Text>
            )}
            <Text variant="heading" color={status === 'active' ? 'brand' : 'muted'} style={styles.words}>
                {price === null ? PRICE_TO_AGREE[language] : formatMoney(price)}
                {!narrow && suffix}
            </Text>
            {narrow && suffix}
        </View>
    );
}

export function CardStock({ listing, narrow }: LineProps) {
    const language = useLanguage();
    const stock = useStockText(listing);
    const { category, condition, status } = listing;
    // Fabric and trims are new unless they say otherwise.
    const isObvious = condition === 'na' || (condition === 'new' && category !== 'machinery');
    const details = [!isObvious && CONDITION_NAMES[condition][language], stock].filter(Boolean);
    if (details.length === 0) return null;
    return (
        <Text variant={narrow ? 'caption' : 'small'} color={status === 'active' ? 'secondary' : 'muted'}>
            {details.join(' · ')}
        </Text>
    );
}

export function CardPlace({ listing, narrow }: LineProps) {
    const { distance } = useTexts().browse;
    const { state, distanceKm, businessName, verified } = listing;
    const away = distanceKm === 0 ? distance.here : distanceKm && distance.away(formatNumber(distanceKm));
    return (
        <View style={styles.line}>
            {!narrow && <Icon name="location-outline" size="xs" color="muted" />}
            <Text variant="caption" color="muted" style={styles.words}>
                {away ? (
                    <Text variant="captionStrong" color="secondary">
                        {`${away} · `}
                    </Text>
                ) : null}
                {away ? stateName(state) : formatPlace(listing)}
            </Text>
            {verified && !businessName && <VerifiedBadge />}
        </View>
    );
}

export function CardSeller({ listing: { businessName, verified, createdAt }, narrow }: LineProps) {
    const language = useLanguage();
    const largeText = useLargeText();
    const oneLine = !narrow && !largeText;
    if (!businessName) return null;
    return (
        <View style={oneLine && styles.line}>
            <View style={[styles.line, styles.words]}>
                <Text
                    variant="caption"
                    color="secondary"
                    numberOfLines={largeText ? undefined : 1}
                    style={styles.words}
                >
                    {businessName}
                </Text>
                {verified && <VerifiedBadge />}
            </View>
            {createdAt ? (
                <Text variant="caption" color="muted" style={oneLine && styles.age}>
                    {formatAge(createdAt, language)}
                </Text>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
    flags: { gap: space.xs },
    words: { flexShrink: 1 },
    price: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.xs },
    age: { flexShrink: 0, marginLeft: 'auto' },
});

import type { ListingCard } from '@mercado-textil/domain';
import { PRICE_TO_AGREE, formatMoney, formatQuantity } from '@mercado-textil/domain/amounts';
import { priceSuffix, soldBy } from '@mercado-textil/domain/listing/pricing';
import { CONDITION_NAMES } from '@mercado-textil/domain/listing/terms';
import { stateName } from '@mercado-textil/domain/states';
import { type ReactNode, memo } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { size, space } from '../../constants/theme';
import { useLargeText, useTextScale } from '../../hooks/useTextScale';
import { useLanguage, useTexts } from '../../i18n';
import { Card } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { Pill, VerifiedBadge } from '../kit/Pill';
import { Pressable } from '../kit/Pressable';
import { Divider } from '../kit/Row';
import { Skeleton, SkeletonGroup } from '../kit/Skeleton';
import { Text } from '../kit/Text';
import { CardTerms } from './CardTerms';
import { STATUS_TONES } from './categoryLook';
import { ListingThumbnail } from './ListingThumbnail';

// On a narrower screen the photo gives way and the title gets more lines. Large text goes under the photo.
const ROOMY_WIDTH = 340;

/** What the card draws, which a draft also has before it is published. */
export type CardFacts = Omit<ListingCard, 'id' | 'ownerId' | 'subcategory' | 'createdAt'>;

interface ListingCardViewProps<Facts> {
    listing: Facts;
    /** Left out for a preview. */
    onPress?: (listing: Facts) => void;
    /** A 48 dp button at the top right, beside the card's own button rather than inside it. */
    corner?: ReactNode;
    /** More pills, as "contacted". */
    tags?: ReactNode;
    /** Under a rule, with no padding of its own. */
    footer?: ReactNode;
}

function CardView<Facts extends CardFacts>({ listing, onPress, corner, tags, footer }: ListingCardViewProps<Facts>) {
    const { common } = useTexts();
    const language = useLanguage();
    const cramped = useWindowDimensions().width / useTextScale() < ROOMY_WIDTH;
    const stacked = useLargeText();
    const bodyStyle = [styles.body, stacked && styles.stackedBody];
    const { title, price, quantityLeft, condition, status } = listing;
    const active = status === 'active';
    const describeQuantity = listing.kind === 'offer' ? common.stockLeft : common.quantityWanted;
    const details = [
        condition !== 'na' && CONDITION_NAMES[condition][language],
        quantityLeft && status !== 'sold' && describeQuantity(formatQuantity(quantityLeft, soldBy(listing), language)),
    ].filter(Boolean);

    const content = (
        <>
            <View>
                <ListingThumbnail
                    thumbnail={listing.thumbnail}
                    category={listing.category}
                    faded={!active}
                    style={[styles.photo, cramped && styles.narrowPhoto, stacked && styles.stackedPhoto]}
                />
                <View style={styles.flag}>
                    {active ? (
                        listing.featured && <Pill label={common.featured} tone="featured" />
                    ) : (
                        <Pill label={common.statuses[status]} tone={STATUS_TONES[status]} />
                    )}
                </View>
            </View>
            <View style={[styles.facts, !stacked && styles.beside]}>
                <Text
                    variant="bodyStrong"
                    color={active ? 'text' : 'muted'}
                    numberOfLines={cramped ? 4 : 2}
                    style={!!corner && !stacked && styles.besideCorner}
                >
                    {title}
                </Text>
                <Text variant="heading" color={active ? 'brand' : 'muted'}>
                    {price === null ? PRICE_TO_AGREE[language] : formatMoney(price)}
                    {price !== null && (
                        <Text variant="small" color="muted">{` ${priceSuffix(listing, language)}`}</Text>
                    )}
                </Text>
                {details.length > 0 && (
                    <Text variant="small" color={active ? 'secondary' : 'muted'}>
                        {details.join(' · ')}
                    </Text>
                )}
                {active && <CardTerms listing={listing} />}
                <View style={styles.place}>
                    <Icon name="location-outline" size="xs" color="muted" />
                    <Text variant="caption" color="muted" style={styles.placeName}>
                        {`${listing.municipality}, ${stateName(listing.state)}`}
                    </Text>
                    {listing.verified && <VerifiedBadge />}
                </View>
                {tags}
            </View>
        </>
    );

    return (
        <Card flush testID="listing-card">
            {onPress ? (
                <Pressable onPress={() => onPress(listing)} style={bodyStyle}>
                    {content}
                </Pressable>
            ) : (
                <View style={bodyStyle}>{content}</View>
            )}
            {corner ? <View style={styles.corner}>{corner}</View> : null}
            {footer ? <Divider /> : null}
            {footer}
        </Card>
    );
}

export const ListingCardView = memo(CardView) as typeof CardView;

export function ListingCardSkeleton({ count = 4 }: { count?: number }) {
    return (
        <SkeletonGroup>
            {Array.from({ length: count }, (_, index) => (
                <Card key={index} flush style={styles.body}>
                    <Skeleton width={size.thumbnail} height={size.thumbnail} round="lg" />
                    <View style={[styles.facts, styles.beside, styles.bones]}>
                        <Skeleton width="85%" />
                        <Skeleton width="45%" height={space.lg} />
                        <Skeleton width="65%" height={space.smd} />
                    </View>
                </Card>
            ))}
        </SkeletonGroup>
    );
}

const styles = StyleSheet.create({
    body: { flexDirection: 'row', gap: space.smd, padding: space.sm, paddingRight: space.smd },
    stackedBody: { flexDirection: 'column' },
    photo: { width: size.thumbnail, minHeight: size.thumbnail, flexGrow: 1 },
    narrowPhoto: { width: size.thumbnail - space.md },
    stackedPhoto: { width: 'auto', marginRight: size.touch },
    flag: { position: 'absolute', top: space.xs, left: space.xs, right: 0 },
    beside: { flex: 1 },
    facts: { justifyContent: 'center', gap: space.xxs },
    besideCorner: { marginRight: space.xl },
    place: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
    placeName: { flex: 1 },
    corner: { position: 'absolute', top: 0, right: 0 },
    bones: { gap: space.smd },
});

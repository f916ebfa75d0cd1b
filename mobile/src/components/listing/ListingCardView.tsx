import { type ReactNode, memo } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { size, space } from '../../constants/theme';
import { useLargeText, useTextScale } from '../../hooks/useTextScale';
import { Card } from '../kit/Card';
import { Pressable } from '../kit/Pressable';
import { Divider } from '../kit/Row';
import { Skeleton, SkeletonGroup } from '../kit/Skeleton';
import { Text } from '../kit/Text';
import { type CardFacts, CardFlag, CardPlace, CardPrice, CardSeller, CardStock } from './CardLines';
import { CardTerms } from './CardTerms';
import { ListingThumbnail } from './ListingThumbnail';

// On a narrower screen the photo is narrower and the title gets more lines. Large text goes under the photo.
const ROOMY_WIDTH = 340;

export interface ListingCardViewProps<Facts> {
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
    const cramped = useWindowDimensions().width / useTextScale() < ROOMY_WIDTH;
    const stacked = useLargeText();
    const bodyStyle = [styles.body, stacked && styles.stackedBody];
    const active = listing.status === 'active';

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
                    <CardFlag listing={listing} />
                </View>
            </View>
            <View style={[styles.facts, !stacked && styles.beside]}>
                <Text
                    variant="bodyStrong"
                    color={active ? 'text' : 'muted'}
                    numberOfLines={cramped ? 4 : 2}
                    style={!!corner && !stacked && styles.besideCorner}
                >
                    {listing.title}
                </Text>
                <CardPrice listing={listing} />
                <CardStock listing={listing} />
                {active && <CardTerms listing={listing} />}
                <CardPlace listing={listing} />
                <CardSeller listing={listing} />
                {tags}
            </View>
        </>
    );

    return (
        <Card flush testID="listing-card" style={styles.card}>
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
                    <View style={[styles.facts, styles.beside, styles.skeletonLines]}>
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
    // Cards side by side are equally tall.
    card: { flexGrow: 1 },
    body: { flexGrow: 1, flexDirection: 'row', gap: space.smd, padding: space.sm, paddingRight: space.smd },
    stackedBody: { flexDirection: 'column' },
    photo: { width: size.thumbnail, minHeight: size.thumbnail, flexGrow: 1 },
    narrowPhoto: { width: size.thumbnail - space.md },
    stackedPhoto: { width: 'auto', marginRight: size.touch },
    flag: { position: 'absolute', top: space.xs, left: space.xs, right: 0 },
    beside: { flex: 1 },
    facts: { justifyContent: 'center', gap: space.xxs },
    besideCorner: { marginRight: space.xl },
    corner: { position: 'absolute', top: 0, right: 0 },
    skeletonLines: { gap: space.smd },
});

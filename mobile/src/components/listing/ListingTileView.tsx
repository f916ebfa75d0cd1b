import { View } from 'react-native';
import { radius, size, space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { Card } from '../kit/Card';
import { Pressable } from '../kit/Pressable';
import { Divider } from '../kit/Row';
import { Skeleton, SkeletonGroup } from '../kit/Skeleton';
import { Text } from '../kit/Text';
import { type CardFacts, CardFlag, CardPlace, CardPrice, CardSeller, CardStock } from './CardLines';
import { CardTerms } from './CardTerms';
import type { ListingCardViewProps } from './ListingCardView';
import { ListingThumbnail } from './ListingThumbnail';

const SKELETON_ROWS = 2;

interface ListingTileViewProps<Facts> extends ListingCardViewProps<Facts> {
    /** Only the photo, the title, the price and the place, for a strip. */
    brief?: boolean;
}

/** A card with its photo on top, for a grid or a strip. It grows to the height of its row. */
export function ListingTileView<Facts extends CardFacts>(props: ListingTileViewProps<Facts>) {
    const { listing, onPress, corner, tags, footer, brief } = props;
    const styles = useStyles();
    return (
        <Card flush testID={brief ? 'strip-card' : 'listing-card'} style={styles.card}>
            <Pressable onPress={() => onPress?.(listing)} style={styles.body}>
                <ListingThumbnail thumbnail={listing.thumbnail} category={listing.category} style={styles.photo} />
                <View style={styles.flag}>
                    <CardFlag listing={listing} />
                </View>
                <View style={styles.facts}>
                    <Text variant="label" numberOfLines={2}>
                        {listing.title}
                    </Text>
                    <CardPrice listing={listing} narrow />
                    {!brief && <CardStock listing={listing} narrow />}
                    {!brief && <CardTerms listing={listing} />}
                    {tags}
                    <View style={styles.source}>
                        <CardPlace listing={listing} narrow />
                        {!brief && <CardSeller listing={listing} narrow />}
                    </View>
                </View>
            </Pressable>
            {corner ? <View style={styles.corner}>{corner}</View> : null}
            {footer ? <Divider /> : null}
            {footer}
        </Card>
    );
}

export function ListingTileSkeleton({ columns }: { columns: number }) {
    const styles = useStyles();
    return (
        <SkeletonGroup>
            {Array.from({ length: SKELETON_ROWS }, (_, row) => (
                <View key={row} style={styles.skeletonRow}>
                    {Array.from({ length: columns }, (_, column) => (
                        <Card key={column} flush style={styles.skeletonCard}>
                            <View style={[styles.photo, styles.skeletonPhoto]} />
                            <View style={[styles.facts, styles.skeletonLines]}>
                                <Skeleton width="85%" />
                                <Skeleton width="45%" height={space.lg} />
                                <Skeleton width="65%" height={space.smd} />
                            </View>
                        </Card>
                    ))}
                </View>
            ))}
        </SkeletonGroup>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    card: { flexGrow: 1, borderRadius: radius.lg },
    body: { flexGrow: 1 },
    photo: { aspectRatio: 1, borderRadius: 0 },
    flag: { position: 'absolute', top: space.smd, left: space.sm, right: size.touch },
    facts: { gap: space.xxs, padding: space.sm },
    source: { paddingTop: space.xs },
    corner: { position: 'absolute', top: 0, right: 0 },
    skeletonRow: { flexDirection: 'row', gap: space.smd },
    skeletonCard: { flex: 1, borderRadius: radius.lg },
    skeletonPhoto: { backgroundColor: colors.skeleton },
    skeletonLines: { gap: space.smd, paddingVertical: space.md },
}));

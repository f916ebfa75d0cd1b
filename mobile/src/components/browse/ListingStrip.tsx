import type { ListingCard as Card } from '@mercado-textil/domain';
import { type ReactNode, memo } from 'react';
import { View } from 'react-native';
import { size, space } from '../../constants/theme';
import { useTextScale } from '../../hooks/useTextScale';
import { makeStyles } from '../../hooks/useTheme';
import { openListing } from '../interest/ListingCard';
import { Strip, Text } from '../kit';
import { ListingTileView } from '../listing/ListingTileView';

interface ListingStripProps {
    title: string;
    subtitle?: string;
    /** A button beside the title. */
    action?: ReactNode;
    listings: Card[];
}

const StripCard = memo(function StripCard({ listing }: { listing: Card }) {
    return <ListingTileView brief listing={listing} onPress={openListing} />;
});

/** A tinted band of small cards that scrolls sideways. */
export function ListingStrip({ title, subtitle, action, listings }: ListingStripProps) {
    const styles = useStyles();
    const width = size.stripCard * useTextScale();
    return (
        <View role="group" aria-label={title} style={styles.band}>
            <View style={styles.top}>
                <View style={styles.titles}>
                    <Text role="heading" variant="heading">
                        {title}
                    </Text>
                    {subtitle ? (
                        <Text variant="small" color="secondary">
                            {subtitle}
                        </Text>
                    ) : null}
                </View>
                {action}
            </View>
            {listings.length > 0 && (
                <Strip style={styles.line}>
                    {listings.map((listing) => (
                        <View key={listing.id} style={{ width }}>
                            <StripCard listing={listing} />
                        </View>
                    ))}
                </Strip>
            )}
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    band: {
        gap: space.sm,
        // It reaches past the list's padding, to the edges.
        marginHorizontal: -space.md,
        marginTop: space.xs,
        marginBottom: space.md,
        paddingVertical: space.smd,
        backgroundColor: colors.brandTint,
    },
    top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm, paddingHorizontal: space.md },
    titles: { flexGrow: 1, flexShrink: 1, flexBasis: size.stripCard, minWidth: '50%' },
    line: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.xs },
}));

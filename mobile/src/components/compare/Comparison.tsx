import type { Listing } from '@mercado-textil/domain';
import { PRICE_TO_AGREE, formatMoney } from '@mercado-textil/domain/amounts';
import { priceSuffix } from '@mercado-textil/domain/listing/pricing';
import { TERM_LABELS } from '@mercado-textil/domain/listing/tradeTerms';
import { type ReactNode, useContext } from 'react';
import { ScrollView, View } from 'react-native';
import { border, size, space } from '../../constants/theme';
import { Column } from '../../hooks/useLayout';
import { useTextScale } from '../../hooks/useTextScale';
import { makeStyles } from '../../hooks/useTheme';
import { useLanguage, useTexts } from '../../i18n';
import { openListing } from '../interest/ListingCard';
import { WhatsappButton } from '../interest/WhatsappButton';
import { Pill, Pressable, Text, VerifiedBadge } from '../kit';
import { KEYBOARD_SCROLLABLE } from '../kit/keyboardScrollable';
import { ListingThumbnail } from '../listing/ListingThumbnail';
import { StatusPill } from '../listing/StatusPill';
import { cheapestOf, comparisonRows } from './comparisonRows';

/** Three fit a 360 dp phone. Where they would be narrower, the table scrolls sideways. */
const NARROWEST_COLUMN = 120;

interface TableRowProps {
    /** Above the cells and not beside them, which leaves the whole width to the listings. */
    label?: string;
    listings: Listing[];
    cell: (listing: Listing, index: number) => ReactNode;
}

function TableRow({ label, listings, cell }: TableRowProps) {
    const styles = useStyles();
    return (
        <View>
            {label ? (
                <Text role="heading" variant="captionStrong" color="secondary" style={styles.label}>
                    {label}
                </Text>
            ) : null}
            <View style={styles.cells}>
                {listings.map((listing, index) => (
                    <View key={listing.id} style={[styles.cell, index > 0 && styles.divided]}>
                        {cell(listing, index)}
                    </View>
                ))}
            </View>
        </View>
    );
}

function Heading({ listing }: { listing: Listing }) {
    const styles = useStyles();
    const active = listing.status === 'active';
    return (
        <Pressable onPress={() => openListing(listing)} style={styles.heading}>
            <ListingThumbnail {...listing} faded={!active} style={styles.photo} />
            <Text variant="label">{listing.title}</Text>
            {!active && <StatusPill listing={listing} />}
        </Pressable>
    );
}

function Price({ listing, isLowest }: { listing: Listing; isLowest: boolean }) {
    const { favorites } = useTexts();
    const language = useLanguage();
    const { price } = listing;
    return (
        <>
            {listing.kind === 'request' && (
                <Text variant="caption" color="muted">
                    {TERM_LABELS.budget[language]}
                </Text>
            )}
            <Text variant="bodyStrong" color="brand">
                {price === null ? PRICE_TO_AGREE[language] : formatMoney(price)}
            </Text>
            {price !== null && (
                <Text variant="caption" color="muted">
                    {priceSuffix(listing, language)}
                </Text>
            )}
            {isLowest && <Pill label={favorites.compare.cheapest} tone="success" />}
        </>
    );
}

/** Two or three listings side by side. */
export function Comparison({ listings, notes }: { listings: Listing[]; notes: Record<string, string> }) {
    const styles = useStyles();
    const words = useTexts().favorites.compare;
    const language = useLanguage();
    const width = Math.max(useContext(Column).width, NARROWEST_COLUMN * useTextScale() * listings.length);
    const cheapest = cheapestOf(listings);

    return (
        <ScrollView horizontal {...KEYBOARD_SCROLLABLE} style={styles.table}>
            <View style={{ width }}>
                <TableRow listings={listings} cell={(listing) => <Heading listing={listing} />} />
                <TableRow
                    label={words.price}
                    listings={listings}
                    cell={(listing) => <Price listing={listing} isLowest={listing === cheapest} />}
                />
                {comparisonRows(listings, notes, words, language).map(({ label, values }) => (
                    <TableRow
                        key={label}
                        label={label}
                        listings={listings}
                        cell={(_, index) => (
                            <Text variant="small" color={values[index] ? 'text' : 'muted'}>
                                {values[index] || words.unstated}
                            </Text>
                        )}
                    />
                ))}
                <TableRow
                    label={words.business}
                    listings={listings}
                    cell={({ poster }) => (
                        <>
                            <Text variant="small">{poster.businessName}</Text>
                            {poster.verified && <VerifiedBadge labelled />}
                        </>
                    )}
                />
                <TableRow
                    listings={listings}
                    cell={(listing) => listing.status === 'active' && <WhatsappButton listing={listing} narrow />}
                />
            </View>
        </ScrollView>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    table: { flexGrow: 0 },
    label: { paddingHorizontal: space.sm, paddingVertical: space.xs, backgroundColor: colors.inset },
    cells: { flexDirection: 'row', backgroundColor: colors.surface },
    cell: { flex: 1, gap: space.xxs, padding: space.sm },
    divided: { borderLeftWidth: border.hairline, borderColor: colors.hairline },
    heading: { gap: space.xs },
    photo: { height: size.thumbnail },
}));

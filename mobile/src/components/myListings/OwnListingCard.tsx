import { formatQuantity } from '@mercado-textil/domain/amounts';
import { formatListingPrice, soldBy } from '@mercado-textil/domain/listing/pricing';
import { formatInterest } from '@mercado-textil/domain/sales/wording';
import { memo } from 'react';
import { View } from 'react-native';
import { border, radius, size, space } from '../../constants/theme';
import { useLargeText } from '../../hooks/useTextScale';
import { makeStyles } from '../../hooks/useTheme';
import { useLanguage, useTexts } from '../../i18n';
import { toggleSelected, useIsSelected, useMyListingsView } from '../../stores/myListingsView';
import { Card, IconButton, Pressable, Text } from '../kit';
import { CardActions } from '../kit/CardActions';
import { CheckMark } from '../kit/Checkbox';
import { type OwnRowProps, SHOWN_ACTIONS, useRowActions } from './rowActions';
import { RowMenuButton, RowNotice, RowPhoto, RowTags, RowTitle } from './RowParts';

/** A listing's compact row on a phone. While rows are being chosen, the whole of it is a checkbox. */
export const OwnListingCard = memo(function OwnListingCard(props: OwnRowProps) {
    const { listing, actions, onOpenSheet } = props;
    const styles = useStyles();
    const { common, leads } = useTexts();
    const language = useLanguage();
    const rowActions = useRowActions(props);
    const selecting = useMyListingsView(({ selection }) => selection !== null);
    const selected = useIsSelected(listing.id);
    const largeText = useLargeText();
    const { quantityLeft, status } = listing;
    const describeQuantity = listing.kind === 'offer' ? common.stockLeft : common.quantityWanted;
    const toggle = () => toggleSelected(listing.id);

    return (
        <Card flush testID="listing-card" style={[styles.card, selected && styles.selected]}>
            <Pressable
                {...(selecting && { role: 'checkbox', 'aria-checked': selected })}
                onPress={selecting ? toggle : () => actions.open(listing)}
                onLongPress={toggle}
                style={styles.body}
            >
                {!largeText && <RowPhoto listing={listing} />}
                <View style={styles.facts}>
                    <RowTitle listing={listing} />
                    <View style={styles.terms}>
                        <Text variant="label" color={status === 'active' ? 'brand' : 'muted'} style={styles.term}>
                            {formatListingPrice(listing, language)}
                        </Text>
                        {quantityLeft && status !== 'sold' ? (
                            <Text variant="caption" color="secondary" style={styles.term}>
                                {describeQuantity(formatQuantity(quantityLeft, soldBy(listing), language))}
                            </Text>
                        ) : null}
                    </View>
                    <RowTags listing={listing}>
                        <Text variant="caption" color="muted" style={styles.term}>
                            {formatInterest({ views: listing.viewCount, contacts: listing.contactCount }, language)}
                        </Text>
                    </RowTags>
                </View>
                {selecting && (
                    <View style={styles.mark}>
                        <CheckMark checked={selected} />
                    </View>
                )}
            </Pressable>
            {!selecting && <RowNotice {...props} />}
            {!selecting && (
                <View style={styles.footer}>
                    <View style={styles.actions}>
                        <CardActions compact actions={rowActions.slice(0, SHOWN_ACTIONS)} />
                    </View>
                    <View style={styles.icons}>
                        {status === 'active' && (
                            <IconButton
                                icon="share-social-outline"
                                color="secondary"
                                label={leads.share.row(listing.title)}
                                onPress={() => onOpenSheet('share', listing)}
                            />
                        )}
                        <RowMenuButton {...props} />
                    </View>
                </View>
            )}
        </Card>
    );
});

const useStyles = makeStyles(({ colors }) => ({
    card: { borderRadius: radius.lg },
    selected: { borderColor: colors.brand, backgroundColor: colors.brandTint },
    body: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.sm },
    facts: { flex: 1 },
    terms: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
    term: { flexShrink: 1 },
    footer: { flexDirection: 'row' },
    actions: { flex: 1 },
    icons: {
        flexDirection: 'row',
        alignItems: 'center',
        borderTopWidth: border.hairline,
        borderLeftWidth: border.hairline,
        borderColor: colors.hairline,
    },
    mark: { width: size.touch - space.sm, alignItems: 'center' },
}));

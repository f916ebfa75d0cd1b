import type { Listing } from '@mercado-textil/domain';
import { PRICE_TO_AGREE, formatMoney } from '@mercado-textil/domain/amounts';
import { priceSuffix } from '@mercado-textil/domain/listing/pricing';
import { isEditable } from '@mercado-textil/domain/listing/status';
import { formatInterest } from '@mercado-textil/domain/sales/wording';
import { memo } from 'react';
import { View } from 'react-native';
import { border, radius, size, space } from '../../constants/theme';
import { useStockText } from '../../hooks/useStockText';
import { useLargeText } from '../../hooks/useTextScale';
import { makeStyles } from '../../hooks/useTheme';
import { useLanguage, useTexts } from '../../i18n';
import { toggleSelected, useIsSelected, useMyListingsView } from '../../stores/myListingsView';
import { Card, Icon, Pressable, Text } from '../kit';
import { CardActions } from '../kit/CardActions';
import { CheckMark } from '../kit/Checkbox';
import { type OwnRowProps, useRowActions } from './rowActions';
import { RowMenuButton, RowNotice, RowPhoto, RowShareButton, RowTags, RowTitle } from './RowParts';

/** How much of the row's width each button beside the price takes. */
const ACTION_PERCENT = 25;

/** A listing's price and stock, in words. */
function useTerms(listing: Listing) {
    const language = useLanguage();
    const stock = useStockText(listing);
    const { price } = listing;
    return {
        amount: price === null ? PRICE_TO_AGREE[language] : formatMoney(price),
        suffix: price === null ? '' : ` ${priceSuffix(listing, language)}`,
        stock,
    };
}

function Terms({ listing }: { listing: Listing }) {
    const styles = useStyles();
    const { amount, suffix, stock } = useTerms(listing);
    const color = listing.status === 'active' ? 'brand' : 'muted';
    return (
        <View style={styles.terms}>
            <Text variant="label" color={color} style={styles.term}>
                {amount}
                <Text variant="caption" color={color}>
                    {suffix}
                </Text>
            </Text>
            {stock && (
                <Text variant="caption" color="secondary" style={styles.term}>
                    {stock}
                </Text>
            )}
        </View>
    );
}

/** The price and stock, as the button that changes them. */
function TermsButton({ listing, onOpenSheet }: OwnRowProps) {
    const styles = useStyles();
    const { terms } = useTexts().myListings.actions;
    const { amount, suffix, stock } = useTerms(listing);
    return (
        <Pressable
            aria-label={[terms, amount + suffix, stock].filter(Boolean).join('. ')}
            onPress={() => onOpenSheet('terms', listing)}
            style={[styles.termsButton, useLargeText() && styles.ownLine]}
        >
            <Icon name="create-outline" size="sm" color="brand" />
            <View style={styles.fill}>
                <Terms listing={listing} />
            </View>
        </Pressable>
    );
}

/** A listing's compact row on a phone. While rows are being chosen, the whole of it is a checkbox. */
export const OwnListingCard = memo(function OwnListingCard(props: OwnRowProps) {
    const { listing, actions } = props;
    const styles = useStyles();
    const language = useLanguage();
    const { onRow } = useRowActions(props);
    const selecting = useMyListingsView(({ selection }) => selection !== null);
    const selected = useIsSelected(listing.id);
    const largeText = useLargeText();
    const hasTermsButton = isEditable(listing.status) && !selecting;
    const toggle = () => toggleSelected(listing.id);

    return (
        <Card flush testID="listing-card" style={[styles.card, selected && styles.selected]}>
            <View style={styles.line}>
                <Pressable
                    {...(selecting && { role: 'checkbox', 'aria-checked': selected })}
                    onPress={selecting ? toggle : () => actions.open(listing)}
                    onLongPress={toggle}
                    style={[styles.line, styles.body]}
                >
                    {!largeText && <RowPhoto listing={listing} />}
                    <View style={styles.fill}>
                        <RowTitle listing={listing} />
                        {!hasTermsButton && <Terms listing={listing} />}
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
                {!selecting && <RowMenuButton {...props} />}
            </View>
            {!selecting && <RowNotice {...props} />}
            {!selecting && onRow.length > 0 && (
                <View style={styles.footer}>
                    {hasTermsButton && <TermsButton {...props} />}
                    <View
                        style={
                            hasTermsButton && !largeText
                                ? { flexBasis: `${ACTION_PERCENT * onRow.length}%` }
                                : styles.restOfLine
                        }
                    >
                        <CardActions compact actions={onRow} />
                    </View>
                    {listing.status === 'active' && (
                        <View style={styles.share}>
                            <RowShareButton {...props} />
                        </View>
                    )}
                </View>
            )}
        </Card>
    );
});

const useStyles = makeStyles(({ colors }) => {
    const ruled = { borderTopWidth: border.hairline, borderColor: colors.hairline };
    return {
        card: { borderRadius: radius.lg },
        selected: { borderColor: colors.brand, backgroundColor: colors.brandTint },
        line: { flexDirection: 'row', alignItems: 'center' },
        body: {
            flex: 1,
            gap: space.sm,
            minHeight: size.touch,
            paddingLeft: space.sm,
            paddingVertical: space.xs + space.xxs,
        },
        fill: { flex: 1 },
        terms: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
        term: { flexShrink: 1 },
        footer: { flexDirection: 'row', flexWrap: 'wrap' },
        termsButton: {
            ...ruled,
            flexGrow: 1,
            flexBasis: 0,
            flexDirection: 'row',
            alignItems: 'center',
            gap: space.sm,
            minHeight: size.touch,
            paddingHorizontal: space.sm,
            paddingVertical: space.xs,
        },
        ownLine: { flexBasis: '100%' },
        restOfLine: { flexGrow: 1, flexBasis: '50%' },
        share: { ...ruled, justifyContent: 'center', borderLeftWidth: border.hairline },
        mark: { width: size.touch, alignItems: 'center' },
    };
});

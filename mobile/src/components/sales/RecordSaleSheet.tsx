import type { Listing } from '@mercado-textil/domain';
import { formatMoney, formatQuantity, perUnit, quantityPlaces, unitName } from '@mercado-textil/domain/amounts';
import { formatListingPrice, formatTierStart, soldBy } from '@mercado-textil/domain/listing/pricing';
import { useState } from 'react';
import { View } from 'react-native';
import { radius, space } from '../../constants/theme';
import { useAttemptNotices } from '../../hooks/myListings/useAttemptNotices';
import { useLatestListing } from '../../hooks/myListings/useLatestListing';
import { useSaleForm } from '../../hooks/sales/useSaleForm';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { makeStyles } from '../../hooks/useTheme';
import { useLanguage, useTexts } from '../../i18n';
import { isSaleOf } from '../../services/sales';
import { Button, Chip, ErrorBox, Sheet, Text } from '../kit';
import { AttemptNotice } from '../myListings/AttemptNotices';
import { AmountField } from '../posting/AmountField';
import { ArrivedSale } from './ArrivedSale';

const NOT_YET = '—';

interface SaleFormProps {
    listing: Listing;
    /** Starts with all the stock as the quantity. */
    startsWithAll?: boolean;
    onClose: () => void;
}

function SaleForm({ listing: row, startsWithAll = false, onClose }: SaleFormProps) {
    const styles = useStyles();
    const { common, sales, tradeTerms } = useTexts();
    const language = useLanguage();
    const offline = useOfflineReason();
    const listing = useLatestListing(row);
    const form = useSaleForm(listing, startsWithAll, onClose);
    const [attempt] = useAttemptNotices((one) => isSaleOf(listing.id, one));
    const unit = soldBy(listing);
    const outcome = [
        [sales.remaining, form.left === undefined ? NOT_YET : formatQuantity(form.left, unit, language)],
        [sales.total, form.total === undefined ? NOT_YET : formatMoney(form.total, { exact: true })],
    ];

    if (attempt?.outcome === 'applied') return <ArrivedSale attempt={attempt} onDone={onClose} />;
    return (
        <View style={styles.form}>
            <View style={styles.line}>
                <View style={styles.listing}>
                    <Text variant="bodyStrong" numberOfLines={2}>
                        {listing.title}
                    </Text>
                    <Text variant="small" color="secondary">
                        {common.stockLeft(formatQuantity(listing.quantityLeft ?? 0, unit, language))}
                    </Text>
                </View>
                <Chip label={sales.sellAll} onPress={form.sellAll} />
            </View>
            <AmountField
                {...form.quantityField}
                label={sales.quantity}
                suffix={unitName(unit, language, 0)}
                unit={unit}
                places={quantityPlaces(unit)}
                describe={(sold) => formatQuantity(sold, unit, language)}
            />
            <AmountField
                {...form.priceField}
                label={sales.unitPrice(perUnit(unit, language))}
                unit={unit}
                prefix="$"
                describe={(price) => formatListingPrice({ ...listing, price }, language, { exact: true })}
            />
            {form.tier && (
                <Text variant="small" color="success">
                    {tradeTerms.tiers.applied(formatTierStart(form.tier, unit, language))}
                </Text>
            )}
            <View aria-live="polite" style={styles.outcome}>
                {outcome.map(([label, value]) => (
                    <View key={label} accessible style={styles.line}>
                        <Text color="secondary">{label}</Text>
                        <Text variant="bodyStrong">{value}</Text>
                    </View>
                ))}
                {form.left === 0 && <Text variant="small">{sales.sellsOut}</Text>}
            </View>
            {attempt && <AttemptNotice attempt={attempt} />}
            <ErrorBox message={form.problem} />
            <Button label={sales.confirm} onPress={form.submit} loading={form.busy} disabledReason={offline} />
        </View>
    );
}

/** Open while `listing` is set. */
export function RecordSaleSheet({
    listing,
    startsWithAll,
    onClose,
}: Omit<SaleFormProps, 'listing'> & { listing: Listing | null }) {
    const { sales } = useTexts();
    // The form stays while the sheet slides away, and starts afresh each time that it opens.
    const [shown, setShown] = useState({ listing, startsWithAll, open: Boolean(listing), opening: 0 });
    if (Boolean(listing) !== shown.open) {
        setShown(
            listing ? { listing, startsWithAll, open: true, opening: shown.opening + 1 } : { ...shown, open: false },
        );
    }
    return (
        <Sheet visible={shown.open} title={sales.record} onClose={onClose}>
            {shown.listing && (
                <SaleForm
                    key={shown.opening}
                    listing={shown.listing}
                    startsWithAll={shown.startsWithAll}
                    onClose={onClose}
                />
            )}
        </Sheet>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    form: { gap: space.md },
    line: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: space.sm,
    },
    listing: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
    outcome: { gap: space.sm, padding: space.md, borderRadius: radius.lg, backgroundColor: colors.brandTint },
}));

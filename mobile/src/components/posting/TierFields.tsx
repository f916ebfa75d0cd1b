import type { PriceTier } from '@mercado-textil/domain';
import { formatPrice, formatQuantity, quantityPlaces } from '@mercado-textil/domain/amounts';
import { MAX_PRICE_TIERS } from '@mercado-textil/domain/listing/pricing';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../constants/theme';
import type { StepProps } from '../../hooks/posting/useWizard';
import { useTextScale } from '../../hooks/useTextScale';
import { useLanguage, useTexts } from '../../i18n';
import { sellingUnitOf } from '../../services/posting/draftForm';
import { tierPath } from '../../services/posting/draftTiers';
import { Button, Field, IconButton, Text } from '../kit';
import { AmountField } from './AmountField';

/** Up to four rows of "from this many, this price". */
export function TierFields({ draft: { form }, errors, change }: Omit<StepProps, 'showField'>) {
    const words = useTexts().tradeTerms.tiers;
    const language = useLanguage();
    const half = { flexGrow: 1, flexShrink: 1, flexBasis: size.thumbnail * useTextScale() };
    const rows = form.priceTiers;
    const unit = sellingUnitOf(form);
    const hasRowError = Object.keys(errors).some((path) => path.startsWith('priceTiers.'));

    const input = (row: number, field: keyof PriceTier) => ({
        label: words[field],
        'aria-label': `${words.row(row + 1)}: ${words[field]}`,
        unit,
        value: rows[row]?.[field] ?? '',
        error: errors[tierPath(row, field)],
        onChangeText: (text: string) =>
            change({ priceTiers: rows.map((typed, index) => (index === row ? { ...typed, [field]: text } : typed)) }),
        style: half,
    });

    return (
        <Field label={words.title} error={hasRowError ? undefined : errors.priceTiers}>
            {rows.map((_, row) => (
                <View key={row} style={styles.tier}>
                    <View style={styles.heading}>
                        <Text variant="small" color="secondary">
                            {words.row(row + 1)}
                        </Text>
                        <IconButton
                            icon="trash-outline"
                            color="muted"
                            label={words.remove(row + 1)}
                            onPress={() => change({ priceTiers: rows.filter((_other, index) => index !== row) })}
                        />
                    </View>
                    <View style={styles.pair}>
                        <AmountField
                            {...input(row, 'from')}
                            places={quantityPlaces(unit)}
                            describe={(from) => formatQuantity(from, unit, language)}
                        />
                        <AmountField
                            {...input(row, 'price')}
                            prefix="$"
                            describe={(price) => formatPrice(price, unit, language)}
                        />
                    </View>
                </View>
            ))}

            {rows.length < MAX_PRICE_TIERS && (
                <Button
                    compact
                    variant="secondary"
                    icon="add"
                    label={words.add}
                    onPress={() => change({ priceTiers: [...rows, { from: '', price: '' }] })}
                />
            )}
        </Field>
    );
}

const styles = StyleSheet.create({
    tier: { paddingBottom: space.sm },
    heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});

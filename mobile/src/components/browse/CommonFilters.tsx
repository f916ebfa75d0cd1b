import { formatMoney } from '@mercado-textil/domain/amounts';
import { CONDITION_NAMES, KINDS } from '@mercado-textil/domain/listing/terms';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../constants/theme';
import type { FilterForm } from '../../hooks/browse/useFilterForm';
import { useLanguage, useTexts } from '../../i18n';
import { readOrigin, useOrigin } from '../../stores/origin';
import { Chip, ChipRow, Field, Segmented, StatesPicker, Text } from '../kit';
import { AmountField } from '../posting/AmountField';
import { CategoryStrip } from './CategoryStrip';
import { RadiusChips } from './RadiusChips';
import { SubcategoryPicker } from './SubcategoryPicker';

export function CommonFilters({ form: { values, errors, change } }: { form: FilterForm }) {
    const { common, browse } = useTexts();
    const language = useLanguage();
    const words = browse.filters;
    const origin = useOrigin();
    const place = readOrigin(values.near ?? origin)?.municipality;
    const conditions = [
        { value: 'any', label: words.any },
        { value: 'new', label: CONDITION_NAMES.new[language] },
        { value: 'used', label: CONDITION_NAMES.used[language] },
    ] as const;

    return (
        <>
            <Segmented
                label={browse.kind}
                options={KINDS.map((value) => ({ value, label: browse.kinds[value] }))}
                value={values.kind}
                onChange={(kind) => change({ kind })}
            />
            <Field label={browse.category}>
                <CategoryStrip value={values.category} onChange={(category) => change({ category })} />
            </Field>
            <View>
                <SubcategoryPicker
                    category={values.category}
                    value={values.subcategory}
                    placeholder={browse.categories.all}
                    onChange={({ category, slug }) => change({ category, subcategory: slug })}
                />
                {values.subcategory ? (
                    <ChipRow>
                        <Chip
                            icon="close"
                            label={common.remove(browse.subcategory.toLowerCase())}
                            onPress={() => change({ subcategory: undefined })}
                        />
                    </ChipRow>
                ) : null}
            </View>
            {values.category !== 'services' && (
                <Field label={words.condition}>
                    <Segmented
                        label={words.condition}
                        options={conditions}
                        value={values.condition ?? 'any'}
                        onChange={(condition) => change({ condition })}
                    />
                </Field>
            )}
            <View style={styles.prices}>
                {(['priceMin', 'priceMax'] as const).map((key) => (
                    <AmountField
                        key={key}
                        label={words[key]}
                        prefix="$"
                        value={values[key] ?? ''}
                        error={errors[key]}
                        describe={(amount) => `${formatMoney(amount)} MXN`}
                        onChangeText={(text) => change({ [key]: text })}
                        style={styles.price}
                    />
                ))}
                {values.priceMin || values.priceMax ? (
                    <Text variant="small" color="muted" style={styles.note}>
                        {words.priceNote}
                    </Text>
                ) : null}
            </View>
            <StatesPicker value={values.states ?? []} onChange={(states) => change({ states })} />
            {place ? (
                <RadiusChips
                    label={browse.distance.from(place)}
                    value={values.radiusKm}
                    onChange={(radiusKm) => change({ radiusKm })}
                />
            ) : null}
        </>
    );
}

const styles = StyleSheet.create({
    prices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.smd, rowGap: space.xs },
    price: { flexGrow: 1, flexBasis: size.thumbnail },
    note: { width: '100%' },
});

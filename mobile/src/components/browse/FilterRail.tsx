import type { Refinement, SearchFilters } from '@mercado-textil/domain';
import { formatNumber } from '@mercado-textil/domain/amounts';
import { CATEGORY_NAMES, findSubcategory } from '@mercado-textil/domain/catalog/catalog';
import { CATEGORIES, CONDITION_NAMES } from '@mercado-textil/domain/listing/terms';
import { capitalized } from '@mercado-textil/domain/text';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useContext, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { size, space } from '../../constants/theme';
import type { Results } from '../../hooks/browse/useResults';
import { Column, useLayout } from '../../hooks/useLayout';
import { useTextScale } from '../../hooks/useTextScale';
import { useLanguage, useTexts } from '../../i18n';
import { refinementChoices, subcategoryChoices } from '../../services/browse/refinements';
import { changeSearch } from '../../stores/search';
import { Button, Chip, ChipRow, Field, StatesPicker } from '../kit';
import { Checkbox } from '../kit/Checkbox';
import { CATEGORY_LOOKS } from '../listing/categoryLook';
import { ChoiceChips } from './ChoiceChips';
import { PriceRange } from './PriceRange';

const CHOICES_SHOWN = 8;
const FACETS = ['subcategory', 'brand', 'color'] as const satisfies Refinement['facet'][];

interface FacetProps extends Pick<Results, 'counts'> {
    facet: (typeof FACETS)[number];
    filters: SearchFilters;
}

/** The commonest values among the results, with their counts, or the one that is in use. */
function Facet({ facet, filters, counts }: FacetProps) {
    const { browse } = useTexts();
    const language = useLanguage();
    const { category, q, [facet]: value } = filters;
    const selected = value !== undefined;

    function choices() {
        const ofCategory = facet === 'subcategory' && category;
        if (selected) {
            const filed = ofCategory ? findSubcategory(category, String(value)) : undefined;
            const label = filed?.name[language] ?? capitalized(String(value));
            return [{ label, count: undefined, changes: { [facet]: undefined } }];
        }
        if (ofCategory && !q) return subcategoryChoices(category, counts, language);
        return refinementChoices(counts, facet, language, browse.filters);
    }

    const shown = choices().slice(0, CHOICES_SHOWN);
    if (shown.length === 0) return null;
    return (
        <Field label={browse.facets[facet]}>
            <ChipRow>
                {shown.map(({ label, count, changes }) => (
                    <Chip
                        key={label}
                        label={label}
                        count={count && formatNumber(count)}
                        selected={selected}
                        // The counts are those of the words on view, which may be fewer than were typed.
                        onPress={() => changeSearch(selected ? changes : { q, ...changes })}
                    />
                ))}
            </ChipRow>
        </Field>
    );
}

function Filters({ results }: { results: Results }) {
    const { browse } = useTexts();
    const language = useLanguage();
    const navigation = useNavigation();
    const { filters, shownFilters, isCounting } = results;
    const words = browse.filters;
    // The last counts stay while the next load, or the rail would jump under the pointer at every change.
    const [counts, setCounts] = useState(results.counts);
    if (!isCounting && counts !== results.counts) setCounts(results.counts);

    return (
        <>
            <Field label={browse.category}>
                <ChipRow>
                    {CATEGORIES.map((category) => (
                        <Chip
                            key={category}
                            label={CATEGORY_NAMES[category].short[language]}
                            icon={CATEGORY_LOOKS[category].icon}
                            selected={category === filters.category}
                            onPress={() =>
                                changeSearch({ category: category === filters.category ? undefined : category })
                            }
                        />
                    ))}
                    <Chip
                        label={browse.categories.allLabel}
                        icon="grid-outline"
                        onPress={() => navigation.navigate('Categories')}
                    />
                </ChipRow>
            </Field>
            {FACETS.map((facet) => (
                <Facet key={facet} facet={facet} filters={shownFilters} counts={counts} />
            ))}
            {filters.category !== 'services' && (
                <ChoiceChips
                    label={words.condition}
                    options={(['new', 'used'] as const).map((value) => ({
                        value,
                        label: CONDITION_NAMES[value][language],
                    }))}
                    value={filters.condition}
                    onChange={(condition) => changeSearch({ condition })}
                />
            )}
            <PriceRange value={filters} onChange={changeSearch} />
            <StatesPicker value={filters.states ?? []} onChange={(states) => changeSearch({ states })} />
            <View style={styles.others}>
                {(['verified', 'withPhotos'] as const).map((flag) => (
                    <Checkbox
                        key={flag}
                        label={words[flag]}
                        checked={filters[flag] === true}
                        onPress={() => changeSearch({ [flag]: !filters[flag] })}
                    />
                ))}
                <Button
                    compact
                    variant="ghost"
                    icon="location-outline"
                    label={browse.distance.title}
                    onPress={() => navigation.navigate('Distance')}
                />
                <Button
                    compact
                    variant="ghost"
                    icon="options-outline"
                    label={words.more}
                    onPress={() => navigation.navigate('Filters')}
                />
            </View>
        </>
    );
}

/** On a wide window, puts the usual filters beside the results, where each takes effect at once. */
export function WithFilterRail({ results, children }: { results: Results; children: ReactNode }) {
    const { title } = useTexts().browse.filters;
    const { wide } = useLayout();
    const { width } = useContext(Column);
    const railWidth = size.rail * useTextScale();
    const rest = useMemo(() => ({ width: width - railWidth, gutter: 0 }), [width, railWidth]);
    if (!wide) return children;
    return (
        <View style={styles.columns}>
            <View role="group" aria-label={title} style={{ width: railWidth }}>
                <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.rail}>
                    <Filters results={results} />
                </ScrollView>
            </View>
            <View style={styles.results}>
                <Column value={rest}>{children}</Column>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    columns: { flex: 1, flexDirection: 'row' },
    rail: { gap: space.smd, padding: space.md, paddingRight: space.xs },
    others: { alignItems: 'flex-start', marginLeft: -space.smd },
    results: { flex: 1, paddingTop: space.sm },
});

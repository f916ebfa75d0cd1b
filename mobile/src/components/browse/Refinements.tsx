import type { Refinement, SearchFilters } from '@mercado-textil/domain';
import { formatNumber } from '@mercado-textil/domain/amounts';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../constants/theme';
import type { Results } from '../../hooks/browse/useResults';
import { useLanguage, useTexts } from '../../i18n';
import { type RefinementChoice, refinementChoices, subcategoryChoices } from '../../services/browse/refinements';
import { changeSearch } from '../../stores/search';
import { Chip, ChipRow, OptionList, Sheet, Skeleton } from '../kit';
import { MyStateChip } from './MyStateChip';

type Facet = Refinement['facet'];

const FACETS: Facet[] = ['subcategory', 'brand', 'color', 'price'];

function Placeholder() {
    return (
        <View style={styles.placeholder}>
            {FACETS.map((facet) => (
                <Skeleton key={facet} width="22%" height={space.xl} round="pill" />
            ))}
        </View>
    );
}

/** One line of ways to narrow the results. A category's subcategories are on the line itself, one tap away. */
export function Refinements({ results: { shownFilters: filters, counts, isCounting } }: { results: Results }) {
    const { browse } = useTexts();
    const language = useLanguage();
    const navigation = useNavigation();
    // The sheet keeps its choices while it closes, by when the counts are another search's.
    const [menu, setMenu] = useState<{ facet: Facet; choices: RefinementChoice[] }>();
    const [open, setOpen] = useState(false);

    const { category, q } = filters;
    const browsing = category && !q && !filters.subcategory;
    const menus = FACETS.filter((facet) => !(browsing && facet === 'subcategory'))
        .map((facet) => ({ facet, choices: refinementChoices(counts, facet, language, browse.filters) }))
        .filter(({ choices }) => choices.length > 0);
    const title = menu ? browse.facets[menu.facet] : '';

    function narrow(changes: Partial<SearchFilters> | undefined) {
        setOpen(false);
        // The counts are those of the words on view, which may be fewer than were typed.
        changeSearch({ q, ...changes });
    }

    return (
        <>
            {isCounting ? (
                <Placeholder />
            ) : (
                <ChipRow scroll>
                    {browsing &&
                        subcategoryChoices(category, counts, language).map(({ label, count, changes }) => (
                            <Chip
                                key={label}
                                label={label}
                                count={count && formatNumber(count)}
                                onPress={() => narrow(changes)}
                            />
                        ))}
                    {menus.map((entry) => (
                        <Chip
                            key={entry.facet}
                            opensMenu
                            label={browse.facets[entry.facet]}
                            onPress={() => {
                                setMenu(entry);
                                setOpen(true);
                            }}
                        />
                    ))}
                    <Chip opensMenu label={browse.distance.title} onPress={() => navigation.navigate('Distance')} />
                    {!filters.states && <MyStateChip />}
                </ChipRow>
            )}
            <Sheet visible={open} title={title} onClose={() => setOpen(false)} flush>
                <OptionList
                    label={title}
                    options={(menu?.choices ?? []).map(({ label, count = 0 }) => ({
                        value: label,
                        label,
                        hint: browse.count(formatNumber(count)),
                    }))}
                    chosen={[]}
                    onPick={(picked) => narrow(menu?.choices.find(({ label }) => label === picked)?.changes)}
                />
            </Sheet>
        </>
    );
}

const styles = StyleSheet.create({
    placeholder: {
        minHeight: size.touch,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingHorizontal: space.md,
    },
});

import type { ReplyOf, SearchFilters, api } from '@mercado-textil/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useTexts } from '../../i18n';
import { changeSearch } from '../../stores/search';
import { Icon, Text } from '..';
import { CategoryChip, CategoryStrip } from './CategoryStrip';
import { FilterChips } from './FilterChips';
import { KindToggle } from './KindToggle';
import { SortButton } from './SortButton';
import { SubcategoryChips } from './SubcategoryChips';

interface HomeControlsProps {
    filters: SearchFilters;
    counts?: ReplyOf<typeof api.searchCounts>;
    correctedQuery?: string;
}

/** What sits above the listings and scrolls away with them. */
export function HomeControls({ filters, counts, correctedQuery }: HomeControlsProps) {
    const { browse } = useTexts();
    const navigation = useNavigation();
    // With nothing found, the ways to narrow further give their room to the ways out.
    const canNarrow = counts?.total !== 0;

    return (
        <View style={styles.controls}>
            <View style={[styles.inset, styles.choices]}>
                <View style={styles.line}>
                    <View style={styles.grow}>
                        <KindToggle kind={filters.kind} counts={counts} onChange={(kind) => changeSearch({ kind })} />
                    </View>
                    <SortButton sort={filters.sort} />
                </View>
                <CategoryStrip value={filters.category} onChange={(category) => changeSearch({ category })}>
                    <CategoryChip
                        label={browse.categories.all}
                        aria-label={browse.categories.allLabel}
                        icon="grid-outline"
                        ink="secondary"
                        onPress={() => navigation.navigate('Categories')}
                    />
                </CategoryStrip>
            </View>
            {canNarrow && filters.category && !filters.subcategory && <SubcategoryChips category={filters.category} />}
            <FilterChips filters={filters} canNarrow={canNarrow} />
            {correctedQuery ? (
                <View aria-live="polite" style={[styles.inset, styles.line, styles.notice]}>
                    <Icon name="sparkles-outline" size="sm" color="brand" />
                    <Text variant="small" color="brand" style={styles.grow}>
                        {browse.corrected(correctedQuery)}
                    </Text>
                </View>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    controls: { paddingTop: space.sm, paddingBottom: space.xs },
    inset: { paddingHorizontal: space.md },
    choices: { gap: space.sm, paddingBottom: space.xs },
    line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    notice: { paddingVertical: space.xs },
    grow: { flex: 1 },
});

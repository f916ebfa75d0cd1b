import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../constants/theme';
import type { Results } from '../../hooks/browse/useResults';
import { useLayout } from '../../hooks/useLayout';
import { useTextScale } from '../../hooks/useTextScale';
import { useTexts } from '../../i18n';
import { changeSearch } from '../../stores/search';
import { isNarrowed } from '../../utils/searchFilters';
import { BusinessMatches } from './BusinessMatches';
import { CategoryStrip } from './CategoryStrip';
import { FilterChips } from './FilterChips';
import { IconTile } from './IconTile';
import { KindToggle } from './KindToggle';
import { Refinements } from './Refinements';
import { SaveSearchButton } from './SaveSearchButton';
import { CorrectionNotice, DroppedFiltersNotice, FallbackNotice } from './SearchNotices';
import { SortButton } from './SortButton';

/** What sits above the listings and scrolls away with them. */
export function HomeControls({ results }: { results: Results }) {
    const { browse } = useTexts();
    const navigation = useNavigation();
    const { filters, counts, exactCounts } = results;
    const narrowed = isNarrowed(filters);
    // On a wide window the filter rail has the categories and the refinements.
    const { wide } = useLayout();
    const plainText = useTextScale() <= 1;
    // Without words the user is browsing, and any other category stays one tap away.
    const showsCategories = !wide && !filters.q;

    return (
        <View style={styles.controls}>
            {showsCategories && (
                <View style={styles.categories}>
                    <CategoryStrip value={filters.category} onChange={(category) => changeSearch({ category })}>
                        <IconTile
                            label={browse.categories.all}
                            aria-label={browse.categories.allLabel}
                            icon="grid-outline"
                            tone="neutral"
                            onPress={() => navigation.navigate('Categories')}
                        />
                    </CategoryStrip>
                </View>
            )}
            <View style={styles.tools}>
                <View style={[styles.toggle, plainText && styles.toggleInLine, wide && styles.toggleAtStart]}>
                    <KindToggle
                        kind={filters.kind}
                        counts={{ total: counts?.total, otherKind: exactCounts?.otherKind }}
                        onChange={(kind) => changeSearch({ kind })}
                    />
                </View>
                {narrowed ? (
                    <SaveSearchButton filters={filters} />
                ) : (
                    <IconTile
                        bare
                        icon="location-outline"
                        label={browse.distance.short}
                        onPress={() => navigation.navigate('Distance', { nearestFirst: true })}
                    />
                )}
                <SortButton results={results} />
            </View>
            <FilterChips results={results} hidesCategory={showsCategories} onChange={changeSearch} />
            {/* With no results there is nothing to narrow, and `NoResults` needs the room. */}
            {!wide && narrowed && results.firstPage?.items.length !== 0 && <Refinements results={results} />}
            <DroppedFiltersNotice />
            <BusinessMatches results={results} />
            <CorrectionNotice results={results} />
            <FallbackNotice results={results} />
        </View>
    );
}

const styles = StyleSheet.create({
    controls: { paddingTop: space.xs, paddingBottom: space.xs },
    categories: { paddingHorizontal: space.md, paddingTop: space.xs, paddingBottom: space.sm },
    // With large text the buttons go under the toggle.
    tools: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        columnGap: space.sm,
        paddingHorizontal: space.md,
        paddingBottom: space.sm,
    },
    toggle: { flexGrow: 1, flexShrink: 1 },
    toggleInLine: { flexBasis: 0 },
    toggleAtStart: { maxWidth: size.dialog, marginRight: 'auto' },
});

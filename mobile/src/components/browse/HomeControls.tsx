import type { Api, ReplyOf, SearchFilters } from '@mercado-textil/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useTexts } from '../../i18n';
import { changeSearch } from '../../stores/search';
import { isNarrowed } from '../../utils/searchFilters';
import { Icon, Text } from '../kit';
import { CategoryStrip } from './CategoryStrip';
import { FilterChips } from './FilterChips';
import { IconTile } from './IconTile';
import { KindToggle } from './KindToggle';
import { MyStateButton } from './MyStateButton';
import { SortButton } from './SortButton';
import { SubcategoryChips } from './SubcategoryChips';

interface HomeControlsProps {
    filters: SearchFilters;
    counts?: ReplyOf<Api['searchCounts']>;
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
                <View style={styles.tools}>
                    <View style={styles.toggle}>
                        <KindToggle kind={filters.kind} counts={counts} onChange={(kind) => changeSearch({ kind })} />
                    </View>
                    {!isNarrowed(filters) && <MyStateButton tile />}
                    <SortButton sort={filters.sort} />
                </View>
                <CategoryStrip value={filters.category} onChange={(category) => changeSearch({ category })}>
                    <IconTile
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
    // With large text the buttons go under the toggle.
    tools: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        columnGap: space.sm,
    },
    toggle: { flexGrow: 1, flexShrink: 1 },
    notice: { paddingVertical: space.xs },
    grow: { flex: 1 },
});

import { type SearchFilters, stateName } from '@mercado-textil/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useActiveFilters } from '../../hooks/useActiveFilters';
import { useTexts } from '../../i18n';
import { isNarrowed } from '../../services/browse/filters';
import { changeSearch } from '../../stores/search';
import { useUser } from '../../stores/session';
import { Chip, ChipRow } from '..';
import { SaveSearchChip } from './SaveSearchChip';

/** The filters in use, each removed by a tap, and the shortcuts that go with them. */
export function FilterChips({ filters, canNarrow }: { filters: SearchFilters; canNarrow: boolean }) {
    const { browse } = useTexts();
    const navigation = useNavigation();
    const myState = useUser()?.state;
    // The category already shows in its strip.
    const removable = useActiveFilters(filters).filter(({ removal }) => !('category' in removal));
    if (filters.sort) removable.push({ label: browse.sorts[filters.sort], removal: { sort: undefined } });
    // Several filters wrap, so that none is in force out of sight.
    const oneLine = removable.length <= 1;

    return (
        <View style={!oneLine && styles.inset}>
            <ChipRow scroll={oneLine}>
                {removable.map(({ label, removal }) => (
                    <Chip key={label} removable label={label} onPress={() => changeSearch(removal)} />
                ))}
                {canNarrow && myState && !filters.states && (
                    <Chip
                        icon="location-outline"
                        label={browse.myState(stateName(myState))}
                        onPress={() => changeSearch({ states: [myState] })}
                    />
                )}
                {isNarrowed(filters) ? (
                    <SaveSearchChip filters={filters} />
                ) : (
                    myState && (
                        <Chip
                            icon="bookmarks-outline"
                            label={browse.saved.title}
                            onPress={() => navigation.navigate('SavedSearches')}
                        />
                    )
                )}
            </ChipRow>
        </View>
    );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.md } });

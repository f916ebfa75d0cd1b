import type { SearchFilters } from '@mercado-textil/domain';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useActiveFilters } from '../../hooks/browse/useActiveFilters';
import { useTexts } from '../../i18n';
import { changeSearch } from '../../stores/search';
import { isNarrowed } from '../../utils/searchFilters';
import { Chip, ChipRow } from '../kit';
import { MyStateButton } from './MyStateButton';
import { SaveSearchChip } from './SaveSearchChip';

/** The filters in use, each removed by a tap, and the shortcuts that go with them. */
export function FilterChips({ filters, canNarrow }: { filters: SearchFilters; canNarrow: boolean }) {
    const { browse } = useTexts();
    const narrowed = isNarrowed(filters);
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
                {narrowed && canNarrow && !filters.states && <MyStateButton />}
                {narrowed && <SaveSearchChip filters={filters} />}
            </ChipRow>
        </View>
    );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.md } });

import type { SearchFilters } from '@mercado-textil/domain';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useActiveFilters } from '../../hooks/browse/useActiveFilters';
import type { Results } from '../../hooks/browse/useResults';
import { useLanguage, useTexts } from '../../i18n';
import { understoodFilter } from '../../services/browse/activeFilters';
import { Chip, ChipRow } from '../kit';

interface FilterChipsProps {
    results: Results;
    /** It already shows in the strip of categories. */
    hidesCategory?: boolean;
    onChange: (changes: Partial<SearchFilters>) => void;
}

/** The filters that were chosen or read from the words, each removed by a tap. They wrap, so none is out of sight. */
export function FilterChips({ results: { filters, firstPage }, hidesCategory, onChange }: FilterChipsProps) {
    const { browse } = useTexts();
    const language = useLanguage();
    const chosen = useActiveFilters(filters).filter(({ removal }) => !(hidesCategory && 'category' in removal));
    const chips = [
        ...(firstPage?.understoodParts ?? []).map((part) => understoodFilter(part, language, browse.filters)),
        ...chosen,
        ...(filters.sort ? [{ label: browse.sorts[filters.sort], removal: { sort: undefined } }] : []),
    ];

    return (
        <View style={styles.inset}>
            <ChipRow>
                {chips.map(({ label, removal }, index) => (
                    <Chip key={index} removable label={label} onPress={() => onChange(removal)} />
                ))}
            </ChipRow>
        </View>
    );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.md } });

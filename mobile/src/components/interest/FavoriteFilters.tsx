import type { Category } from '@mercado-textil/domain';
import { SEARCH_TEXT_MAX } from '@mercado-textil/domain/api/searchLimits';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useTexts } from '../../i18n';
import { CategoryStrip } from '../browse/CategoryStrip';
import { SearchField } from '../kit';

interface FavoriteFiltersProps {
    text: string;
    onText: (text: string) => void;
    category?: Category;
    onCategory: (category?: Category) => void;
}

export function FavoriteFilters({ text, onText, category, onCategory }: FavoriteFiltersProps) {
    const { favorites } = useTexts();
    return (
        <View style={styles.filters}>
            <SearchField label={favorites.search} value={text} onChangeText={onText} maxLength={SEARCH_TEXT_MAX} />
            <CategoryStrip value={category} onChange={onCategory} />
        </View>
    );
}

const styles = StyleSheet.create({
    filters: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.smd },
});

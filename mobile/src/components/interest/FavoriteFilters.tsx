import { type Category, SEARCH_TEXT_MAX } from '@mercado-textil/domain';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useTexts } from '../../i18n';
import { SearchField } from '..';
import { CategoryStrip } from '../browse/CategoryStrip';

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

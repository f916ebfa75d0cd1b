import { CATEGORIES, CATEGORY_NAMES, type Category, SEARCH_TEXT_MAX } from '@mercado-textil/domain';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useLanguage, useTexts } from '../../i18n';
import { CATEGORY_LOOKS, Chip, ChipRow, SearchField } from '..';

interface FavoriteFiltersProps {
    text: string;
    onText: (text: string) => void;
    category?: Category;
    onCategory: (category?: Category) => void;
}

export function FavoriteFilters({ text, onText, category, onCategory }: FavoriteFiltersProps) {
    const { favorites } = useTexts();
    const language = useLanguage();
    return (
        <View style={styles.filters}>
            <SearchField
                label={favorites.search}
                value={text}
                onChangeText={onText}
                maxLength={SEARCH_TEXT_MAX}
                style={styles.search}
            />
            <ChipRow scroll>
                {CATEGORIES.map((option) => (
                    <Chip
                        key={option}
                        label={CATEGORY_NAMES[option].short[language]}
                        icon={CATEGORY_LOOKS[option].icon}
                        selected={option === category}
                        onPress={() => onCategory(option === category ? undefined : option)}
                    />
                ))}
            </ChipRow>
        </View>
    );
}

const styles = StyleSheet.create({
    filters: { gap: space.xs, paddingTop: space.smd, paddingBottom: space.sm },
    search: { marginHorizontal: space.md },
});

import type { Subcategory } from '@mercado-textil/domain';
import { SEARCH_TEXT_MAX } from '@mercado-textil/domain/api/searchLimits';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SearchStart } from '../components/browse/SearchStart';
import { Suggestions } from '../components/browse/Suggestions';
import { Screen, SearchField } from '../components/kit';
import { space } from '../constants/theme';
import { useSuggestions } from '../hooks/browse/useSuggestions';
import { useTexts } from '../i18n';
import { goToTab } from '../services/navigation/navigationRef';
import { searchFor, searchIn, useSearch } from '../stores/search';

export default function SearchScreen() {
    const { common, browse } = useTexts();
    const [typed, setTyped] = useState(() => useSearch.getState().q ?? '');
    const suggestions = useSuggestions(typed);

    function search(text: string) {
        searchFor(text);
        goToTab('Home');
    }

    function showSubcategory(subcategory: Subcategory) {
        searchIn(subcategory, typed);
        goToTab('Home');
    }

    const field = (
        <SearchField
            autoFocus
            selectTextOnFocus
            label={common.search}
            placeholder={browse.search.placeholder}
            maxLength={SEARCH_TEXT_MAX}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={() => search(typed)}
            style={styles.field}
        />
    );
    return (
        <Screen headerContent={field}>
            {suggestions.text ? (
                <Suggestions {...suggestions} onSearch={search} onSubcategory={showSubcategory} />
            ) : (
                <SearchStart recent={suggestions.recent} onSearch={search} />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({ field: { marginVertical: space.xs } });

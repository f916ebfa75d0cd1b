import type { Category } from '@mercado-textil/domain';
import { CATEGORIES } from '@mercado-textil/domain/listing/terms';
import { searchSubcategories } from '@mercado-textil/domain/search/searchSubcategories';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { CategoryCard } from '../components/browse/CategoryCard';
import { KindToggle } from '../components/browse/KindToggle';
import { EmptyState, Screen, SearchField } from '../components/kit';
import { useTexts } from '../i18n';
import { categoriesQuery } from '../services/browse/queries';
import { goToTab } from '../services/navigation/navigationRef';
import { startSearch, useSearch } from '../stores/search';

export default function CategoriesScreen() {
    const { common, browse } = useTexts();
    const [kind, setKind] = useState(() => useSearch.getState().kind);
    const [unfolded, setUnfolded] = useState(() => useSearch.getState().category);
    const [typed, setTyped] = useState('');
    // The names are in the app, so the screen works before the counts arrive, and offline.
    const counts = useQuery(categoriesQuery(kind)).data?.items;
    const finding = typed.trim() !== '';
    const found = searchSubcategories(typed);
    const shown = finding ? [...new Set(found.map(({ category }) => category))] : CATEGORIES;

    // A fresh search, so that Home shows as many listings as the row said.
    function choose(category: Category, subcategory?: string) {
        startSearch({ kind, category, subcategory });
        goToTab('Home');
    }

    return (
        <Screen title={browse.categories.title}>
            <SearchField
                label={browse.categories.findLabel}
                placeholder={browse.categories.find}
                value={typed}
                onChangeText={setTyped}
            />
            <KindToggle kind={kind} onChange={setKind} />
            {shown.map((category) => (
                <CategoryCard
                    key={category}
                    category={category}
                    counts={counts?.find((entry) => entry.category === category)}
                    subcategories={
                        finding || category === unfolded ? found.filter((entry) => entry.category === category) : []
                    }
                    onToggle={finding ? undefined : () => setUnfolded(category === unfolded ? undefined : category)}
                    onChoose={(subcategory) => choose(category, subcategory)}
                />
            ))}
            {shown.length === 0 && (
                <EmptyState
                    icon="search-outline"
                    title={common.noMatches}
                    action={{ label: browse.categories.allLabel, variant: 'secondary', onPress: () => setTyped('') }}
                />
            )}
        </Screen>
    );
}

import type { Category, Favorite } from '@mercado-textil/domain';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useDebounced } from '../../hooks/useDebounced';
import { useOnline } from '../../hooks/useOnline';
import { useTexts } from '../../i18n';
import { favoritesQuery } from '../../services/favorites';
import { goToTab } from '../../services/navigation/navigationRef';
import { EmptyState } from '../kit';
import { PagedList } from '../listing/PagedList';
import { FavoriteCard } from './FavoriteCard';
import { FavoriteFilters } from './FavoriteFilters';
import { NoteDialog } from './NoteDialog';

export function FavoriteList() {
    const { favorites } = useTexts();
    const [text, setText] = useState('');
    const [category, setCategory] = useState<Category>();
    const [noting, setNoting] = useState<Favorite>();
    const q = useDebounced(text.trim()) || undefined;
    // Offline, the last list would pass for the answer to the new words.
    const placeholderData = useOnline() ? keepPreviousData : undefined;
    const query = useInfiniteQuery({ ...favoritesQuery({ q, category }), placeholderData });
    const filtered = Boolean(text || q || category) || query.isPlaceholderData;
    const offersFilters = filtered || Boolean(query.data?.pages[0]?.items.length);
    const renderCard = useCallback((item: Favorite) => <FavoriteCard favorite={item} onEditNote={setNoting} />, []);

    function showAll() {
        setText('');
        setCategory(undefined);
    }

    const empty = filtered ? (
        <EmptyState
            icon="search-outline"
            title={favorites.noneFound}
            action={{ label: favorites.showAll, variant: 'secondary', onPress: showAll }}
        />
    ) : (
        <EmptyState
            icon="heart-outline"
            title={favorites.emptyTitle}
            message={favorites.emptyMessage}
            action={{ label: favorites.browse, onPress: () => goToTab('Home') }}
        />
    );

    return (
        <>
            <PagedList
                query={query}
                header={
                    offersFilters ? (
                        <FavoriteFilters text={text} onText={setText} category={category} onCategory={setCategory} />
                    ) : undefined
                }
                renderItem={renderCard}
                empty={empty}
            />
            {noting && <NoteDialog favorite={noting} onClose={() => setNoting(undefined)} />}
        </>
    );
}

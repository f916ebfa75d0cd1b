import type { Category, Favorite } from '@mercado-textil/domain';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useContext, useState } from 'react';
import { View } from 'react-native';
import { border, space } from '../../constants/theme';
import type { Compared } from '../../hooks/interest/useCompared';
import { useRowColumns } from '../../hooks/browse/useCardLayout';
import { useDebounced } from '../../hooks/useDebounced';
import { Column } from '../../hooks/useLayout';
import { useOnline } from '../../hooks/useOnline';
import { makeStyles } from '../../hooks/useTheme';
import { useTexts } from '../../i18n';
import { favoritesQuery } from '../../services/favorites';
import { goToTab } from '../../services/navigation/navigationRef';
import { ReplyConsent } from '../contact/ReplyConsent';
import { EmptyState } from '../kit';
import { PagedList } from '../listing/PagedList';
import { FavoriteCard } from './FavoriteCard';
import { FavoriteFilters } from './FavoriteFilters';
import { NoteDialog } from './NoteDialog';

export function FavoriteList({ compared: { chosen, toggle } }: { compared: Compared }) {
    const styles = useStyles();
    const { favorites } = useTexts();
    const columns = useRowColumns(useContext(Column).width);
    const [text, setText] = useState('');
    const [category, setCategory] = useState<Category>();
    const [noting, setNoting] = useState<Favorite>();
    const q = useDebounced(text.trim()) || undefined;
    // Offline, the previous results would look like those of the new search.
    const placeholderData = useOnline() ? keepPreviousData : undefined;
    const query = useInfiniteQuery({ ...favoritesQuery({ q, category }), placeholderData });
    const filtered = Boolean(text || q || category) || query.isPlaceholderData;
    const offersFilters = filtered || Boolean(query.data?.pages[0]?.items.length);
    const canContact = query.data?.pages.some(({ items }) => items.some(({ status }) => status === 'active'));
    const renderCard = useCallback(
        (item: Favorite) => (
            <FavoriteCard
                favorite={item}
                isCompared={chosen.some(({ id }) => id === item.id)}
                onCompare={toggle}
                onEditNote={setNoting}
            />
        ),
        [chosen, toggle],
    );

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
                columns={columns}
                header={
                    offersFilters ? (
                        <FavoriteFilters text={text} onText={setText} category={category} onCategory={setCategory} />
                    ) : undefined
                }
                renderItem={renderCard}
                empty={empty}
            />
            {canContact && (
                <View style={styles.consent}>
                    <ReplyConsent label={favorites.consent} />
                </View>
            )}
            {noting && <NoteDialog favorite={noting} onClose={() => setNoting(undefined)} />}
        </>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    // It stays in view beside whichever row's WhatsApp button is tapped.
    consent: { paddingHorizontal: space.md, borderTopWidth: border.hairline, borderColor: colors.hairline },
}));

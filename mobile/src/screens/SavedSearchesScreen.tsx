import type { SavedSearch } from '@mercado-textil/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { Card, EmptyState, PagedList, Screen, SkeletonGroup, TipBox } from '../components';
import { SavedSearchRow } from '../components/browse/SavedSearchRow';
import { useTexts } from '../i18n';
import type { ScreenProps } from '../navigation/types';
import { savedSearchesQuery } from '../services/browse/savedSearches';

const renderSearch = (search: SavedSearch) => (
    <Card flush>
        <SavedSearchRow search={search} />
    </Card>
);

export default function SavedSearchesScreen({ navigation }: ScreenProps<'SavedSearches'>) {
    const { common, browse } = useTexts();
    const query = useInfiniteQuery(savedSearchesQuery);
    return (
        <Screen title={browse.saved.title} scroll={false}>
            <PagedList
                query={query}
                renderItem={renderSearch}
                skeleton={<SkeletonGroup />}
                footer={<TipBox icon="notifications-outline" message={browse.saved.tip} />}
                empty={
                    <EmptyState
                        icon="bookmarks-outline"
                        title={browse.saved.emptyTitle}
                        message={browse.saved.emptyMessage}
                        action={{ label: common.search, onPress: () => navigation.popTo('Search') }}
                    />
                }
            />
        </Screen>
    );
}

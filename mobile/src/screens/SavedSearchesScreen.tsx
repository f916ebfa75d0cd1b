import type { SavedSearch } from '@mercado-textil/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { SavedSearchRow } from '../components/browse/SavedSearchRow';
import { Card, EmptyState, Screen, SkeletonGroup, TipBox } from '../components/kit';
import { PagedList } from '../components/listing/PagedList';
import { useTexts } from '../i18n';
import { savedSearchesQuery } from '../services/browse/savedSearches';
import type { ScreenProps } from '../services/navigation/types';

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

import { api } from '@mercado-textil/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { PagedList, Screen } from '../../components';
import { ListingCard } from '../../components/interest/ListingCard';
import { useTexts } from '../../i18n';
import { call } from '../../services/client';
import { LISTINGS, byCursor } from '../../services/listings';

export default function HomeScreen() {
    const { common } = useTexts();
    const query = useInfiniteQuery({
        ...byCursor,
        queryKey: [LISTINGS, 'browse'],
        queryFn: ({ pageParam, signal }) => call(api.browse, { query: { cursor: pageParam }, signal }),
        meta: { persist: true },
    });
    return (
        <Screen title={common.tabs.Home} scroll={false}>
            <PagedList query={query} renderItem={(listing) => <ListingCard listing={listing} />} empty={null} />
        </Screen>
    );
}

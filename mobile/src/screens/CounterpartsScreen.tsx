import { useInfiniteQuery } from '@tanstack/react-query';
import { EmptyState, Screen, SkeletonGroup } from '../components/kit';
import { PagedList } from '../components/listing/PagedList';
import { CounterpartCard } from '../components/trust/CounterpartCard';
import { useTexts } from '../i18n';
import { call } from '../services/client';
import { byCursor } from '../services/listings';

export default function CounterpartsScreen() {
    const texts = useTexts().trust.counterparts;
    const query = useInfiniteQuery({
        ...byCursor,
        queryKey: ['counterparts'],
        queryFn: ({ pageParam, signal }) => call('counterparts', { query: { cursor: pageParam }, signal }),
    });

    return (
        <Screen title={texts.title} scroll={false}>
            <PagedList
                query={query}
                renderItem={(member) => <CounterpartCard key={member.id} member={member} />}
                skeleton={<SkeletonGroup />}
                empty={<EmptyState icon="flag-outline" title={texts.emptyTitle} message={texts.emptyMessage} />}
            />
        </Screen>
    );
}

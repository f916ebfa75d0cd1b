import { useInfiniteQuery } from '@tanstack/react-query';
import { EmptyState, Screen, SkeletonGroup } from '../components/kit';
import { PagedList } from '../components/listing/PagedList';
import { BlockedCard } from '../components/trust/BlockedCard';
import { useTexts } from '../i18n';
import { call } from '../services/client';
import { byCursor } from '../services/listings';

export default function BlockedScreen() {
    const texts = useTexts().trust.blocks;
    const query = useInfiniteQuery({
        ...byCursor,
        queryKey: ['blocks'],
        queryFn: async ({ pageParam, signal }) => {
            const page = await call('blocks', { query: { cursor: pageParam }, signal });
            return { ...page, items: page.items.map((block) => ({ ...block, id: block.blockedId })) };
        },
    });

    return (
        <Screen title={texts.title} scroll={false}>
            <PagedList
                query={query}
                renderItem={(block) => <BlockedCard block={block} />}
                skeleton={<SkeletonGroup />}
                empty={<EmptyState icon="ban-outline" title={texts.emptyTitle} message={texts.emptyMessage} />}
            />
        </Screen>
    );
}

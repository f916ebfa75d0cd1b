import type { Synonym, SynonymInput } from '@mercado-textil/domain';
import { queryOptions } from '@tanstack/react-query';
import { currentTexts } from '../i18n';
import { call } from './client';
import { LISTINGS } from './listings';
import { queryClient } from './queryClient';
import { toast } from './toast';

export const weeksQuery = queryOptions({
    queryKey: ['marketWeeks'],
    queryFn: ({ signal }) => call('marketWeeks', { signal }),
});

export const searchGapsQuery = queryOptions({
    queryKey: ['searchGaps'],
    async queryFn({ signal }) {
        const [misses, synonyms] = await Promise.all([
            call('missedSearches', { signal }),
            call('synonyms', { signal }),
        ]);
        return { misses: misses.items, synonyms: synonyms.items };
    },
});

/** Also after a failure, since only the reply may have been lost. */
function reload(): void {
    for (const queryKey of [searchGapsQuery.queryKey, [LISTINGS]]) void queryClient.invalidateQueries({ queryKey });
}

export async function addSynonym(body: SynonymInput): Promise<void> {
    await call('addSynonym', { body }).finally(reload);
    toast.success(currentTexts().insights.synonyms.added);
}

export async function removeSynonym({ id, ...synonym }: Synonym): Promise<void> {
    const { common, insights } = currentTexts();
    try {
        await call('removeSynonym', { params: { id } }).finally(reload);
    } catch (error) {
        return toast.error(error);
    }
    const undo = () => void addSynonym(synonym).catch((error: unknown) => toast.error(error));
    toast.success(insights.synonyms.removed, { label: common.undo, onPress: undo });
}

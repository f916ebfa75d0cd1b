import type { NewListing } from '@mercado-textil/domain';
import { lazyScreen } from '../lazyScreen';
import type { ScreenTable } from '../screenTable';

export type PostParams = { editId?: string; copyId?: string; prefill?: Partial<NewListing> };

export type PostingParams = {
    Post: PostParams | undefined;
    Matches: { id: string };
};

export const postingScreens: ScreenTable<PostingParams> = {
    Post: {
        screen: lazyScreen(async () => ({ default: (await import('../../screens/withVocabulary')).PostScreen })),
        path: 'publicar',
        query: ['editId', 'copyId'],
        needsAccount: true,
        preload: true,
        fromBelow: true,
    },
    Matches: {
        screen: lazyScreen(() => import('../../screens/MatchesScreen')),
        path: 'coincidencias/:id',
        needsAccount: true,
    },
};

import type { NewListing, SearchFilters } from '@mercado-textil/domain';

export type PostParams = {
    editId?: string;
    copyId?: string;
    prefill?: Partial<NewListing>;
    /** A search that found nothing, from which the listing starts. */
    search?: SearchFilters;
};

export type PostingParams = {
    Post: PostParams | undefined;
    Matches: { id: string };
};

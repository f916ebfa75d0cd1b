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
    /** `pasted` is text that is read at once. */
    PriceList: { pasted?: string } | undefined;
    Import: { id: string };
    Matches: { id: string };
};

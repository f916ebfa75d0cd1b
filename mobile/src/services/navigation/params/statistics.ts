import type { Period } from '@mercado-textil/domain';

export type StatisticsParams = {
    Statistics: undefined;
    ListingStats: { id: string; days?: Period };
    Summary: undefined;
};

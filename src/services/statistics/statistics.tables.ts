import type { AiSummary, DailyStat, StateFigures } from '@mercado-textil/domain';
import type { Generated } from 'kysely';

export interface StatisticsTables {
    /** Triggers on events and sales keep these two. Nothing else writes to them. */
    dailyStats: DailyStat & { listingId: string; ownerId: string };
    stateStats: StateFigures & { ownerId: string; day: string; shard: number };
    aiSummaries: Omit<AiSummary, 'id' | 'createdAt'> & { id: Generated<string>; createdAt: Generated<Date> };
    summaryLeases: { userId: string; expiresAt: Date };
}

import { authFailures, authRoutes } from './auth.api';
import { commonFailures, commonRoutes } from './common.api';
import { digestFailures, digestRoutes } from './digest.api';
import { idempotencyFailures, idempotencyRoutes } from './idempotency.api';
import { importFailures, importRoutes } from './imports.api';
import { insightFailures, insightRoutes } from './insights.api';
import { interestFailures, interestRoutes } from './interest.api';
import { leadFailures, leadRoutes } from './leads.api';
import { listingFailures, listingRoutes } from './listings.api';
import { matchingRoutes } from './matching.api';
import { profileRoutes } from './profile.api';
import type { Route } from './route';
import type { RouteName } from './routes';
import { saleFailures, saleRoutes } from './sales.api';
import { savedSearchFailures, savedSearchRoutes } from './savedSearches.api';
import { searchFailures, searchRoutes } from './search.api';
import { statisticsFailures, statisticsRoutes } from './statistics.api';
import { trustFailures, trustRoutes } from './trust.api';

export * from './auth.api';
export * from './common.api';
export * from './digest.api';
export * from './fields';
export * from './idempotency.api';
export * from './imports.api';
export * from './insights.api';
export * from './interest.api';
export * from './leads.api';
export * from './listingInput';
export * from './listings.api';
export * from './matching.api';
export * from './profile.api';
export * from './route';
export * from './routes';
export * from './sales.api';
export * from './savedSearches.api';
export * from './search.api';
export * from './searchLimits';
export * from './statistics.api';
export * from './trust.api';
export * from './validate';

/** Every JSON route of the server. */
export const api = {
    ...commonRoutes,
    ...authRoutes,
    ...profileRoutes,
    ...listingRoutes,
    ...importRoutes,
    ...searchRoutes,
    ...matchingRoutes,
    ...savedSearchRoutes,
    ...interestRoutes,
    ...leadRoutes,
    ...saleRoutes,
    ...idempotencyRoutes,
    ...statisticsRoutes,
    ...digestRoutes,
    ...trustRoutes,
    ...insightRoutes,
} satisfies Record<RouteName, Route>;
export type Api = typeof api;

/** Every expected failure, by the code that the error envelope carries. */
export const FAILURES = {
    ...commonFailures,
    ...authFailures,
    ...listingFailures,
    ...importFailures,
    ...searchFailures,
    ...savedSearchFailures,
    ...interestFailures,
    ...leadFailures,
    ...saleFailures,
    ...idempotencyFailures,
    ...statisticsFailures,
    ...digestFailures,
    ...trustFailures,
    ...insightFailures,
};
export type FailureCode = keyof typeof FAILURES;

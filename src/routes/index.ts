import { accountEndpoints } from './accounts.routes';
import { digestEndpoints } from './digest.routes';
import type { Endpoint } from './endpoint';
import { idempotencyEndpoints } from './idempotency.routes';
import { importEndpoints } from './imports.routes';
import { insightEndpoints } from './insights.routes';
import { interestEndpoints } from './interest.routes';
import { listingEndpoints } from './listings.routes';
import { matchingEndpoints } from './matching.routes';
import { mediaEndpoints } from './media.routes';
import { saleEndpoints } from './sales.routes';
import { searchEndpoints } from './search.routes';
import { statisticsEndpoints } from './statistics.routes';
import { systemEndpoints } from './system.routes';
import { trustEndpoints } from './trust.routes';

/** Express tries them in order, so the busiest come first. */
export const ENDPOINTS: Endpoint[] = [
    ...searchEndpoints,
    ...matchingEndpoints,
    ...listingEndpoints,
    ...interestEndpoints,
    ...accountEndpoints,
    ...mediaEndpoints,
    ...saleEndpoints,
    ...importEndpoints,
    ...idempotencyEndpoints,
    ...statisticsEndpoints,
    ...digestEndpoints,
    ...trustEndpoints,
    ...insightEndpoints,
    ...systemEndpoints,
];

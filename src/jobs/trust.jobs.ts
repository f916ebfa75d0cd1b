import { barSuspendedAccounts } from '../services/accounts/barred';
import { sweepDailyQuotas } from '../services/accounts/dailyQuota';
import { flagNamesakes } from '../services/trust/names.service';
import type { Jobs } from './tasks';

export const trustJobs: Jobs = {
    onTask: { business_verified: (context, { userId }) => flagNamesakes(context, userId) },
    atStart: barSuspendedAccounts,
    scheduled: { sweepDailyQuotas: { cron: '15 0 * * *', run: sweepDailyQuotas } },
};

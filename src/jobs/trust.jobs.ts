import { barSuspendedAccounts } from '../services/accounts/barred';
import { sweepDailyQuotas } from '../services/accounts/dailyQuota';
import type { Jobs } from './tasks';

export const trustJobs: Jobs = {
    atStart: barSuspendedAccounts,
    scheduled: { sweepDailyQuotas: { cron: '15 0 * * *', run: sweepDailyQuotas } },
};

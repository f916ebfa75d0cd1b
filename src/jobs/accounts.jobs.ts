import { removeExpiredSignIns } from '../services/accounts/sessions.service';
import { warnOfOtherSigningKey } from './signingKeyCheck';
import type { Jobs } from './tasks';

export const accountJobs: Jobs = {
    atStart: warnOfOtherSigningKey,
    scheduled: { removeExpiredSignIns: { cron: '10 * * * *', run: removeExpiredSignIns } },
};

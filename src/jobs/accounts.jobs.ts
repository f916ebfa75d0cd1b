import { removeExpiredSignIns } from '../services/accounts/sessions.service';
import type { Jobs } from './tasks';

export const accountJobs: Jobs = {
    scheduled: { removeExpiredSignIns: { cron: '10 * * * *', run: removeExpiredSignIns } },
};

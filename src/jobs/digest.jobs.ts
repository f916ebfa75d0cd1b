import { sendDigests } from '../services/digest/sending.service';
import type { Jobs } from './tasks';

export const digestJobs: Jobs = {
    // Before workshops close. The later runs reach those whom an outage made the first one miss.
    scheduled: { sendDigests: { cron: '0 17-19 * * *', run: sendDigests } },
};

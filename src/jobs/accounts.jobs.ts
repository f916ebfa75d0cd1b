import { transact } from '../context';
import { removeExpiredSignIns } from '../services/accounts/sessions.service';
import { remaskListings } from '../services/listings/remasking.service';
import { warnOfOtherSigningKey } from './signingKeyCheck';
import type { Jobs } from './tasks';

export const accountJobs: Jobs = {
    atStart: warnOfOtherSigningKey,
    onTask: { phone_added: (context, payload) => transact(context, (trx) => remaskListings(trx, payload)) },
    scheduled: { removeExpiredSignIns: { cron: '10 * * * *', run: removeExpiredSignIns } },
};

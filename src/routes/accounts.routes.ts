import { api } from '@mercado-textil/domain';
import * as accounts from '../controllers/accounts.controller';
import * as auth from '../controllers/auth.controller';
import { endpoint } from './endpoint';

/** Only bounds the work that one IP can cause. The limits on codes, accounts and passwords are the service's. */
const SIGN_IN_RATE = { perMinute: 300 };

export const accountEndpoints = [
    endpoint(api.serverInfo, accounts.describeServer),
    endpoint(api.requestSmsCode, auth.requestSmsCode, SIGN_IN_RATE),
    endpoint(api.verifySmsCode, auth.verifySmsCode, SIGN_IN_RATE),
    endpoint(api.login, auth.login, SIGN_IN_RATE),
    endpoint(api.requestPasswordReset, auth.requestPasswordReset, SIGN_IN_RATE),
    endpoint(api.resetPassword, auth.resetPassword, SIGN_IN_RATE),
    endpoint(api.refresh, auth.refresh),
    endpoint(api.logout, auth.logout),
    endpoint(api.me, accounts.show),
    endpoint(api.updateMe, accounts.update, { perMinute: 120 }),
    endpoint(api.deleteMe, accounts.remove),
    endpoint(api.municipalities, accounts.listMunicipalities),
];

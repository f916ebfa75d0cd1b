import { api } from '@mercado-textil/domain';
import * as moderation from '../controllers/moderation.controller';
import * as trust from '../controllers/trust.controller';
import { endpoint } from './endpoint';

export const trustEndpoints = [
    endpoint(api.report, trust.report, { perMinute: 60 }),
    endpoint(api.counterparts, trust.counterparts),
    endpoint(api.blocks, trust.listBlocked),
    endpoint(api.block, trust.block, { perMinute: 120 }),
    endpoint(api.unblock, trust.unblock),
    endpoint(api.myVerification, trust.showVerification),
    endpoint(api.requestVerification, trust.askForVerification, { perMinute: 20 }),
    endpoint(api.verificationDocument, trust.showDocument),
    endpoint(api.pendingVerifications, moderation.listVerifications),
    endpoint(api.reviewVerification, moderation.review),
    endpoint(api.reportCases, moderation.listReports),
    endpoint(api.dismissReports, moderation.dismiss),
    endpoint(api.flagCases, moderation.listFlags),
    endpoint(api.clearFlags, moderation.clear),
    endpoint(api.hiddenListings, moderation.listHidden),
    endpoint(api.hideListing, moderation.hide),
    endpoint(api.restoreListing, moderation.restore),
    endpoint(api.suspendedMembers, moderation.listSuspended),
    endpoint(api.suspendMember, moderation.suspend),
    endpoint(api.reinstateMember, moderation.reinstate),
    endpoint(api.liftBar, moderation.unbar),
];

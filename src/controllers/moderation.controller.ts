import type { api } from '@mercado-textil/domain';
import { liftBar } from '../services/accounts/barred';
import { clearFlags } from '../services/trust/flags.service';
import { hideListing, restoreListing } from '../services/trust/hiding.service';
import * as queue from '../services/trust/queue.service';
import { dismissReports } from '../services/trust/reports.service';
import { reinstateMember, suspendMember } from '../services/trust/suspension.service';
import { reviewVerification } from '../services/trust/verification.service';
import type { Controller } from './controller';

export const listVerifications: Controller<typeof api.pendingVerifications> = ({ context, viewer, query }) =>
    queue.listPendingVerifications(context, viewer.id, query);

export const review: Controller<typeof api.reviewVerification> = ({ context, viewer, params, body }) =>
    reviewVerification(context, viewer.id, params.id, body);

export const listReports: Controller<typeof api.reportCases> = ({ context, viewer, query }) =>
    queue.listReportCases(context, viewer.id, query);

export const dismiss: Controller<typeof api.dismissReports> = ({ context, viewer, params }) =>
    dismissReports(context, viewer.id, params.id);

export const listFlags: Controller<typeof api.flagCases> = ({ context, viewer, query }) =>
    queue.listFlagCases(context, viewer.id, query);

export const clear: Controller<typeof api.clearFlags> = ({ context, viewer, params }) =>
    clearFlags(context, viewer.id, params.id);

export const listHidden: Controller<typeof api.hiddenListings> = ({ context, viewer, query }) =>
    queue.listHiddenListings(context, viewer.id, query);

export const hide: Controller<typeof api.hideListing> = ({ context, params }) => hideListing(context, params.listingId);

export const restore: Controller<typeof api.restoreListing> = ({ context, viewer, params }) =>
    restoreListing(context, viewer.id, params.listingId);

export const listSuspended: Controller<typeof api.suspendedMembers> = ({ context, viewer, query }) =>
    queue.listSuspendedMembers(context, viewer.id, query);

export const suspend: Controller<typeof api.suspendMember> = ({ context, viewer, params }) =>
    suspendMember(context, viewer.id, params.userId);

export const reinstate: Controller<typeof api.reinstateMember> = ({ context, params }) =>
    reinstateMember(context, params.userId);

export const unbar: Controller<typeof api.liftBar> = ({ context, body }) => liftBar(context, body.identity);

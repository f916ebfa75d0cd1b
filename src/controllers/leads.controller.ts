import type { api } from '@mercado-textil/domain';
import { forbidReply, listLeads, listListingLeads, replyToLead } from '../services/interest/leads.service';
import type { Controller } from './controller';

export const ofListing: Controller<typeof api.listingLeads> = ({ context, viewer, params, query }) =>
    listListingLeads(context, viewer, params.id, query);

export const mine: Controller<typeof api.myLeads> = ({ context, viewer, query }) =>
    listLeads(context, viewer.id, query);

export const reply: Controller<typeof api.replyToLead> = async ({ context, viewer, params }) => ({
    url: await replyToLead(context, viewer, params.id, params.userId),
});

export const forbid: Controller<typeof api.forbidReply> = ({ context, viewer, params }) =>
    forbidReply(context, viewer.id, params.listingId);

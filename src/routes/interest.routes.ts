import { api } from '@mercado-textil/domain';
import * as interest from '../controllers/interest.controller';
import * as leads from '../controllers/leads.controller';
import { endpoint } from './endpoint';

export const interestEndpoints = [
    // Generous, since the guests of one mobile carrier share an address.
    endpoint(api.recordEvent, interest.record, { perMinute: 1200 }),
    endpoint(api.myMarks, interest.marks),
    endpoint(api.myContacted, interest.contacted),
    endpoint(api.listingLeads, leads.ofListing),
    endpoint(api.myLeads, leads.mine),
    endpoint(api.replyToLead, leads.reply),
    endpoint(api.forbidReply, leads.forbid),
    endpoint(api.listFavorites, interest.favorites),
    endpoint(api.saveFavorite, interest.save, { perMinute: 600 }),
    endpoint(api.removeFavorite, interest.unsave),
    endpoint(api.listNotifications, interest.notifications),
    endpoint(api.markNotificationsRead, interest.read),
];

import type { api } from '@mercado-textil/domain';
import { addressOf } from '../middleware/rateLimit.middleware';
import { listContacted, recordContact } from '../services/interest/contacts.service';
import { listFavorites } from '../services/interest/favoriteCards.service';
import { removeFavorite, saveFavorite } from '../services/interest/favorites.service';
import { listNotifications, markRead } from '../services/interest/inbox.service';
import { readMarks } from '../services/interest/marks.service';
import { recordView } from '../services/interest/views.service';
import type { Controller } from './controller';

export const record: Controller<typeof api.recordEvent> = async (call) => {
    const { context, viewer, body, language, request, idempotency } = call;
    const { type, listingId, installId } = body;
    if (type !== 'view') return { url: await recordContact(context, viewer, { ...body, type }, language, idempotency) };
    await recordView(context, viewer, { listingId, installId, ip: addressOf(request) });
    return {};
};

export const marks: Controller<typeof api.myMarks> = ({ context, viewer }) => readMarks(context, viewer.id);

export const contacted: Controller<typeof api.myContacted> = ({ context, viewer, query }) =>
    listContacted(context, viewer.id, query);

export const favorites: Controller<typeof api.listFavorites> = ({ context, viewer, query }) =>
    listFavorites(context, viewer.id, query);

export const save: Controller<typeof api.saveFavorite> = ({ context, viewer, params, body }) =>
    saveFavorite(context, viewer, params.listingId, body.note);

export const unsave: Controller<typeof api.removeFavorite> = ({ context, viewer, params }) =>
    removeFavorite(context, viewer, params.listingId);

export const notifications: Controller<typeof api.listNotifications> = ({ context, viewer, query, language }) =>
    listNotifications(context, viewer.id, query, language);

export const read: Controller<typeof api.markNotificationsRead> = ({ context, viewer, body }) =>
    markRead(context, viewer.id, body);

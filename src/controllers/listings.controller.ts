import type { api } from '@mercado-textil/domain';
import { updateListing } from '../services/listings/editing.service';
import { countOwnListings, listOwnListings } from '../services/listings/ownListings.service';
import { createListing } from '../services/listings/posting.service';
import { getListing, getPoster } from '../services/listings/reading.service';
import type { Controller } from './controller';

export const show: Controller<typeof api.getListing> = ({ context, viewer, params }) =>
    getListing(context, viewer, params.id);

export const create: Controller<typeof api.createListing> = ({ context, viewer, body, idempotency }) =>
    createListing(context, viewer.id, body, idempotency);

export const update: Controller<typeof api.updateListing> = ({
    context,
    viewer,
    params,
    body,
    language,
    idempotency,
}) => updateListing(context, viewer, params.id, body, language, idempotency);

export const remove: Controller<typeof api.deleteListing> = ({ context, viewer, params, language }) =>
    updateListing(context, viewer, params.id, { status: 'removed' }, language);

export const listOwn: Controller<typeof api.myListings> = ({ context, viewer, query }) =>
    listOwnListings(context, viewer.id, query);

export const countOwn: Controller<typeof api.myListingCounts> = ({ context, viewer }) =>
    countOwnListings(context, viewer.id);

export const showPoster: Controller<typeof api.getPoster> = ({ context, viewer, params }) =>
    getPoster(context, viewer, params.id);

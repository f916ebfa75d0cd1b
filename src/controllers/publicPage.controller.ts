import { idField } from '@mercado-textil/domain';
import type { RequestHandler } from 'express';
import type { Context } from '../context';
import { Failure } from '../failure';
import { languageOf } from '../middleware/language';
import { listingPage, missingListingPage } from '../pages/listingPage';
import { getListing } from '../services/listings/reading.service';

async function findPublicListing(context: Context, rawId: unknown) {
    const id = idField.safeParse(rawId).data;
    try {
        return id ? await getListing(context, null, id) : null;
    } catch (error) {
        if (error instanceof Failure && error.code === 'listing_not_found') return null;
        throw error;
    }
}

export const showListingPage =
    (context: Context): RequestHandler =>
    async (request, response) => {
        const listing = await findPublicListing(context, request.params.id);
        const language = languageOf(request);
        response
            .status(listing ? 200 : 404)
            .set('Cache-Control', 'no-store')
            .type('html')
            .send(listing ? listingPage(context, listing, language) : missingListingPage(language));
    };

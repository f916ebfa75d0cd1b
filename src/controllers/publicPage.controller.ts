import { type Language, idField } from '@mercado-textil/domain';
import type { RequestHandler } from 'express';
import type { Context } from '../context';
import { Failure } from '../failure';
import { languageOf } from '../middleware/language';
import { businessPage } from '../pages/businessPage';
import { listingPage } from '../pages/listingPage';
import { missingPage } from '../pages/missingPage';
import { getListing } from '../services/listings/reading.service';
import { getStorefront } from '../services/listings/storefront.service';

function nullIfMissing(error: unknown): null {
    if (error instanceof Failure && ['listing_not_found', 'not_found'].includes(error.code)) return null;
    throw error;
}

/** Answers with the page of whatever `:id` names, or with a 404 page. */
const showPage =
    (subject: 'listing' | 'business', render: (id: string, language: Language) => Promise<string>): RequestHandler =>
    async (request, response) => {
        const id = idField.safeParse(request.params.id).data;
        const language = languageOf(request);
        const page = id ? await render(id, language).catch(nullIfMissing) : null;
        response
            .status(page ? 200 : 404)
            .set('Cache-Control', 'no-store')
            .type('html')
            .send(page ?? missingPage(subject, language));
    };

export const showListingPage = (context: Context) =>
    showPage('listing', async (id, language) => listingPage(context, await getListing(context, null, id), language));

export const showBusinessPage = (context: Context) =>
    showPage('business', async (id, language) => businessPage(context, await getStorefront(context, id), language));

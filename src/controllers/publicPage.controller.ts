import { type Language, idField } from '@mercado-textil/domain';
import type { Request, RequestHandler } from 'express';
import type { Context } from '../context';
import { Failure } from '../failure';
import { languageOf } from '../middleware/language';
import { businessPage } from '../pages/businessPage';
import { robotsText, sitemapIndexXml, sitemapXml } from '../pages/crawlerFiles';
import { listingPage } from '../pages/listingPage';
import { type PageSubject, missingPage } from '../pages/missingPage';
import { sectionPage } from '../pages/sectionPage';
import { getSection } from '../services/directory/directory.service';
import { findSection } from '../services/directory/sections';
import { listSitemaps, readSitemap } from '../services/directory/sitemap.service';
import { getListing } from '../services/listings/reading.service';
import { getStorefront } from '../services/listings/storefront.service';

function nullIfMissing(error: unknown): null {
    if (error instanceof Failure && ['listing_not_found', 'not_found'].includes(error.code)) return null;
    throw error;
}

function idIn({ params }: Request): string {
    const id = idField.safeParse(params.id).data;
    if (!id) throw new Failure('not_found');
    return id;
}

/** Answers with the page of whatever the address names, or with a 404 page. */
const showPage =
    (subject: PageSubject, render: (request: Request, language: Language) => Promise<string | null>): RequestHandler =>
    async (request, response) => {
        const language = languageOf(request);
        const page = await render(request, language).catch(nullIfMissing);
        response
            .status(page ? 200 : 404)
            .set('Cache-Control', 'no-store')
            .type('html')
            .send(page ?? missingPage(subject, language));
    };

export const showListingPage = (context: Context) =>
    showPage('listing', async (request, language) =>
        listingPage(context, await getListing(context, null, idIn(request)), language),
    );

export const showBusinessPage = (context: Context) =>
    showPage('business', async (request, language) =>
        businessPage(context, await getStorefront(context, idIn(request)), language),
    );

export const showSectionPage = (context: Context) =>
    showPage('section', async ({ path }, language) => {
        const section = findSection(path);
        const contents = section && (await getSection(context, section));
        return contents && (contents.total > 0 || !section.state) ? sectionPage(context, contents, language) : null;
    });

const showCrawlerFile =
    (type: 'text' | 'xml', render: (request: Request) => string | Promise<string>): RequestHandler =>
    async (request, response) => {
        const file = await render(request);
        response.set('Cache-Control', 'public, max-age=3600').type(type).send(file);
    };

export const showRobots = (context: Context) => showCrawlerFile('text', () => robotsText(context));

export const showSitemapIndex = (context: Context) =>
    showCrawlerFile('xml', async () => sitemapIndexXml(context, await listSitemaps(context)));

export const showSitemap = (context: Context) =>
    showCrawlerFile('xml', async ({ params }) => sitemapXml(context, await readSitemap(context, `${params.name}`)));

import { MARKET_PATH, publicBusinessPath, publicListingPath, sitemapPath } from '@mercado-textil/domain';
import type { Router } from 'express';
import type { Context } from '../context';
import * as pages from '../controllers/publicPage.controller';
import { limitRate, limitReads } from '../middleware/rateLimit.middleware';

/** A sitemap costs as much as hundreds of searches. */
const SITEMAP_RATE = { perMinute: 60 };

export function mountPublicPages(router: Router, context: Context): void {
    router.get(publicListingPath(':id'), limitReads(context), pages.showListingPage(context));
    router.get(publicBusinessPath(':id'), limitReads(context), pages.showBusinessPage(context));
    router.get(`${MARKET_PATH}{/*section}`, limitReads(context), pages.showSectionPage(context));
    router.get('/robots.txt', pages.showRobots(context));
    router.get(sitemapPath(), limitReads(context), pages.showSitemapIndex(context));
    router.get(sitemapPath(':name'), limitRate(context, 'sitemap', SITEMAP_RATE), pages.showSitemap(context));
}

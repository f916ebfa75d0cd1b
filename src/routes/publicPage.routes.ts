import { publicBusinessPath, publicListingPath } from '@mercado-textil/domain';
import type { Router } from 'express';
import type { Context } from '../context';
import { showBusinessPage, showListingPage } from '../controllers/publicPage.controller';
import { limitReads } from '../middleware/rateLimit.middleware';

export function mountPublicPages(router: Router, context: Context): void {
    router.get(publicListingPath(':id'), limitReads(context), showListingPage(context));
    router.get(publicBusinessPath(':id'), limitReads(context), showBusinessPage(context));
}

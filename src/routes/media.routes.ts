import { api } from '@mercado-textil/domain';
import type { Router } from 'express';
import type { Context } from '../context';
import * as media from '../controllers/media.controller';
import { endpoint } from './endpoint';

export const mediaEndpoints = [endpoint(api.uploadPhoto, media.upload, { perMinute: 600 })];

export function mountMediaFiles(router: Router, context: Context): void {
    router.get('/media{/:signature}/:name', media.download(context));
}

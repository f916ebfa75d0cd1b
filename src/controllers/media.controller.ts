import path from 'node:path';
import type { api } from '@mercado-textil/domain';
import type { RequestHandler } from 'express';
import type { Context } from '../context';
import { Failure } from '../failure';
import { photoUrl } from '../services/media/photoFiles';
import { readPublicFile, storePhoto } from '../services/media/photos.service';
import type { Controller } from './controller';

export const upload: Controller<typeof api.uploadPhoto> = async ({ context, viewer, file }) => ({
    url: photoUrl(context, await storePhoto(context, viewer.id, file)),
});

export const download =
    (context: Context): RequestHandler<{ name: string; signature?: string }> =>
    async ({ params }, response) => {
        const bytes = await readPublicFile(context, params.name, params.signature);
        if (!bytes) throw new Failure('not_found');
        // Private, so that no shared cache keeps a deleted member's photos.
        response
            .set('Cache-Control', 'private, max-age=31536000, immutable')
            .type(path.extname(params.name))
            .send(bytes);
    };

import type { api } from '@mercado-textil/domain';
import type { RequestHandler } from 'express';
import type { Context } from '../context';
import { languageOf } from '../middleware/language';
import { stopDigestPage } from '../pages/stopDigestPage';
import { getDigest, requestDigestCode, setDigest, stopDigest } from '../services/digest/subscription.service';
import { visitorOf } from './auth.controller';
import type { Controller } from './controller';

export const show: Controller<typeof api.myDigest> = ({ context, viewer }) => getDigest(context, viewer.id);

export const set: Controller<typeof api.setDigest> = ({ context, viewer, body }) => setDigest(context, viewer.id, body);

export const sendCode: Controller<typeof api.requestDigestCode> = (call) =>
    requestDigestCode(call.context, call.viewer.id, visitorOf(call));

/** Opening the link only asks, since mail scanners and link previews open it too. */
export const askToStop: RequestHandler = (request, response) => {
    response
        .set('Cache-Control', 'no-store')
        .type('html')
        .send(stopDigestPage('asking', languageOf(request)));
};

export const stop =
    (context: Context): RequestHandler =>
    async (request, response) => {
        const token = /^[0-9a-f]+/.exec(String(request.params.token))?.[0];
        const stopped = token !== undefined && (await stopDigest(context, token));
        response
            .status(stopped ? 200 : 404)
            .type('html')
            .send(stopDigestPage(stopped ? 'stopped' : 'unknown', languageOf(request)));
    };

import type { api } from '@mercado-textil/domain';
import { blockMember, listBlocks, unblockMember } from '../services/trust/blocks.service';
import { listCounterparts } from '../services/trust/counterparts.service';
import { fileReport } from '../services/trust/reports.service';
import { findVerification, readDocument, requestVerification } from '../services/trust/verification.service';
import type { Controller } from './controller';

export const report: Controller<typeof api.report> = ({ context, viewer, body }) =>
    fileReport(context, viewer.id, body);

export const counterparts: Controller<typeof api.counterparts> = ({ context, viewer, query }) =>
    listCounterparts(context, viewer.id, query);

export const listBlocked: Controller<typeof api.blocks> = ({ context, viewer, query }) =>
    listBlocks(context, viewer.id, query);

export const block: Controller<typeof api.block> = ({ context, viewer, body }) =>
    blockMember(context, viewer.id, body.userId);

export const unblock: Controller<typeof api.unblock> = ({ context, viewer, params }) =>
    unblockMember(context, viewer.id, params.userId);

export const showVerification: Controller<typeof api.myVerification> = async ({ context, viewer }) => ({
    request: await findVerification(context, viewer.id),
});

export const askForVerification: Controller<typeof api.requestVerification> = ({ context, viewer, body, file }) =>
    requestVerification(context, viewer.id, body.rfc, file);

/** The app asks for JSON, since an image element can neither send a token on the web nor renew one. */
export const showDocument: Controller<typeof api.verificationDocument> = async (call) => {
    const document = await readDocument(call.context, call.viewer, call.params.id);
    if (call.request.accepts('jpeg', 'json') !== 'json') {
        call.response.set('Cache-Control', 'no-store').type('jpeg').send(document);
    }
    return { dataUrl: `data:image/jpeg;base64,${document.toString('base64')}` };
};

import type { FailureCode, RouteName } from '@mercado-textil/domain';
import { hashKey } from '@tanstack/react-query';
import { newId } from '../utils/newId';
import { ApiError } from './ApiError';
import type { RequestParts } from './transport';

/**
 * The writes that have the same effect when sent twice. `done` is the refusal that a repeat gets if the first one
 * arrived. The repeat then succeeds with no reply, so only a route whose reply is never read can have one.
 */
const REPEATABLE: Partial<Record<RouteName, { done?: FailureCode }>> = {
    requestSmsCode: { done: 'too_many_requests' },
    verifySmsCode: {},
    login: {},
    requestPasswordReset: { done: 'too_many_requests' },
    resetPassword: {},
    updateMe: {},
    deleteMe: { done: 'sign_in_required' },
    setDigest: {},
    requestDigestCode: {},

    deleteListing: {},
    deleteSale: { done: 'sale_not_found' },
    replyToLead: {},
    requestVerification: {},

    // A repeat leaves a twin preview, which publishes nothing and which the app does not list.
    createImport: {},
    correctImport: {},
    publishImport: {},
    deleteImport: { done: 'import_not_found' },

    recordEvent: {},
    forbidReply: {},
    saveFavorite: {},
    removeFavorite: {},
    saveSearch: {},
    deleteSavedSearch: {},
    markNotificationsRead: {},
    report: { done: 'already_reported' },
    block: {},
    unblock: {},

    reviewVerification: { done: 'already_reviewed' },
    dismissReports: { done: 'already_reviewed' },
    clearFlags: { done: 'not_found' },
    hideListing: {},
    restoreListing: {},
    suspendMember: {},
    reinstateMember: {},
    liftBar: {},
    addSynonym: {},
    removeSynonym: {},
};

/** The idempotency key of each write that got no answer, so that trying it again by hand is a repeat too. */
const unanswered = new Map<string, string>();

/** Sends a call, and once more if it is a repeatable write and the connection drops. */
export async function repeatIfLost<Reply>(
    name: RouteName,
    parts: RequestParts,
    send: (parts: RequestParts) => Promise<Reply>,
): Promise<Reply> {
    const rule = REPEATABLE[name];
    if (!rule) return send(parts);
    const write = hashKey([name, parts.params, parts.body]);

    const sendOnce = async () => {
        const isRepeat = unanswered.has(write);
        const idempotencyKey = unanswered.get(write) ?? newId();
        unanswered.delete(write);
        try {
            return await send({ ...parts, idempotencyKey });
        } catch (error) {
            if (!(error instanceof ApiError)) throw error;
            if (isRepeat && rule.done && error.code === rule.done) return undefined as Reply;
            if (error.transient) unanswered.set(write, idempotencyKey);
            throw error;
        }
    };
    // After a timeout the member has waited enough.
    return sendOnce().catch((error: unknown) => {
        if (error instanceof ApiError && error.kind === 'offline') return sendOnce();
        throw error;
    });
}

import { ROUTES, pathOf } from '@mercado-textil/domain/api/routes';
import { z } from 'zod';
import { currentTexts } from '../i18n';
import {
    type Attempt,
    attemptsRestored,
    findAttempt,
    forgetAttempt,
    storeAttempt,
    useAttempts,
} from '../stores/attempts';
import { draftsRestored, useDrafts } from '../stores/drafts';
import { currentUser } from '../stores/session';
import { ApiError } from './ApiError';
import { call } from './client';
import { refreshListings } from './listings';
import { attemptOf, reconcileDraft } from './posting/sentDrafts';

const ROUTE_OF = {
    post: ROUTES.createListing,
    edit: ROUTES.updateListing,
    sale: ROUTES.recordSale,
    bulk: ROUTES.changeListings,
};

/** The reply was lost, and the server cannot be asked yet. The attempt's notice will say how it ended. */
export class Unconfirmed extends ApiError {
    constructor({ kind, status }: ApiError) {
        super(currentTexts().myListings.attempts.unconfirmed, { kind, status });
    }
}

const row = z.object({ id: z.string() });
const written = z.union([row, z.object({ sale: row }).transform(({ sale }) => sale)]);

/**
 * The id of the listing or sale that the attempt wrote, or a bulk change's own key. Null means that it wrote nothing,
 * and now never will.
 */
async function askServer({ kind, listingId, key }: Attempt): Promise<string | null> {
    const path = pathOf(ROUTE_OF[kind], { id: listingId ?? '' });
    const { applied, result } = await call('settleWrite', { body: { path, key } });
    if (!applied) return null;
    return kind === 'bulk' ? key : written.parse(result).id;
}

const ownAttempts = () => useAttempts.getState().attempts.filter(({ ownerId }) => ownerId === currentUser()?.id);

/** A draft can be marked as sent with no attempt on record: one of format 1, or one sent from another tab. */
export async function recordSentDrafts(): Promise<void> {
    await Promise.all([attemptsRestored, draftsRestored]);
    const unrecorded = useDrafts.getState().drafts.filter((draft) => draft.sent && !findAttempt(draft.idempotencyKey));
    await Promise.all(
        unrecorded.map((draft) =>
            storeAttempt({ ...attemptOf(draft, draft.sent?.listingId ?? null), outcome: 'unknown' }),
        ),
    );
}

/** Learns what became of the member's unconfirmed writes. It fails while the server is out of reach. */
export async function settleAttempts(concerns: (attempt: Attempt) => boolean = () => true): Promise<void> {
    await attemptsRestored;
    for (const attempt of ownAttempts().filter((one) => one.outcome === 'unknown' && concerns(one))) {
        const resultId = await askServer(attempt);
        const title = (await reconcileDraft(attempt, resultId)) ?? attempt.title;
        // Another caller may have settled it meanwhile.
        if (findAttempt(attempt.key)?.outcome !== 'unknown') continue;
        await storeAttempt(
            resultId ? { ...attempt, title, outcome: 'applied', resultId } : { ...attempt, outcome: 'lost' },
        );
        if (resultId) void refreshListings();
    }
}

/** The same for one draft's write. */
export async function settleSentDraft(key: string): Promise<void> {
    await recordSentDrafts();
    await settleAttempts((attempt) => attempt.key === key);
}

/** Whether trying a write makes the notice of an earlier one pointless. */
const supersedes = (next: Attempt, earlier: Attempt) =>
    earlier.kind === next.kind &&
    earlier.listingId === next.listingId &&
    (earlier.outcome === 'lost' || (earlier.outcome === 'applied' && earlier.kind === 'edit'));

/** Whether two writes may change the same listing. */
const overlap = (one: Attempt, other: Attempt) =>
    one.kind !== 'post' &&
    other.kind !== 'post' &&
    (one.kind === 'bulk' || other.kind === 'bulk' || one.listingId === other.listingId);

/**
 * Makes a write whose reply may be lost, and returns the id of what it wrote. Any failure but `Unconfirmed` means that
 * nothing was written. The attempt is on the device before it is sent, so it is settled after a restart too.
 */
export async function attemptWrite(
    about: Omit<Attempt, 'outcome'>,
    send: (idempotencyKey: string) => Promise<string>,
): Promise<string> {
    const attempt: Attempt = { ...about, outcome: 'sending' };
    // An earlier write to this listing must not arrive after this one.
    await settleAttempts((earlier) => overlap(earlier, attempt));
    for (const earlier of ownAttempts()) if (supersedes(attempt, earlier)) void forgetAttempt(earlier.key);
    await storeAttempt(attempt);

    try {
        return await send(attempt.key);
    } catch (error) {
        if (!(error instanceof ApiError && error.transient)) throw error;
        // After a timeout the member has waited enough, so the question is asked in the background.
        const resultId = error.kind === 'timeout' ? undefined : await askServer(attempt).catch(() => undefined);
        if (resultId === null) throw error;
        if (resultId === undefined) {
            await storeAttempt({ ...attempt, outcome: 'unknown' });
            throw new Unconfirmed(error);
        }
        void refreshListings();
        return resultId;
    } finally {
        if (findAttempt(attempt.key)?.outcome === 'sending') void forgetAttempt(attempt.key);
    }
}

/** For a form that shows the attempt's notice, and so needs no error beside it. */
export function unlessUnconfirmed(error: unknown): undefined {
    if (!(error instanceof Unconfirmed)) throw error;
}

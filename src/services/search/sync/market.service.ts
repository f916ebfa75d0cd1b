import { setTimeout as pause } from 'node:timers/promises';
import type { Context } from '../../../context';
import { type Viewer, identify, sessionIdOf } from '../../accounts/viewer.service';
import { acrossBlocksFrom } from '../../listings/visibility';
import { perDatabase } from '../../sharedReads';
import { statement } from '../../statement';
import { refreshAnchors } from '../anchors';
import { followMarket } from './follower';
import type { Replica } from './replica';

/** An idle process catches up this often, so that its next search has little to wait for. */
const IDLE_CHECK_MS = 2000;

/** The market as one guest or member sees it, with every change committed before it was asked for. */
export interface MarketView {
    replica: Replica;
    memberId: string | null;
    blockedSellers: string[];
}

const followers = perDatabase((): { follower?: ReturnType<typeof followMarket> } => ({}));
const followerOf = (context: Context) => (followers(context.db).follower ??= followMarket(context));

const readBlocks = statement<{ member: string }, { blockedId: string }>((value) =>
    acrossBlocksFrom(value('member', 'uuid')),
);
const blockedSellersOf = async ({ db }: Context, member: string) =>
    (await readBlocks(db, { member })).map(({ blockedId }) => blockedId);

/** A guest is null. Not for use inside a transaction. */
export async function viewMarket(context: Context, memberId: string | null): Promise<MarketView> {
    const replica = await followerOf(context).current();
    return { replica, memberId, blockedSellers: memberId ? await blockedSellersOf(context, memberId) : [] };
}

/** The same for a request. The log also tells of sessions and blocks, so a member costs no more reads than a guest. */
export async function viewMarketWith(context: Context, accessToken?: string): Promise<[MarketView, Viewer | null]> {
    if (accessToken === undefined) return [await viewMarket(context, null), null];
    const sessionId = sessionIdOf(context, accessToken);
    const replica = await followerOf(context).current();
    let searcher = replica.searchers.get(sessionId);
    if (!searcher) {
        const revision = replica.membersRevision;
        const viewer = await identify(context, accessToken);
        searcher = { viewer, blockedSellers: await blockedSellersOf(context, viewer.id) };
        if (revision === replica.membersRevision) replica.searchers.set(sessionId, searcher);
    }
    const { viewer, blockedSellers } = searcher;
    return [{ replica, memberId: viewer.id, blockedSellers }, viewer];
}

/** Loads the index. Until it is stopped, it keeps the index fresh and reads cards ahead. */
export async function startSearch(context: Context) {
    const { current, finish } = followerOf(context);
    await current();
    await refreshAnchors(context);
    const stopping = new AbortController();
    const { signal } = stopping;

    async function keepFresh(): Promise<void> {
        for (let isPreloading = false; !signal.aborted;) {
            try {
                await pause(isPreloading ? 0 : IDLE_CHECK_MS, undefined, { signal, ref: false });
                isPreloading = await (await current()).cards.preloadSome(context);
            } catch (err) {
                isPreloading = false;
                if (!signal.aborted) context.log.warn({ err }, 'search could not catch up');
            }
        }
    }
    const keepingFresh = keepFresh();
    return {
        async stop() {
            stopping.abort();
            await keepingFresh;
            await finish();
        },
    };
}

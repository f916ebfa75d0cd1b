import { marketDay } from '@mercado-textil/domain';
import { type Context, transact } from '../../context';
import { Failure } from '../../failure';
import { claimDailyQuota } from '../accounts/dailyQuota';
import type { Viewer } from '../accounts/viewer.service';
import { addToCounter, onceKeyOf, writeEvent } from './events.service';
import { lockTarget } from './interestTarget';

/** An install id costs nothing to change. The limit is generous, since a mobile carrier's customers share addresses. */
const GUESTS_PER_ADDRESS = 50;

interface View {
    listingId: string;
    installId?: string;
    ip: string;
}

async function viewedToday(context: Context, listingId: string, who: string): Promise<boolean> {
    const day = marketDay(new Date());
    const view = await context.db
        .selectFrom('events')
        .select('id')
        .where('day', '=', day)
        .where('onceKey', '=', onceKeyOf(context, 'view', day, listingId, who))
        .executeTakeFirst();
    return view !== undefined;
}

export async function recordView(context: Context, viewer: Viewer | null, { listingId, installId, ip }: View) {
    const install = installId && `install:${installId}`;
    const who = viewer?.id ?? install;
    if (!who) throw new Failure('install_id_required', { field: 'installId' });

    await transact(context, async (trx) => {
        const listing = await lockTarget(trx, viewer, listingId);
        if (!listing?.openable) throw new Failure('listing_not_found');
        if (listing.ownerId === viewer?.id) return;
        // A guest who then signs in is still one viewer.
        if (viewer && install && (await viewedToday(trx, listingId, install))) return;
        const guests = { subject: ['views', listingId, ip], limit: GUESTS_PER_ADDRESS };
        if (!viewer && !(await claimDailyQuota(trx, guests, who))) return;
        if (await writeEvent(trx, 'view', listing, viewer, who)) await addToCounter(trx, listingId, 'viewCount');
    });
}

import type { Business, Listing } from '@mercado-textil/domain';
import { sql } from 'kysely';
import { PREPARED } from '../../config/postgresPool';
import type { Context } from '../../context';
import { Failure } from '../../failure';
import { asWritten } from '../accounts/ownPhones';
import type { Viewer } from '../accounts/viewer.service';
import { signalsIn, textOfProfile } from '../trust/riskSignals';
import { selectListings, selectPosters, toListing, toPoster } from './presentation';
import { isOpenable, posterIsOpenTo } from './visibility';

export async function getListing(context: Context, viewer: Viewer | null, id: string): Promise<Listing> {
    const row = await selectListings(context.db)
        .where('listings.id', '=', id)
        .where(isOpenable(viewer))
        .modifyEnd(PREPARED)
        .executeTakeFirst();
    if (!row) throw new Failure('listing_not_found');
    return toListing(context, row.ownerId === viewer?.id ? asWritten(row) : row);
}

/** A listing in any status, as its owner sees it. The caller has checked that it is the owner who asks. */
export async function presentListing(context: Context, id: string): Promise<Listing> {
    const row = await selectListings(context.db).where('listings.id', '=', id).executeTakeFirstOrThrow();
    return toListing(context, asWritten(row));
}

export async function getPoster(context: Context, viewer: Viewer | null, id: string): Promise<Business> {
    const row = await selectPosters(context.db)
        .select(['users.about', 'users.written'])
        .where('users.id', '=', id)
        .$if(viewer?.role !== 'moderator', (query) =>
            query.where(posterIsOpenTo(viewer?.id ?? null, sql.ref('users.id'))),
        )
        .executeTakeFirst();
    if (!row) throw new Failure('not_found');
    return { ...toPoster(context, row), about: row.about, warnings: signalsIn(textOfProfile(row), context.publicUrl) };
}

import { marketDay } from '@mercado-textil/domain';
import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';
import { PREPARED } from '../../config/postgresPool';
import type { Context } from '../../context';
import { isSameSecret, keyedHash } from '../accounts/subjects';

/** Goes in the address of a photo that is not public, since an image is fetched without the viewer's token. */
export const photoSignature = (context: Context, key: string, at = new Date()) =>
    keyedHash(context, 'photo', key, marketDay(at));

/** A signature lasts until the end of the day after it was made. */
const isSigned = (context: Context, key: string, signature: string) =>
    [new Date(), subDays(new Date(), 1)].some((at) => isSameSecret(signature, photoSignature(context, key, at)));

/**
 * A deleted photo is refused even while its files await removal. A signature is needed for a suspended member's photo,
 * for one that only hidden listings show, and for one that an edit took out and nothing shows any more.
 */
export async function mayServePhoto(context: Context, key: string, signature = ''): Promise<boolean> {
    const { rows } = await sql<{ deleted: boolean; hidden: boolean | null }>`
        select photos.owner_id is null as deleted,
            users.status <> 'active' or users.logo_key is distinct from key and coalesce(
                (select bool_or(status = 'hidden') and not bool_or(status in ('active', 'paused', 'sold'))
                    from listings where listings.photos @> array[key]),
                withdrawn) as hidden
        from photos left join users on users.id = photos.owner_id
        where key = ${key} ${PREPARED}`.execute(context.db);
    const [photo] = rows;
    return !photo?.deleted && (!photo?.hidden || isSigned(context, key, signature));
}

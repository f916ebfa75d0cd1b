import { timingSafeEqual } from 'node:crypto';
import { marketDay } from '@mercado-textil/domain';
import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';
import { PREPARED } from '../../config/postgresPool';
import type { Context } from '../../context';
import { keyedHash } from '../accounts/subjects';

/** Goes in the address of a hidden listing's photo, since an image is fetched without the viewer's token. */
export const photoSignature = (context: Context, key: string, at = new Date()) =>
    keyedHash(context, 'photo', key, marketDay(at));

/** A signature lasts until the end of the day after it was made. */
function isSigned(context: Context, key: string, signature: string): boolean {
    const given = Buffer.from(signature);
    return [new Date(), subDays(new Date(), 1)]
        .map((at) => Buffer.from(photoSignature(context, key, at)))
        .some((valid) => valid.length === given.length && timingSafeEqual(valid, given));
}

/** A deleted photo is refused even while its files await removal. One that only hidden listings show needs a signature. */
export async function mayServePhoto(context: Context, key: string, signature = ''): Promise<boolean> {
    const { rows } = await sql<{ deleted: boolean; hidden: boolean | null }>`
        select owner_id is null as deleted,
            (select bool_or(status = 'hidden') and not bool_or(status in ('active', 'paused', 'sold'))
                from listings where listings.photos @> array[key])
            and not exists (select from users where id = photos.owner_id and logo_key = key) as hidden
        from photos where key = ${key} ${PREPARED}`.execute(context.db);
    const [photo] = rows;
    return !photo?.deleted && (!photo?.hidden || isSigned(context, key, signature));
}

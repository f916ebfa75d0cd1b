import { isDeepStrictEqual } from 'node:util';
import { isPublished, lazy } from '@mercado-textil/domain';
import type { Context } from '../../context';
import { Failure } from '../../failure';
import { refuseSpareAccount } from '../accounts/barred';
import type { ListingRow } from '../listings/listings.tables';
import { isSamePhoto, readFingerprints } from '../media/fingerprints';

type Posted = Pick<ListingRow, 'status' | 'subcategory' | 'foldedTitle' | 'photos'>;
const comparedFields = ({ subcategory, foldedTitle, photos }: Posted) => ({ subcategory, foldedTitle, photos });

async function readTakenDown(context: Context, ownerId: string) {
    const rows = await context.db
        .selectFrom('takedowns')
        .innerJoin('listings', 'listings.id', 'takedowns.listingId')
        .select(['listings.subcategory', 'listings.foldedTitle', 'listings.photos', 'takedowns.fingerprints'])
        .where('takedowns.ownerId', '=', ownerId)
        .execute();
    const originals = [];
    for (const row of rows) {
        originals.push({ ...row, fingerprints: row.fingerprints ?? (await readFingerprints(context, row.photos)) });
    }
    return originals;
}
type TakenDown = Awaited<ReturnType<typeof readTakenDown>>[number];

/** Its cover, or most of its photos. A banner that the seller adds to every listing is neither. */
function reusesPhotos([cover, ...rest]: string[], fingerprints: string[]): boolean {
    if (!cover) return false;
    const isReused = (original: string) => fingerprints.some((photo) => isSamePhoto(photo, original));
    return isReused(cover) || rest.filter(isReused).length * 2 > rest.length + 1;
}

/** A full stop or an emoji does not make another title. */
const wordsOf = (title: string) => title.match(/[\p{L}\p{N}]+/gu)?.join(' ') ?? title;

/** Another subcategory is allowed, since a wrong one is a reason for hiding that the owner can put right. */
async function copiedBy(context: Context, listing: Posted, originals: TakenDown[]): Promise<TakenDown[]> {
    const alike = originals.filter(({ subcategory }) => subcategory === listing.subcategory);
    const photos = alike.length > 0 ? await readFingerprints(context, listing.photos) : [];
    const words = wordsOf(listing.foldedTitle);
    return alike.filter(
        ({ foldedTitle, fingerprints }) => wordsOf(foldedTitle) === words || reusesPhotos(fingerprints, photos),
    );
}

/**
 * A check that refuses to publish what a hiding or a suspension took down. It reads the member's takedowns once,
 * however many of their listings it is given. `before` is the listing as it was, if it is an edit.
 */
export function evasionGuard(context: Context, ownerId: string) {
    const checkAccount = lazy(() => refuseSpareAccount(context, ownerId));
    const takenDown = lazy(() => readTakenDown(context, ownerId));

    return async (listing: Posted, before?: Posted): Promise<void> => {
        if (!isPublished(listing.status)) return;
        const isNew = !before || before.status === 'draft';
        if (isNew) await checkAccount();
        if (!isNew && isDeepStrictEqual(comparedFields(before), comparedFields(listing))) return;
        const copied = await copiedBy(context, listing, await takenDown());
        // A listing that already resembled the hidden one stays editable.
        const resembled = isNew ? [] : await copiedBy(context, before, copied);
        if (copied.length > resembled.length) throw new Failure('copy_of_hidden');
    };
}

import type { Marks } from '@mercado-textil/domain';
import type { Context } from '../../context';
import { posterIsOpenTo } from '../listings/visibility';

const CONTACT_MARKS = 500;

/** Cards are the same for everyone, so the app draws its hearts and "contacted" marks from these ids. */
export async function readMarks({ db }: Context, userId: string): Promise<Marks> {
    const visible = db.selectFrom('listings').select('listings.id').where(posterIsOpenTo(userId));
    const [favorites, contacted] = await Promise.all([
        visible.innerJoin('favorites', 'listingId', 'listings.id').where('userId', '=', userId).execute(),
        visible
            .innerJoin('contacts', 'listingId', 'listings.id')
            .where('userId', '=', userId)
            .orderBy('contactedAt', 'desc')
            .limit(CONTACT_MARKS)
            .execute(),
    ]);
    return { favorites: favorites.map(({ id }) => id), contacted: contacted.map(({ id }) => id) };
}

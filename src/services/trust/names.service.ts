import { APP_NAME } from '@mercado-textil/domain';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../context';
import { Failure } from '../../failure';
import type { UserRow } from '../accounts/accounts.tables';
import { mapPaced } from '../pacing';
import { addFlags } from './flags.service';
import { imitatesBadge, looksAlike, nameShape } from './lookAlikeNames';

/** Every new name is compared with all the verified ones, and working out their shapes is most of that. */
const verifiedShapes = new LRUCache<string, string[]>({ max: 50_000, memoMethod: (name) => nameShape(name) });

/** The other members, among the verified or among the rest, whose names pass for this one. */
async function namesakes({ db }: Context, userId: string, name: string, among: 'verified' | 'others') {
    const members = await db
        .selectFrom('users')
        .select(['id', 'businessName'])
        .where('verified', among === 'verified' ? '=' : '<>', 'verified')
        .where('id', '<>', userId)
        .execute();
    const shape = nameShape(name);
    const shapeOf = (other: string) => (among === 'verified' ? verifiedShapes.memo(other) : nameShape(other));
    const alike = await mapPaced(members, ({ businessName }) => looksAlike(shape, shapeOf(businessName ?? '')));
    return members.filter((_, at) => alike[at]);
}

/** Refuses a new name that would pass for a verified business, for the badge or for the marketplace itself. */
export async function refuseBorrowedName(context: Context, member: Pick<UserRow, 'id' | 'role'>, name: string) {
    const isOurs = member.role !== 'moderator' && looksAlike(nameShape(name), nameShape(APP_NAME));
    if (isOurs || imitatesBadge(name)) throw new Failure('name_misleading', { field: 'businessName' });
    if ((await namesakes(context, member.id, name, 'verified')).length > 0) {
        throw new Failure('name_protected', { field: 'businessName' });
    }
}

/** Those who had the name before it was verified may be honest namesakes, so they keep it and a moderator decides. */
export async function flagNamesakes(context: Context, verifiedId: string): Promise<void> {
    const verified = await context.db
        .selectFrom('users')
        .select('businessName')
        .where('id', '=', verifiedId)
        .where('verified', '=', 'verified')
        .executeTakeFirst();
    const name = verified?.businessName;
    if (!name) return;
    for (const { id, businessName } of await namesakes(context, verifiedId, name, 'others')) {
        const excerpt = businessName ?? '';
        await addFlags(context, id, [{ signal: 'verified_name', evidence: excerpt, excerpt, listingId: null }]);
    }
}

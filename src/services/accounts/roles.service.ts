import { parseIdentity } from '@mercado-textil/domain';
import type { Context } from '../../context';

/** Gives the role to an existing account. False when nobody signs in with that address or number. */
export async function grantModerator({ db }: Context, emailOrPhone: string): Promise<boolean> {
    const authId = parseIdentity(emailOrPhone);
    if ('error' in authId) return false;
    const { numUpdatedRows } = await db
        .updateTable('users')
        .set({ role: 'moderator' })
        .where('authId', '=', authId.value)
        .executeTakeFirst();
    return numUpdatedRows > 0;
}

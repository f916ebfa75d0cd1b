import type { Context } from '../../context';
import { Failure } from '../../failure';

/**
 * A moderator's own case goes to another, unless there is none: a small operator may be the only one. Suspended ones
 * count, or suspending them would be a way around this.
 */
export async function mayDecide({ db }: Context, moderatorId: string, memberId: string): Promise<boolean> {
    if (moderatorId !== memberId) return true;
    const colleague = await db
        .selectFrom('users')
        .select('id')
        .where('role', '=', 'moderator')
        .where('id', '<>', moderatorId)
        .limit(1)
        .executeTakeFirst();
    return !colleague;
}

export async function refuseOwnCase(context: Context, moderatorId: string, memberId: string): Promise<void> {
    if (!(await mayDecide(context, moderatorId, memberId))) throw new Failure('own_case');
}

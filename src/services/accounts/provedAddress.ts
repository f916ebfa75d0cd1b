import type { Context } from '../../context';

export async function markAddressProved({ db }: Context, userId: string): Promise<void> {
    await db
        .insertInto('provedAddresses')
        .values({ userId })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
}

import { sql } from 'kysely';
import type { Context } from '../context';
import { Failure } from '../failure';

export async function checkDatabase({ db }: Context): Promise<void> {
    await sql`select 1`.execute(db).catch(() => Promise.reject(new Failure('unavailable')));
}

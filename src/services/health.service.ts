import { sql } from 'kysely';
import type { Context } from '../context';

export async function checkDatabase({ db }: Context): Promise<void> {
    await sql`select 1`.execute(db);
}

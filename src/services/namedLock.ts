import { sql } from 'kysely';
import type { Transaction } from '../context';

/** Waits for any other transaction that holds this name, on any server, and holds it until this one ends. */
export async function lockName({ db }: Transaction, name: string): Promise<void> {
    await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(db);
}

import { sql } from 'kysely';

/** An instant by the database's clock, which all servers share. */
export const daysAgo = (days: number) => sql<Date>`now() - make_interval(days => ${days})`;

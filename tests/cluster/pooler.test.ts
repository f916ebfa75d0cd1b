import { sql } from 'kysely';
import { PREPARED } from '../../src/config/postgresPool';
import { startPostgres } from '../support/postgres';
import { startTestServer } from '../support/server';
import { startPgBouncer } from './support/services';

let postgres;
beforeAll(async () => void (postgres = await startPostgres({ fsync: 'off' })));
afterAll(() => postgres.remove());

it('migrates, posts and searches behind PgBouncer in transaction mode', async () => {
    const pooler = await startPgBouncer(postgres.url);
    const server = await startTestServer(pooler.variables);
    try {
        const seller = await server.member();
        const visit = async (turn: number) => {
            const { id } = await seller.publish();
            const replies = [
                await seller.get(`/listings/${id}`),
                await seller.get('/listings', { priceMax: 80 + turn }),
            ];
            return replies.map(({ status }) => status);
        };
        const statuses = await Promise.all(Array.from({ length: 30 }, (_, turn) => visit(turn)));
        expect(new Set(statuses.flat())).toEqual(new Set([200]));
    } finally {
        await server.stop();
        await pooler.remove();
    }
});

it('still prepares statements on a direct connection', async () => {
    const server = await startTestServer({ DATABASE_URL: postgres.url });
    const prepared = sql`select from pg_prepared_statements ${PREPARED}`.execute(server.db);
    expect((await prepared.finally(server.stop)).rows.length).toBeGreaterThan(0);
});

import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { transact } from '../../src/context';
import { announcePriceDrops } from '../../src/services/interest/priceDrops.service';
import { useServer } from '../support/server';

const server = useServer();
// The embedded database has one connection, so nothing there waits for a lock.
const onPostgres = process.env.TEST_DATABASE_URL ? it : it.skip;

async function untilOneWaits() {
    const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    while ((await waiting.execute(server.db)).rows.length === 0) await sleep(20);
}

const WRITERS = {
    'deleting a buyer': ({ buyer }) => buyer.delete('/me').expect(204),
    'deleting the seller': ({ seller }) => seller.delete('/me').expect(204),
    'a bulk change': ({ seller, ids }) => seller.patch('/me/listings', { ids, pricePercent: 5 }).expect(200),
    'telling of price cuts': ({ ids }) => announcePriceDrops(server.context, { listingIds: ids }),
};

onPostgres.each(Object.entries(WRITERS))(
    '%s holds nothing later while it waits for a listing',
    async (_name, write) => {
        const [seller, buyer] = [await server.member(), await server.member()];
        const ids: string[] = [];
        for (let count = 0; count < 6; count++) ids.push((await seller.publish()).id);
        for (const id of ids.sort().toReversed()) await buyer.put(`/favorites/${id}`).expect(200);
        await server.settle();

        const { written } = await transact(server.context, async ({ db }) => {
            const listings = db.selectFrom('listings').select('id').forNoKeyUpdate().skipLocked();
            await listings.where('id', '=', ids[0]).execute();
            const written = Promise.resolve(write({ seller, buyer, ids }));
            await untilOneWaits();
            const favorites = db.selectFrom('favorites').select('listingId').forNoKeyUpdate().skipLocked();
            expect(await listings.where('id', 'in', ids).execute()).toHaveLength(ids.length);
            expect(await favorites.where('userId', '=', buyer.id).execute()).toHaveLength(ids.length);
            return { written };
        });
        await written;
    },
);

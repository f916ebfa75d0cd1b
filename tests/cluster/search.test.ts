import pg from 'pg';
import { emptyStore } from '../support/database';
import { eventually } from '../support/eventually';
import { startPostgres } from '../support/postgres';
import { spawnServer } from '../support/serverProcess';
import { signUp } from '../support/signUp';

let postgres, store, server, seller;

beforeAll(async () => {
    postgres = await startPostgres();
    store = await emptyStore(postgres.url);
    server = await spawnServer({ ...store.variables, TRUST_PROXY: '1' });
    seller = await signUp(server.url);
    await seller.publish();
});
afterAll(async () => {
    await server.stop('SIGKILL');
    await store.remove();
    await postgres.remove();
});

async function run(statements: string) {
    const client = new pg.Client(store.variables.DATABASE_URL);
    await client.connect();
    await client.query(statements).finally(() => client.end());
}

const pricesFrom = async (priceMin: number) =>
    (await seller.get('/listings', { priceMin }).expect(200)).body.items.map(({ price }) => price);

it('shows what changed while its process was frozen', async () => {
    expect(await pricesFrom(0)).toEqual([80]);
    process.kill(server.pid(), 'SIGSTOP');
    await run('update listings set price = 90').finally(() => process.kill(server.pid(), 'SIGCONT'));
    expect(await pricesFrom(90)).toEqual([90]);
});

it('trusts nothing that it read before the database crashed', async () => {
    // With the triggers off, the rows come back different and the log says nothing, as after a failover.
    await run('set session_replication_role = replica; update listings set price = 100');
    expect(await pricesFrom(100)).toEqual([]);
    await postgres.stop();
    await postgres.start();
    await eventually(() => seller.get('/health/ready').expect(200));
    expect(await pricesFrom(100)).toEqual([100]);
});

import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { openEmbeddedPool } from '../embeddedDatabase';

jest.mock('node:fs', () => {
    const actual = jest.requireActual('node:fs');
    return { ...actual, fsyncSync: jest.fn(actual.fsyncSync) };
});

const run = async (pool, text: string) => {
    const client = await pool.connect();
    return client.query(text, []).finally(client.release);
};

it('syncs each commit to disk, locks its folder, and keeps its rows across a restart', async () => {
    const folder = fs.mkdtempSync(path.join(tmpdir(), 'mercado-textil-'));

    const first = await openEmbeddedPool(folder);
    await run(first, 'create table notes (body text)');
    jest.mocked(fs.fsyncSync).mockClear();
    for (const body of ['a', 'b', 'c']) await run(first, `insert into notes values ('${body}')`);
    expect(jest.mocked(fs.fsyncSync).mock.calls.length).toBeGreaterThanOrEqual(3);

    await expect(openEmbeddedPool(folder)).rejects.toThrow('in use by a running server');
    await first.end();

    const second = await openEmbeddedPool(folder);
    expect((await run(second, 'select count(*) from notes')).rows).toEqual([{ count: 3 }]);
    await second.end();
    fs.rmSync(folder, { recursive: true });
});

it('keeps its write-ahead log small however much is written', async () => {
    const MB = 1024 * 1024;
    const folder = fs.mkdtempSync(path.join(tmpdir(), 'mercado-textil-'));
    const pool = await openEmbeddedPool(folder);
    let now = Date.now();
    const clock = jest.spyOn(Date, 'now').mockImplementation(() => now);
    for (let second = 0; second < 24; second++, now += 1000) {
        await run(pool, `select pg_logical_emit_message(true, 'test', repeat('x', ${8 * MB}))`);
    }
    clock.mockRestore();

    const [{ bytes }] = (await run(pool, 'select sum(size) as bytes from pg_ls_waldir()')).rows;
    expect(bytes).toBeLessThanOrEqual(96 * MB);
    await pool.end();
    fs.rmSync(folder, { recursive: true });
});

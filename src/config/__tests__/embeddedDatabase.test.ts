import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { openEmbeddedPool } from '../embeddedDatabase';

jest.mock('node:fs', () => {
    const actual = jest.requireActual('node:fs');
    return { ...actual, fsyncSync: jest.fn(actual.fsyncSync) };
});

it('syncs each commit to disk, locks its folder, and keeps its rows across a restart', async () => {
    const folder = fs.mkdtempSync(path.join(tmpdir(), 'mercado-textil-'));
    const run = async (pool, text: string) => {
        const client = await pool.connect();
        return client.query(text, []).finally(client.release);
    };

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

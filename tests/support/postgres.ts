import { execFile, execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { chown, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './ports';

const output = (program: string, ...input: string[]) => execFileSync(program, input, { encoding: 'utf8' }).trim();

/** A PostgreSQL on loopback, thrown away unless it has a folder to be `keptIn`. `settings` are postgresql.conf's. */
export async function startPostgres(settings: Record<string, string> = {}, keptIn?: string) {
    const programs = process.env.POSTGRES_BIN ?? output('pg_config', '--bindir');
    const folder = keptIn ?? (await mkdtemp(path.join(tmpdir(), 'mercado-textil-postgres-')));
    await mkdir(folder, { recursive: true });
    // PostgreSQL refuses to run as root.
    const owner =
        process.getuid?.() === 0
            ? { uid: Number(output('id', '-u', 'postgres')), gid: Number(output('id', '-g', 'postgres')) }
            : undefined;
    if (owner) await chown(folder, owner.uid, owner.gid);
    const run = (program: string, ...input: string[]) =>
        promisify(execFile)(path.join(programs, program), ['-D', 'data', ...input], { cwd: folder, ...owner });

    const port = await freePort();
    const options = Object.entries({
        port,
        listen_addresses: '127.0.0.1',
        unix_socket_directories: folder,
        ...settings,
    })
        .map(([name, value]) => `-c ${name}=${value}`)
        .join(' ');
    const start = () => run('pg_ctl', '-l', 'log', '-o', options, '-w', 'start');
    const stop = () => run('pg_ctl', '-m', 'immediate', '-w', 'stop');

    if (!existsSync(path.join(folder, 'data'))) {
        await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
    }
    await start();
    return {
        url: `postgres://postgres@127.0.0.1:${port}/postgres`,
        start,
        stop,
        async remove() {
            if (keptIn) return void (await run('pg_ctl', '-m', 'fast', '-t', '600', '-w', 'stop'));
            await stop();
            await rm(folder, { recursive: true });
        },
    };
}

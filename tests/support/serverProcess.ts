import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './ports';

const ROOT = path.resolve(__dirname, '../..');

const CLI = ['--import', 'tsx', 'src/cli.ts'];

type Variables = Record<string, string | undefined>;

/** Runs a command of the command line to its end. It rejects, with `stderr`, when the command fails. */
export const runCommand = (variables: Variables, ...words: string[]) =>
    promisify(execFile)(process.execPath, [...CLI, ...words], {
        cwd: ROOT,
        env: { PATH: process.env.PATH, ...variables },
    });

/** The real server as its own process. After `stop`, `start` brings it back at the same address. */
export async function spawnServer(variables: Variables, launcher: string[] = []) {
    const PORT = variables.PORT ?? String(await freePort());
    let output = '';
    let child: ReturnType<typeof spawn>;

    function start(added: Variables = {}) {
        const from = output.length;
        const [program, ...input] = [...launcher, process.execPath, ...CLI, 'serve'];
        child = spawn(program, input, {
            cwd: ROOT,
            env: { PATH: process.env.PATH, ...variables, ...added, PORT },
        });
        return new Promise<void>((resolve, reject) => {
            let running = false;
            const collect = (chunk: Buffer) => {
                output += chunk.toString();
                running ||= output.includes('is running at', from);
                if (running) resolve();
            };
            child.stdout?.on('data', collect);
            child.stderr?.on('data', collect);
            child.once('close', () => reject(new Error(output.slice(from))));
        });
    }

    await start();
    return {
        url: `http://127.0.0.1:${PORT}`,
        /** Everything that it has printed. */
        output: () => output,
        pid: () => child.pid,
        start,
        async stop(signal: NodeJS.Signals = 'SIGTERM') {
            if (child.exitCode !== null || child.signalCode !== null) return;
            child.kill(signal);
            await once(child, 'close');
        },
    };
}

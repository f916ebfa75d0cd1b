import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './ports';

const ROOT = path.resolve(__dirname, '../..');

type Variables = Record<string, string | undefined>;

/** The ways to run the program that Node starts with these arguments. */
function commandLine(...entry: string[]) {
    /** Runs a command of the command line to its end. It rejects, with `stderr`, when the command fails. */
    const runCommand = (variables: Variables, ...words: string[]) =>
        promisify(execFile)(process.execPath, [...entry, ...words], {
            cwd: ROOT,
            env: { PATH: process.env.PATH, ...variables },
        });

    /** The real server as its own process. After `stop`, `start` brings it back at the same address. */
    async function spawnServer(variables: Variables, launcher: string[] = []) {
        const PORT = variables.PORT ?? String(await freePort());
        let output = '';
        let child: ReturnType<typeof spawn>;

        function start(added: Variables = {}) {
            const from = output.length;
            const [program, ...input] = [...launcher, process.execPath, ...entry, 'serve'];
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

    return { runCommand, spawnServer };
}

export const { runCommand, spawnServer } = commandLine('--import', 'tsx', 'src/cli.ts');

/** The released bundle, for short-lived servers: optimising the database's WebAssembly would cost more than it saves. */
export const bundled = commandLine('--liftoff-only', 'dist/cli.js');

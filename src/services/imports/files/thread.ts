import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';

interface ThreadLimits {
    heapMb: number;
    timeoutMs: number;
}

/**
 * Runs a script of threads/ on a thread of its own, so that its work holds up no request. The scripts are JavaScript
 * because a thread loads them without a compiler. The build copies them beside the server's bundle.
 */
export async function inThread<Result>(
    script: 'readSheets' | 'writeSheet',
    input: unknown,
    limits: ThreadLimits,
): Promise<Result> {
    const worker = new Worker(path.join(__dirname, 'threads', `${script}.mjs`), {
        execArgv: [],
        workerData: input,
        resourceLimits: { maxOldGenerationSizeMb: limits.heapMb },
    });
    try {
        const [result] = await once(worker, 'message', { signal: AbortSignal.timeout(limits.timeoutMs) });
        return result as Result;
    } finally {
        void worker.terminate();
    }
}

/** Whether a thread failed for lack of memory or time. */
export const ranOut = (error: unknown) =>
    ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'].includes(String((error as NodeJS.ErrnoException).code));

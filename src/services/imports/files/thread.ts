import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

interface ThreadLimits {
    heapMb: number;
    timeoutMs: number;
}

/**
 * Calls a library on a thread of its own, so that its work holds up no request. `call` is the source of a function of
 * the library and the input. It is text because a bundled server has no file that a thread could load.
 */
export async function inThread<Result>(
    library: string,
    call: string,
    input: unknown,
    limits: ThreadLimits,
): Promise<Result> {
    const script = `
        const { parentPort, workerData: { library, input } } = require('node:worker_threads');
        (${call})(require(library), input).then((result) => parentPort.postMessage(result));`;
    const worker = new Worker(script, {
        eval: true,
        execArgv: [],
        workerData: { library: require.resolve(library), input },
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

import { setTimeout as sleep } from 'node:timers/promises';

/** Repeats a check until it stops throwing. */
export async function eventually<Result>(check: () => Result | Promise<Result>, patienceMs = 45_000): Promise<Result> {
    const deadline = Date.now() + patienceMs;
    for (;;) {
        try {
            return await check();
        } catch (error) {
            if (Date.now() > deadline) throw error;
            await sleep(100);
        }
    }
}

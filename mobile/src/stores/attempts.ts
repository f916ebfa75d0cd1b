import { z } from 'zod';
import { create } from 'zustand';
import { deviceRecords } from './deviceRecords';

const storedAttempt = z.object({
    /** Its `Idempotency-Key`. */
    key: z.string(),
    ownerId: z.string(),
    kind: z.enum(['post', 'edit', 'sale', 'bulk']),
    /** Null for a post, and for a bulk change. */
    listingId: z.string().nullable(),
    /** The listing's title, or a bulk change in words. */
    title: z.string(),
    /** A sale's quantity, in words. */
    quantity: z.string().optional(),
    /** The draft that it was sent from. */
    slot: z.string().optional(),
    outcome: z.enum(['sending', 'unknown', 'applied', 'lost']),
    /** The listing or sale that it wrote, once it is known to have been applied. */
    resultId: z.string().optional(),
});

/** A write, remembered from just before it is sent until its owner has been told what became of it. */
export type Attempt = z.output<typeof storedAttempt>;

const onDevice = deviceRecords('attempts');

export const useAttempts = create<{ attempts: Attempt[] }>(() => ({ attempts: [] }));

export const findAttempt = (key: string) => useAttempts.getState().attempts.find((attempt) => attempt.key === key);

async function replace(key: string, attempt: Attempt | null): Promise<void> {
    const others = useAttempts.getState().attempts.filter((other) => other.key !== key);
    useAttempts.setState({ attempts: attempt ? [...others, attempt] : others });
    // With no room on the device, it is still remembered while the app runs.
    await onDevice.write(key, attempt).catch(() => undefined);
}

export const storeAttempt = (attempt: Attempt) => replace(attempt.key, attempt);
export const forgetAttempt = (key: string) => replace(key, null);

async function restoreAttempts(): Promise<void> {
    const attempts = (await onDevice.readAll())
        .flatMap((stored) => storedAttempt.safeParse(stored).data ?? [])
        // The app closed while it waited for the reply.
        .map((attempt): Attempt => (attempt.outcome === 'sending' ? { ...attempt, outcome: 'unknown' } : attempt));
    useAttempts.setState({ attempts });
}

export const attemptsRestored = restoreAttempts();

export async function forgetAttemptsOf(ownerId: string): Promise<void> {
    await attemptsRestored;
    for (const attempt of useAttempts.getState().attempts) {
        if (attempt.ownerId === ownerId) await forgetAttempt(attempt.key);
    }
}

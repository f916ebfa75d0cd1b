import type { haptics as phoneHaptics } from './haptics';

const still = () => undefined;

/** A browser can only buzz, which feels like an alarm. */
export const haptics: typeof phoneHaptics = { tap: still, success: still, error: still };

import type { haptics as phoneHaptics } from './haptics';

const still = () => undefined;

/** A browser can only vibrate, which feels like an alarm, so the web has no haptics. */
export const haptics: typeof phoneHaptics = { tap: still, success: still, error: still };

import type { haptics as phoneHaptics } from './haptics';

const noop = () => undefined;

/** A browser can only vibrate, which feels like an alarm, so the web has no haptics. */
export const haptics: typeof phoneHaptics = { tap: noop, success: noop, error: noop };

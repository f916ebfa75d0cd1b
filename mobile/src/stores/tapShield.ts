import { create } from 'zustand';

/** How long after a tap a second one is taken for the same gesture. */
export const DOUBLE_TAP_MS = 400;

/** `bottom` is the tab bar, footers and toasts, which take each other's place under a thumb. */
export type ShieldZone = 'screen' | 'bottom';

export const useShieldedZones = create<Record<ShieldZone, boolean>>(() => ({ screen: false, bottom: false }));

const timers: Partial<Record<ShieldZone, ReturnType<typeof setTimeout>>> = {};

/** Makes a zone ignore touches for a moment, since what was just tapped there is gone. */
export function shieldFromTaps(zone: ShieldZone): void {
    useShieldedZones.setState({ [zone]: true });
    clearTimeout(timers[zone]);
    timers[zone] = setTimeout(() => useShieldedZones.setState({ [zone]: false }), DOUBLE_TAP_MS);
}

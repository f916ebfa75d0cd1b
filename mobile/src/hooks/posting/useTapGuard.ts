import { useEffect, useState } from 'react';
import { DOUBLE_TAP_MS } from '../../stores/tapShield';

/** After `hold`, a view with these `pointerEvents` ignores touches for a moment, as the second of a double tap. */
export function useTapGuard() {
    const [held, setHeld] = useState(false);
    useEffect(() => {
        if (!held) return;
        const timer = setTimeout(() => setHeld(false), DOUBLE_TAP_MS);
        return () => clearTimeout(timer);
    }, [held]);
    return { hold: () => setHeld(true), pointerEvents: held ? ('none' as const) : undefined };
}

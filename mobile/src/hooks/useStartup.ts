import { startTransition, useEffect, useState } from 'react';
import { startUp } from '../services/startup';
import { useFontsReady } from './useFontsReady';

/** Returns whether the first screen can show. */
export function useStartup(): boolean {
    const fontsReady = useFontsReady();
    const [started, setStarted] = useState(false);
    // A transition renders in slices, between which a member's new token arrives and Home's request can leave.
    useEffect(() => void startUp().then(() => startTransition(() => setStarted(true))), []);
    return started && fontsReady;
}

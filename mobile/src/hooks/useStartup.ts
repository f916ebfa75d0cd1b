import { useEffect, useState } from 'react';
import { hasStarted, startUp } from '../services/startup';
import { useFontsReady } from './useFontsReady';

/** Returns whether the first screen can show. */
export function useStartup(): boolean {
    const fontsReady = useFontsReady();
    const [started, setStarted] = useState(hasStarted);
    useEffect(() => void startUp().then(() => setStarted(true)), []);
    return started && fontsReady;
}

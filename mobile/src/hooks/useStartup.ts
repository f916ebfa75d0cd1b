import { useEffect, useState } from 'react';
import { hasStarted, startUp } from '../services/startup';
import { useFontsReady } from './useFontsReady';
// It asks the system now, so that the first screen has the answer.
import './useReducedMotion';

/** Answers whether the first screen can show. */
export function useStartup(): boolean {
    const fontsReady = useFontsReady();
    const [started, setStarted] = useState(hasStarted);
    useEffect(() => void startUp().then(() => setStarted(true)), []);
    return started && fontsReady;
}

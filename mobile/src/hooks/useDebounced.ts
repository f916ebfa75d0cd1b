import { useEffect, useState } from 'react';

const PAUSE_MS = 200;

/** The value once it has stopped changing, so that typing does not send a request for each letter. */
export function useDebounced<Value>(value: Value, pauseMs = PAUSE_MS): Value {
    const [settled, setSettled] = useState(value);
    useEffect(() => {
        const timer = setTimeout(() => setSettled(value), pauseMs);
        return () => clearTimeout(timer);
    }, [value, pauseMs]);
    return settled;
}

import { useEffect, useState } from 'react';

const SECOND_MS = 1000;

/** Seconds left, read from the clock, since timers stop while the user is in their messages. */
export function useCountdown(seconds: number) {
    const [now, setNow] = useState(Date.now);
    const [end, setEnd] = useState(now + seconds * SECOND_MS);
    const left = Math.max(0, Math.ceil((end - now) / SECOND_MS));
    const running = left > 0;

    useEffect(() => {
        if (!running) return;
        const timer = setInterval(() => setNow(Date.now()), SECOND_MS);
        return () => clearInterval(timer);
    }, [running]);

    function restart() {
        const start = Date.now();
        setNow(start);
        setEnd(start + seconds * SECOND_MS);
    }

    return { left, restart };
}

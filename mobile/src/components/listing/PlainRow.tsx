import { Activity, type ReactNode, type RefObject, useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

/** Two windows above the visible one, and two below. */
const WITHIN_REACH = '200% 0px';

interface PlainRowProps {
    scroller: RefObject<ScrollView | null>;
    draw: () => ReactNode;
}

/**
 * A row of `PlainList`, for browsers only. Far from view, it keeps its state and its height but is neither laid out nor
 * updated, so that a change to every row costs the same in a list of any length.
 */
export function PlainRow({ scroller, draw }: PlainRowProps) {
    const box = useRef<HTMLDivElement>(null);
    const [heightWhileAway, setHeightWhileAway] = useState<number>();
    const [focused, setFocused] = useState(false);
    const asleep = heightWhileAway !== undefined && !focused;
    const content = useRef<ReactNode>(null);
    if (!asleep) content.current = draw();

    useEffect(() => {
        function follow({ isIntersecting, boundingClientRect: row, rootBounds: reach }: IntersectionObserverEntry) {
            // On a screen behind another, no row intersects, wherever it is.
            const isFar = reach?.height && (row.bottom < reach.top || row.top > reach.bottom);
            if (isIntersecting) setHeightWhileAway(undefined);
            else if (isFar) setHeightWhileAway(row.height);
        }
        const observer = new IntersectionObserver((entries) => entries.forEach(follow), {
            root: scroller.current?.getScrollableNode(),
            rootMargin: WITHIN_REACH,
        });
        if (box.current) observer.observe(box.current);
        return () => observer.disconnect();
    }, [scroller]);

    return (
        <div
            ref={box}
            style={asleep ? { height: heightWhileAway } : undefined}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
        >
            <Activity mode={asleep ? 'hidden' : 'visible'}>{content.current}</Activity>
        </div>
    );
}

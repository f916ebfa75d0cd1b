import { useCallback, useLayoutEffect, useRef } from 'react';
import { Keyboard, type ScrollView, type View } from 'react-native';
import { useReducedMotion } from '../useReducedMotion';

/** Starts each step at its top, and scrolls to a view inside `stepView` when asked. */
export function useStepScroll(step: number) {
    const scroller = useRef<ScrollView>(null);
    const stepView = useRef<View>(null);
    const animated = !useReducedMotion();

    useLayoutEffect(() => {
        Keyboard.dismiss();
        scroller.current?.scrollTo({ y: 0, animated: false });
    }, [step]);

    const scrollTo = useCallback(
        (view: View) => {
            // Measured from the step and not from the page, so that a little of what precedes the view stays visible.
            if (stepView.current) {
                view.measureLayout(stepView.current, (_, y) => scroller.current?.scrollTo({ y, animated }));
            }
        },
        [animated],
    );

    return { scroller, stepView, scrollTo };
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { isBack, isCovered } from '../useBackCloses';

/** Makes the system's way back go to the previous step. Call the result before closing the screen on purpose. */
export function useBackThroughSteps(step: number, goTo: (step: number) => void): () => void {
    const navigation = useNavigation();
    const leaving = useRef(false);
    usePreventRemove(step > 0, ({ data: { action } }) => {
        if (leaving.current || !isBack(action)) navigation.dispatch(action);
        else if (!isCovered()) goTo(step - 1);
    });
    return () => {
        leaving.current = true;
    };
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

// Android's button, the swipe on iOS, and a browser's button.
const BACK_ACTIONS = ['GO_BACK', 'POP', 'RESET'];

/** Makes the system's way back go to the previous step. Call the result before closing the screen on purpose. */
export function useBackThroughSteps(step: number, goTo: (step: number) => void): () => void {
    const navigation = useNavigation();
    const leaving = useRef(false);
    usePreventRemove(step > 0, ({ data: { action } }) => {
        if (leaving.current || !BACK_ACTIONS.includes(action.type)) navigation.dispatch(action);
        else goTo(step - 1);
    });
    return () => {
        leaving.current = true;
    };
}

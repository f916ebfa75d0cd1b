import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { type Question, confirm } from '../stores/dialog';

/** Asks before a screen with unsaved changes closes. Call what it returns once they are saved. */
export function useLeaveQuestion(hasChanges: boolean, question: Question): () => void {
    const navigation = useNavigation();
    const saved = useRef(false);
    usePreventRemove(hasChanges, async ({ data }) => {
        if (saved.current || (await confirm({ ...question, danger: true }))) navigation.dispatch(data.action);
    });
    return () => void (saved.current = true);
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTexts } from '../i18n';
import { type Question, confirm } from '../stores/dialog';
import { isBack, isCovered } from './useBackCloses';

/** Asks before a screen with unsaved changes closes. Call what it returns once they are saved. */
export function useLeaveQuestion(hasChanges: boolean, question?: Question): () => void {
    const navigation = useNavigation();
    const { leaveUnsaved } = useTexts().common;
    const saved = useRef(false);
    usePreventRemove(hasChanges, async ({ data }) => {
        if (isCovered() && isBack(data.action)) return;
        if (saved.current || (await confirm({ ...(question ?? leaveUnsaved), danger: true })))
            navigation.dispatch(data.action);
    });
    return () => void (saved.current = true);
}

import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { errorMessage } from '../../services/ApiError';
import { choosePriceList, createImport, pastedList } from '../../services/imports/imports';

/** Sends a chosen file or pasted text to be read. Text that came with the screen is sent at once. */
export function useLoadList(onLoaded: (id: string) => void, pasted?: string) {
    const { mutate, isPending, error } = useMutation({
        async mutationFn(text?: string) {
            const file = text === undefined ? await choosePriceList() : pastedList(text);
            return file && createImport(file);
        },
        onSuccess: (detail) => detail && onLoaded(detail.id),
    });

    useEffect(() => {
        if (pasted) mutate(pasted);
    }, [pasted, mutate]);

    return {
        chooseFile: () => mutate(undefined),
        readText: mutate,
        busy: isPending,
        problem: error && errorMessage(error),
    };
}

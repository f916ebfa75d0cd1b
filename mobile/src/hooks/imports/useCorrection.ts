import type { ImportChanges } from '@mercado-textil/domain';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { correctImport } from '../../services/imports/imports';
import { toast } from '../../services/toast';

const keyOf = (importId: string) => ['correctImport', importId];

/** Sends corrections one after another, so that the last reply is the latest preview. `pending` is the one on its way. */
export function useCorrection(importId: string) {
    const { mutate, mutateAsync, isPending, variables } = useMutation({
        mutationKey: keyOf(importId),
        scope: { id: importId },
        mutationFn: (changes: ImportChanges) => correctImport(importId, changes),
    });
    return {
        correct: (changes: ImportChanges, onSuccess?: () => void) =>
            mutate(changes, { onSuccess, onError: (error) => toast.error(error) }),
        /** For a form, which shows its own failure. */
        save: mutateAsync,
        pending: isPending ? variables : undefined,
    };
}

export const useIsCorrecting = (importId: string) => useIsMutating({ mutationKey: keyOf(importId) }) > 0;

import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { errorMessage, isTransient } from '../../services/ApiError';
import { call } from '../../services/client';
import type { UploadFile } from '../../services/filePart';
import { type PhotoSource, pickPhoto } from '../../services/photoPicker';

const RETRIES = 3;

export function useLogoUpload(onUploaded: (url: string) => void) {
    const [refusal, setRefusal] = useState<{ status: 'denied' | 'unreadable'; message: string }>();
    const upload = useMutation({
        mutationFn: (file: UploadFile) => call('uploadPhoto', { file }),
        retry: (failures, error) => failures < RETRIES && isTransient(error),
        onSuccess: ({ url }) => onUploaded(url),
    });

    async function pick(source: PhotoSource) {
        const picked = await pickPhoto(source);
        if (picked.status === 'cancelled') return;
        upload.reset();
        setRefusal(picked.status === 'picked' ? undefined : picked);
        if (picked.status === 'picked') upload.mutate(picked.file);
    }

    return {
        pick,
        busy: upload.isPending,
        preview: upload.isPending ? upload.variables.uri : undefined,
        problem: upload.error ? errorMessage(upload.error) : refusal?.message,
        denied: refusal?.status === 'denied',
        retry: upload.isError && isTransient(upload.error) ? () => upload.mutate(upload.variables) : undefined,
    };
}

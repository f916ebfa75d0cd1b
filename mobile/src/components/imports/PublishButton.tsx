import type { ImportDetail } from '@mercado-textil/domain';
import { useMutation } from '@tanstack/react-query';
import { useIsCorrecting } from '../../hooks/imports/useCorrection';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useTexts } from '../../i18n';
import { usePhotoProgress } from '../../services/imports/importPhotos';
import { publishImport } from '../../services/imports/imports';
import { Button, toast } from '../kit';

export function PublishButton({ detail: { id, counts, progress } }: { detail: ImportDetail }) {
    const words = useTexts().imports.review;
    const offline = useOfflineReason();
    const isUploading = usePhotoProgress(id).total > 0;
    const isCorrecting = useIsCorrecting(id);
    const publish = useMutation({ mutationFn: () => publishImport(id), onError: (error) => toast.error(error) });
    const { total } = progress;
    const label = total === counts.created ? words.publish(total) : words.apply(total);

    return (
        <Button
            label={total > 0 ? label : words.publishNothing}
            loading={publish.isPending}
            disabledReason={
                offline ||
                (isUploading && words.waitForPhotos) ||
                (isCorrecting && words.updating) ||
                (total === 0 && words.nothingToPublish)
            }
            onPress={() => publish.mutate()}
        />
    );
}

import type { ImportDetail } from '@mercado-textil/domain';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useOnline } from '../../hooks/useOnline';
import { useTexts } from '../../i18n';
import {
    type ChosenPhoto,
    addPhotos,
    chooseFromGallery,
    choosePhotoFiles,
    usePhotoProgress,
} from '../../services/imports/importPhotos';
import { Button, Card, ErrorBox, Pill, Row, Text, toast } from '../kit';
import { PhotoButton } from './PhotoButton';
import { PlacePhotoSheet, type UnplacedPhoto } from './PlacePhotoSheet';
import { ProgressBar } from './ProgressBar';

/** The rest come up as these are placed. */
const UNPLACED_SHOWN = 9;

export function PhotosCard({ detail: { id, photos } }: { detail: ImportDetail }) {
    const { common, imports } = useTexts();
    const words = imports.photos;
    const online = useOnline();
    const { done, total, failed } = usePhotoProgress(id);
    const [placing, setPlacing] = useState<{ photo: UnplacedPhoto; visible: boolean }>();
    const [firstFailed] = failed;
    const disabled = total > 0 || !online;

    const add = (choose: () => Promise<ChosenPhoto[]>) =>
        choose().then((chosen) => (chosen.length > 0 ? addPhotos(id, chosen) : undefined), toast.error);

    return (
        <Card flush>
            <Row
                icon="images-outline"
                label={words.add}
                hint={words.how}
                disabled={disabled}
                onPress={() => add(choosePhotoFiles)}
            />
            {/* An iPhone's file picker does not show its camera roll. A browser's does. */}
            {Platform.OS !== 'web' && (
                <Row
                    icon="image-outline"
                    label={words.fromGallery}
                    disabled={disabled}
                    onPress={() => add(chooseFromGallery)}
                />
            )}
            {(total > 0 || firstFailed || photos.placed > 0 || photos.unplaced.length > 0) && (
                <View style={styles.status}>
                    {total > 0 && (
                        <>
                            <Text variant="small">{words.uploading(done, total)}</Text>
                            <ProgressBar label={words.add} done={done} total={total} />
                        </>
                    )}
                    {photos.placed > 0 && <Pill tone="success" icon="checkmark" label={words.placed(photos.placed)} />}
                    {firstFailed && total === 0 && (
                        <ErrorBox
                            message={words.failed(
                                failed.length,
                                firstFailed.photo.name || words.unnamed,
                                firstFailed.cause,
                            )}
                        >
                            <Button
                                compact
                                variant="secondary"
                                label={common.retry}
                                disabled={disabled}
                                onPress={() =>
                                    addPhotos(
                                        id,
                                        failed.map(({ photo }) => photo),
                                    )
                                }
                            />
                        </ErrorBox>
                    )}
                    {photos.unplaced.length > 0 && (
                        <>
                            <Text variant="small">{words.unplaced(photos.unplaced.length)}</Text>
                            <View style={styles.photos}>
                                {photos.unplaced.slice(0, UNPLACED_SHOWN).map((photo) => (
                                    <PhotoButton
                                        key={photo.url}
                                        url={photo.url}
                                        icon="help-circle-outline"
                                        label={words.place(photo.name || words.unnamed)}
                                        onPress={() => setPlacing({ photo, visible: true })}
                                    />
                                ))}
                            </View>
                        </>
                    )}
                </View>
            )}
            {placing && (
                <PlacePhotoSheet
                    importId={id}
                    {...placing}
                    onClose={() => setPlacing({ ...placing, visible: false })}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    status: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.md },
    photos: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});

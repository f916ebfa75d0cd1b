import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useTexts } from '../../i18n';
import type { UploadFile } from '../../services/filePart';
import { type PhotoSource, type PickedPhoto, pickPhoto } from '../../services/photoPicker';
import { Button, Field } from '../kit';
import { SettingsButton } from '../kit/SettingsButton';
import { PHOTO_SOURCES } from '../posting/photoSources';
import { DocumentPicture } from './DocumentPicture';

export function DocumentField({ value, onChange }: { value?: UploadFile; onChange: (file: UploadFile) => void }) {
    const { trust, posting } = useTexts();
    const texts = trust.verification;
    const [picking, setPicking] = useState<PhotoSource>();
    const [problem, setProblem] = useState<Extract<PickedPhoto, { message: string }>>();

    async function pick(source: PhotoSource) {
        setPicking(source);
        const picked = await pickPhoto(source);
        setPicking(undefined);
        setProblem('message' in picked ? picked : undefined);
        if (picked.status === 'picked') onChange(picked.file);
    }

    return (
        <>
            <Field label={texts.document} hint={texts.documentHint} error={problem?.message}>
                <View style={styles.sources}>
                    {PHOTO_SOURCES.map(({ source, icon }) => (
                        <Button
                            key={source}
                            compact
                            variant="secondary"
                            icon={icon}
                            label={posting.picker.sources[source]}
                            loading={picking === source}
                            onPress={() => pick(source)}
                            style={styles.source}
                        />
                    ))}
                </View>
                {value && <DocumentPicture uri={value.uri} label={texts.document} />}
            </Field>
            {problem?.status === 'denied' && <SettingsButton />}
        </>
    );
}

const styles = StyleSheet.create({
    sources: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    source: { flexGrow: 1 },
});

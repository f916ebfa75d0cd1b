import { MAX_PHOTOS } from '@mercado-textil/domain/listing/terms';
import { useState } from 'react';
import { View } from 'react-native';
import { border, radius, space } from '../../constants/theme';
import { useTapGuard } from '../../hooks/posting/useTapGuard';
import type { StepProps } from '../../hooks/posting/useWizard';
import { makeStyles } from '../../hooks/useTheme';
import { useTexts } from '../../i18n';
import type { PhotoSource } from '../../services/photoPicker';
import { choosePhotos, roomForPhotos } from '../../services/posting/draftPhotos';
import { acceptedPhotos } from '../../services/posting/drafts';
import { ErrorBox, Icon, Pressable, Text, TipBox } from '../kit';
import { SettingsButton } from '../kit/SettingsButton';
import { WizardField } from './WizardField';
import { PhotoGrid } from './PhotoGrid';
import { PHOTO_SOURCES } from './photoSources';

export function PhotosStep({ draft, errors }: StepProps) {
    const styles = useStyles();
    const { photos: words, picker } = useTexts().posting;
    const [problem, setProblem] = useState<{ status: 'denied' | 'unavailable'; source: PhotoSource }>();
    const guard = useTapGuard();
    const { kind } = draft.form;
    const count = acceptedPhotos(draft).length;
    const full = roomForPhotos(draft) === 0;

    async function choose(source: PhotoSource) {
        guard.hold();
        const status = await choosePhotos(draft, source);
        setProblem(status === 'denied' || status === 'unavailable' ? { status, source } : undefined);
    }

    return (
        <>
            <TipBox message={words.help[kind]} />
            <ErrorBox message={errors.photos} />
            {problem && (
                <ErrorBox message={`${picker[problem.status][problem.source]} ${words.withoutPhotos}`}>
                    {problem.status === 'denied' && <SettingsButton />}
                </ErrorBox>
            )}
            <WizardField field="photos">
                <View pointerEvents={guard.pointerEvents} style={styles.sources}>
                    {PHOTO_SOURCES.map(({ source, icon }) => (
                        <Pressable
                            key={source}
                            disabled={full}
                            onPress={() => choose(source)}
                            style={[styles.source, full && styles.unavailable]}
                        >
                            <Icon name={icon} size="lg" color={full ? 'muted' : 'brand'} />
                            <Text variant="label" color={full ? 'muted' : 'brand'} center>
                                {picker.sources[source]}
                            </Text>
                        </Pressable>
                    ))}
                </View>
            </WizardField>
            <Text variant="small" color="muted">
                {words.count(count, MAX_PHOTOS[kind]) + (count > 1 ? `. ${words.arrangeHint}` : '')}
            </Text>
            <PhotoGrid draft={draft} />
        </>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    sources: { flexDirection: 'row', gap: space.sm },
    source: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.xs,
        paddingHorizontal: space.sm,
        paddingVertical: space.md,
        borderRadius: radius.lg,
        borderWidth: border.strong,
        borderStyle: 'dashed',
        borderColor: colors.brand,
        backgroundColor: colors.brandTint,
    },
    unavailable: { borderColor: colors.hairline, backgroundColor: colors.inset },
}));

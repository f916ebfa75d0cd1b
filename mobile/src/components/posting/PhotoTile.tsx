import { StyleSheet, View } from 'react-native';
import { border, radius, size, space } from '../../constants/theme';
import { usePhotoUri } from '../../hooks/posting/usePhotoUri';
import { useOnline } from '../../hooks/useOnline';
import { makeStyles } from '../../hooks/useTheme';
import { useTexts } from '../../i18n';
import { useTransfers } from '../../services/posting/uploads';
import type { DraftPhoto } from '../../stores/draftSchema';
import { Button, Icon, Pill, Pressable, Text } from '../kit';
import { Image } from '../kit/Image';

interface PhotoTileProps {
    photo: DraftPhoto;
    /** "Foto 2" */
    name: string;
    cover: boolean;
    onArrange?: () => void;
    onRetry: () => void;
    onRemove: () => void;
}

function UploadStatus({ photo, name, onRetry }: Pick<PhotoTileProps, 'photo' | 'name' | 'onRetry'>) {
    const styles = useStyles();
    const { common, posting } = useTexts();
    const words = posting.photos;
    const online = useOnline();
    const { phase, share = 0 } = useTransfers((transfers) => transfers[photo.id]) ?? {};
    const percent = Math.round(share * 100);

    if (phase === 'failed' && online) {
        return (
            <View role="alert" style={styles.status}>
                <Text variant="captionStrong" color="danger" center>
                    {words.failed}
                </Text>
                <Button
                    compact
                    variant="secondary"
                    label={common.retry}
                    aria-label={`${common.retry}: ${name}`}
                    onPress={onRetry}
                />
            </View>
        );
    }
    const uploading = phase === 'uploading' && online && !photo.url;
    const waiting = phase === 'preparing' ? words.preparing : online ? words.queued : words.offline;
    return (
        <View style={styles.status}>
            {uploading && (
                <View role="progressbar" aria-label={name} aria-valuenow={percent} style={styles.track}>
                    <View style={[styles.progress, { width: `${percent}%` }]} />
                </View>
            )}
            <View style={styles.line}>
                {photo.url && <Icon name="checkmark-circle" size="xs" color="success" />}
                <Text variant="caption" color="secondary" center style={styles.words}>
                    {photo.url ? words.uploaded : uploading ? words.uploading(percent) : waiting}
                </Text>
            </View>
        </View>
    );
}

export function PhotoTile({ photo, name, cover, onArrange, onRetry, onRemove }: PhotoTileProps) {
    const styles = useStyles();
    const { common, posting } = useTexts();
    const uri = usePhotoUri(photo);
    const picture = (
        <>
            <Icon name="image-outline" size="lg" color="muted" />
            {uri && <Image source={uri} alt="" accessibilityLabel="" style={StyleSheet.absoluteFill} />}
            {cover && (
                <View style={styles.cover}>
                    <Pill label={posting.photos.cover} tone="featured" />
                </View>
            )}
        </>
    );

    return (
        <View style={[styles.tile, photo.problem && styles.refused]}>
            {photo.problem ? (
                <View role="alert" style={styles.refusal}>
                    <Icon name="alert-circle-outline" size="lg" color="danger" />
                    <Text variant="small" center>
                        {posting.picker.problems[photo.problem]}
                    </Text>
                </View>
            ) : (
                <>
                    {onArrange ? (
                        <Pressable
                            aria-label={cover ? `${name}, ${posting.photos.cover}` : name}
                            onPress={onArrange}
                            style={styles.picture}
                        >
                            {picture}
                        </Pressable>
                    ) : (
                        <View style={styles.picture}>{picture}</View>
                    )}
                    <UploadStatus photo={photo} name={name} onRetry={onRetry} />
                </>
            )}
            <Pressable aria-label={common.remove(name)} onPress={onRemove} style={styles.corner}>
                <View style={styles.cross}>
                    <Icon name="close" size="sm" color="onBrand" />
                </View>
            </Pressable>
        </View>
    );
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = makeStyles(({ colors }) => ({
    tile: {
        flexGrow: 1,
        overflow: 'hidden',
        borderRadius: radius.lg,
        borderWidth: border.hairline,
        borderColor: colors.hairline,
        backgroundColor: colors.surface,
    },
    picture: { ...centered, aspectRatio: 1, backgroundColor: colors.inset },
    cover: { position: 'absolute', left: space.sm, right: space.sm, bottom: space.sm },
    refused: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
    refusal: { ...centered, flexGrow: 1, gap: space.xs, paddingHorizontal: space.sm, paddingVertical: space.xl },
    status: { flexGrow: 1, justifyContent: 'center', gap: space.xs, padding: space.sm },
    line: { ...centered, flexDirection: 'row', gap: space.xs },
    words: { flexShrink: 1 },
    track: { position: 'absolute', top: 0, left: 0, right: 0, height: space.xs, backgroundColor: colors.hairline },
    progress: { height: space.xs, backgroundColor: colors.brand },
    corner: { ...centered, position: 'absolute', top: 0, right: 0, width: size.touch, height: size.touch },
    cross: { padding: space.xs, borderRadius: radius.pill, backgroundColor: colors.scrim },
}));

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useTapGuard } from '../../hooks/posting/useTapGuard';
import { useLayout } from '../../hooks/useLayout';
import { useTexts } from '../../i18n';
import { movePhoto, removePhoto } from '../../services/posting/draftPhotos';
import { acceptedPhotos } from '../../services/posting/drafts';
import { retryUploads } from '../../services/posting/uploads';
import type { Draft, DraftPhoto } from '../../stores/draftSchema';
import { ActionSheet, type IconName } from '../kit';
import { PhotoTile } from './PhotoTile';

/** The draft's photos in order. A menu moves them, since dragging is hard with one hand or a screen reader. */
export function PhotoGrid({ draft }: { draft: Draft }) {
    const words = useTexts().posting.photos;
    const { wide } = useLayout();
    const guard = useTapGuard();
    const [menu, setMenu] = useState({ visible: false, id: '', title: '' });
    const { slot } = draft;
    const accepted = acceptedPhotos(draft);
    const place = accepted.findIndex(({ id }) => id === menu.id);

    const move = (label: string, icon: IconName, target: DraftPhoto | undefined) =>
        target && target.id !== menu.id && { label, icon, onPress: () => movePhoto(slot, menu.id, target.id) };

    function remove(photo: DraftPhoto) {
        // After a removal the next photo's cross moves under the finger, and a double tap would remove it too.
        guard.hold();
        void removePhoto(slot, photo);
    }

    return (
        <View pointerEvents={guard.pointerEvents} style={styles.grid}>
            {draft.photos.map((photo, index) => {
                const { id } = photo;
                const name = words.name(index + 1);
                return (
                    <View key={id} testID="photo-tile" style={[styles.cell, wide && styles.narrowCell]}>
                        <PhotoTile
                            photo={photo}
                            name={name}
                            cover={photo === accepted[0]}
                            onArrange={
                                accepted.length > 1 ? () => setMenu({ visible: true, id, title: name }) : undefined
                            }
                            onRetry={() => retryUploads(slot, id)}
                            onRemove={() => remove(photo)}
                        />
                    </View>
                );
            })}
            <ActionSheet
                visible={menu.visible}
                title={menu.title}
                onClose={() => setMenu({ ...menu, visible: false })}
                actions={[
                    move(words.makeCover, 'star-outline', accepted[0]),
                    move(words.moveEarlier, 'arrow-back', accepted[place - 1]),
                    move(words.moveLater, 'arrow-forward', accepted[place + 1]),
                ]}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
    cell: { width: '50%', padding: space.xs },
    narrowCell: { width: '25%' },
});

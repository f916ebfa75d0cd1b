import type { ImportDetail } from '@mercado-textil/domain';
import { previewOf } from '@mercado-textil/domain/listing/terms';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, space } from '../../constants/theme';
import { useCorrection } from '../../hooks/imports/useCorrection';
import { useDebounced } from '../../hooks/useDebounced';
import { useTexts } from '../../i18n';
import { importRowsQuery } from '../../services/imports/imports';
import { Button, QueryView, Row, SearchField, Sheet, Text } from '../kit';
import { Image } from '../kit/Image';

export type UnplacedPhoto = ImportDetail['photos']['unplaced'][number];

interface PlacePhotoProps {
    importId: string;
    photo: UnplacedPhoto;
    onClose: () => void;
}

function ProductChoice({ importId, photo, onClose }: PlacePhotoProps) {
    const { common, imports } = useTexts();
    const [text, setText] = useState('');
    const q = useDebounced(text);
    const rows = useInfiniteQuery(importRowsQuery(importId, { outcome: ['created', 'updated', 'unchanged'], q }));
    const { correct, pending } = useCorrection(importId);

    return (
        <>
            <View style={styles.top}>
                <View style={styles.subject}>
                    <Image source={previewOf(photo.url)} alt="" accessibilityLabel="" style={styles.photo} />
                    <View style={styles.about}>
                        <Text variant="small">{photo.name}</Text>
                        <Button
                            compact
                            variant="ghost"
                            icon="trash-outline"
                            label={imports.photos.remove}
                            disabled={Boolean(pending)}
                            onPress={() => correct({ removePhotos: [photo.url] }, onClose)}
                        />
                    </View>
                </View>
                <SearchField label={imports.review.search} value={text} onChangeText={setText} />
            </View>
            <QueryView query={rows}>
                {({ pages }) => (
                    <>
                        {pages
                            .flatMap(({ items }) => items)
                            .map(({ id, row }) => (
                                <Row
                                    key={id}
                                    label={row.title}
                                    hint={row.sku ?? undefined}
                                    disabled={Boolean(pending)}
                                    onPress={() => correct({ photos: [{ ...photo, row: row.id }] }, onClose)}
                                />
                            ))}
                        {pages[0]?.items.length === 0 && <Row label={common.noMatches} />}
                        {rows.hasNextPage && (
                            <Button
                                variant="ghost"
                                label={imports.photos.more}
                                loading={rows.isFetching}
                                onPress={() => rows.fetchNextPage()}
                            />
                        )}
                    </>
                )}
            </QueryView>
        </>
    );
}

export function PlacePhotoSheet({ visible, ...props }: PlacePhotoProps & { visible: boolean }) {
    return (
        <Sheet tall flush visible={visible} title={useTexts().imports.photos.which} onClose={props.onClose}>
            <ProductChoice key={props.photo.url} {...props} />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    top: { gap: space.smd, paddingHorizontal: space.md, paddingBottom: space.sm },
    subject: { flexDirection: 'row', alignItems: 'center', gap: space.smd },
    photo: { width: size.thumbnail, height: size.thumbnail, borderRadius: radius.lg },
    about: { flex: 1, alignItems: 'flex-start', gap: space.xs },
});

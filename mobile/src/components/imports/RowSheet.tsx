import type { ImportRow } from '@mercado-textil/domain';
import { unitName } from '@mercado-textil/domain/amounts';
import { PACKS, TITLE_LENGTH, UNITS } from '@mercado-textil/domain/listing/terms';
import { capitalized } from '@mercado-textil/domain/text';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../constants/theme';
import { useCorrection } from '../../hooks/imports/useCorrection';
import { useRowForm } from '../../hooks/imports/useRowForm';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useTextScale } from '../../hooks/useTextScale';
import { useLanguage, useTexts } from '../../i18n';
import { Button, ErrorBox, PickerField, Sheet, TextField, TipBox } from '../kit';
import { PriceField, QuantityField } from '../posting/TermFields';
import { PhotoButton } from './PhotoButton';
import { TypePicker } from './TypePicker';

interface RowSheetProps {
    importId: string;
    row: ImportRow;
    onClose: () => void;
}

function RowForm({ importId, row, onClose }: RowSheetProps) {
    const { common, imports } = useTexts();
    const words = imports.row;
    const language = useLanguage();
    const offline = useOfflineReason();
    const form = useRowForm(importId, row, onClose);
    const { correct, pending } = useCorrection(importId);
    const [removed, setRemoved] = useState<string[]>([]);
    const { soldBy, type } = form.values;
    const half = { flexGrow: 1, flexShrink: 1, flexBasis: size.stripCard * useTextScale() };
    const photos = row.photos.filter((url) => !removed.includes(url));

    return (
        <View style={styles.form}>
            {row.problem && !row.leftOut && <TipBox tone="warning" icon="alert-circle-outline" message={row.problem} />}
            <TextField wraps label={words.name} maxLength={TITLE_LENGTH.max} {...form.field('title')} />
            <TypePicker label={words.type} value={type} onChange={(value) => form.set('type', value)} />
            <PickerField
                label={words.unit}
                options={[...UNITS, ...PACKS].map((value) => ({
                    value,
                    label: capitalized(unitName(value, language)),
                }))}
                value={soldBy}
                onChange={(value) => form.set('soldBy', value)}
            />
            <View style={styles.line}>
                <View style={half}>
                    <PriceField unit={soldBy ?? 'piece'} {...form.field('price')} />
                </View>
                <View style={half}>
                    <QuantityField unit={soldBy ?? 'piece'} {...form.field('quantity')} />
                </View>
            </View>
            {photos.length > 0 && (
                <View style={styles.line}>
                    {photos.map((url, index) => (
                        <PhotoButton
                            key={url}
                            url={url}
                            icon="close"
                            label={common.remove(words.photo(index + 1))}
                            onPress={() =>
                                correct({ removePhotos: [url] }, () => setRemoved((before) => [...before, url]))
                            }
                        />
                    ))}
                </View>
            )}
            <ErrorBox message={form.problem} />
            <Button label={common.save} loading={form.busy} disabledReason={offline} onPress={form.save} />
            <Button
                variant="ghost"
                label={row.leftOut ? words.bringBack : words.leaveOut}
                loading={Boolean(pending?.rows)}
                disabled={Boolean(offline)}
                onPress={() => correct({ rows: [{ id: row.id, leftOut: !row.leftOut }] }, onClose)}
            />
        </View>
    );
}

/** `opening` counts how often it was opened, so that each time starts from the row as it is now. */
export function RowSheet({ visible, opening, ...props }: RowSheetProps & { visible: boolean; opening: number }) {
    return (
        <Sheet visible={visible} title={useTexts().imports.row.title} onClose={props.onClose}>
            <RowForm key={opening} {...props} />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    form: { gap: space.md },
    line: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});

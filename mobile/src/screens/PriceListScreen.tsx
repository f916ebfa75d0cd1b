import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { UnfinishedImports } from '../components/imports/UnfinishedImports';
import { Button, ErrorBox, IconDisc, Row, RowGroup, Screen, Text, TextField, TipBox, toast } from '../components/kit';
import { space } from '../constants/theme';
import { useLoadList } from '../hooks/imports/useLoadList';
import { useOfflineReason } from '../hooks/useOfflineReason';
import { useTheme } from '../hooks/useTheme';
import { useTexts } from '../i18n';
import { exportListings } from '../services/imports/imports';
import type { ScreenProps } from '../services/navigation/types';

export default function PriceListScreen({ route, navigation }: ScreenProps<'PriceList'>) {
    const { colors } = useTheme();
    const { title, start: words } = useTexts().imports;
    const offline = useOfflineReason();
    const pasted = route.params?.pasted;
    // Undefined until the seller chooses to paste.
    const [text, setText] = useState(pasted);
    const list = useLoadList((id) => navigation.navigate('Import', { id }), pasted);
    const download = useMutation({ mutationFn: exportListings, onError: (error) => toast.error(error) });
    const hasText = Boolean(text?.trim());

    const footer = (
        <View style={styles.block}>
            <ErrorBox message={list.problem} />
            <Button
                label={hasText ? words.readPasted : words.choose}
                icon={hasText ? 'sparkles-outline' : 'document-text-outline'}
                loading={list.busy}
                disabledReason={offline}
                onPress={hasText ? () => list.readText(text) : list.chooseFile}
            />
        </View>
    );

    return (
        <Screen title={title} footer={footer}>
            {text === undefined ? (
                <View style={[styles.block, styles.intro]}>
                    <IconDisc name="document-text-outline" size="lg" />
                    <Text role="heading" variant="heading" center>
                        {words.heading}
                    </Text>
                    <Text color="secondary" center>
                        {words.pitch}
                    </Text>
                    <Text variant="small" color="muted" center>
                        {words.formats}
                    </Text>
                </View>
            ) : (
                <TextField
                    multiline
                    autoFocus={!pasted}
                    label={words.pasteLabel}
                    placeholder={words.pasteExample}
                    value={text}
                    onChangeText={setText}
                />
            )}
            <UnfinishedImports />
            <RowGroup>
                {text === undefined && (
                    <Row
                        icon="clipboard-outline"
                        label={words.paste}
                        hint={words.pasteHint}
                        onPress={() => setText('')}
                    />
                )}
                {hasText && (
                    <Row
                        icon="document-text-outline"
                        label={words.choose}
                        hint={words.formats}
                        disabled={list.busy}
                        onPress={list.chooseFile}
                    />
                )}
                <Row
                    icon="arrow-down"
                    label={words.export}
                    hint={words.exportHint}
                    trailing={download.isPending ? <ActivityIndicator color={colors.brand} /> : undefined}
                    disabled={download.isPending || Boolean(offline)}
                    onPress={() => download.mutate()}
                />
            </RowGroup>
            <TipBox message={words.again} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    block: { gap: space.sm },
    intro: { alignItems: 'center', paddingVertical: space.sm },
});

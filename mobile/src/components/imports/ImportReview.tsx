import type { ImportDetail, ImportRow, RowOutcome } from '@mercado-textil/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { size, space } from '../../constants/theme';
import { useDebounced } from '../../hooks/useDebounced';
import { useGoBack } from '../../hooks/useGoBack';
import { useLayout } from '../../hooks/useLayout';
import { useTexts } from '../../i18n';
import { discardImport, importRowsQuery } from '../../services/imports/imports';
import { Chip, ChipRow, IconButton, Screen, SearchField, SkeletonGroup, Text, confirm, toast } from '../kit';
import { PagedList } from '../listing/PagedList';
import { ColumnsCard } from './ColumnsCard';
import { ImportRowCard } from './ImportRowCard';
import { OutcomeSummary } from './OutcomeSummary';
import { PhotosCard } from './PhotosCard';
import { PublishButton } from './PublishButton';
import { QuestionCard } from './QuestionCard';
import { RowSheet } from './RowSheet';

const PRODUCTS: RowOutcome[] = ['skipped', 'created', 'updated', 'paused', 'unchanged'];

/** The preview: counts, questions, photos and columns, above the rows or, on a desktop, beside them. */
export function ImportReview({ detail }: { detail: ImportDetail }) {
    const words = useTexts().imports.review;
    const { desktop } = useLayout();
    const goBack = useGoBack();
    const { id, counts, questions } = detail;
    const [chosen, setChosen] = useState<RowOutcome>();
    const [text, setText] = useState('');
    const [editing, setEditing] = useState<{ row: ImportRow; visible: boolean; opening: number }>();
    // Correcting the last row of a kind removes its chip.
    const shown = chosen && counts[chosen] > 0 ? chosen : undefined;
    const rows = useInfiniteQuery(importRowsQuery(id, { outcome: shown ? [shown] : PRODUCTS, q: useDebounced(text) }));
    const outcomes = [...PRODUCTS, 'ignored' as const].filter((outcome) => counts[outcome] > 0);

    async function discard() {
        const question = { title: words.discardTitle, message: words.discardMessage, confirmLabel: words.discard };
        if (await confirm({ ...question, danger: true })) await discardImport(id).then(goBack, toast.error);
    }

    const edit = (row: ImportRow) =>
        setEditing((before) => ({ row, visible: true, opening: (before?.opening ?? 0) + 1 }));
    const isEditable = ({ outcome }: ImportRow) => outcome !== 'ignored' && outcome !== 'paused';

    const overview = (
        <>
            <OutcomeSummary detail={detail} />
            {questions.map((question) => (
                <QuestionCard key={question.id} importId={id} question={question} />
            ))}
            <PhotosCard detail={detail} />
            <ColumnsCard detail={detail} />
        </>
    );
    const header = (
        <View style={styles.header}>
            {!desktop && overview}
            <SearchField label={words.search} value={text} onChangeText={setText} />
            {outcomes.length > 1 && (
                <ChipRow>
                    <Chip label={words.all} selected={!shown} onPress={() => setChosen(undefined)} />
                    {outcomes.map((outcome) => (
                        <Chip
                            key={outcome}
                            label={`${words.outcomes[outcome]} (${counts[outcome]})`}
                            selected={outcome === shown}
                            onPress={() => setChosen(outcome)}
                        />
                    ))}
                </ChipRow>
            )}
        </View>
    );

    return (
        <Screen
            wide={desktop}
            title={words.title}
            actions={<IconButton icon="trash-outline" label={words.discard} onPress={discard} />}
            scroll={false}
            footer={
                <View style={desktop && styles.publish}>
                    <PublishButton detail={detail} />
                </View>
            }
        >
            <View style={styles.columns}>
                {desktop && (
                    <ScrollView style={styles.column} contentContainerStyle={styles.header}>
                        {overview}
                    </ScrollView>
                )}
                <View style={styles.column}>
                    <PagedList
                        query={rows}
                        header={header}
                        skeleton={<SkeletonGroup />}
                        empty={<Text color="secondary">{words.noRows}</Text>}
                        renderItem={({ row }) => (
                            <ImportRowCard row={row} onPress={isEditable(row) ? () => edit(row) : undefined} />
                        )}
                    />
                </View>
            </View>
            {editing && (
                <RowSheet importId={id} {...editing} onClose={() => setEditing({ ...editing, visible: false })} />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    header: { gap: space.smd, padding: space.md },
    columns: { flex: 1, flexDirection: 'row' },
    column: { flex: 1 },
    publish: { width: size.dialog, alignSelf: 'flex-end' },
});

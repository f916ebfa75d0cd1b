import type { ImportDetail } from '@mercado-textil/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { useSharePage } from '../../hooks/myListings/useSharePage';
import { useTexts } from '../../i18n';
import { haptics } from '../../services/haptics';
import { importRowsQuery } from '../../services/imports/imports';
import { refreshListings } from '../../services/listings';
import { goToTab } from '../../services/navigation/navigationRef';
import { Button, EmptyState, Screen, Text } from '../kit';
import { PagedList } from '../listing/PagedList';
import { ImportRowCard } from './ImportRowCard';
import { ProgressBar } from './ProgressBar';

export function ImportProgress({ detail: { progress, fileName } }: { detail: ImportDetail }) {
    const words = useTexts().imports.result;
    return (
        <Screen title={fileName}>
            <EmptyState icon="hourglass-outline" title={words.publishing} message={words.mayLeave}>
                <ProgressBar label={words.publishing} {...progress} />
                <Text variant="label" center>
                    {words.progress(progress.done, progress.total)}
                </Text>
            </EmptyState>
        </Screen>
    );
}

/** What was published, above the rows that were not. */
export function ImportResult({ detail: { id, counts, progress, fileName } }: { detail: ImportDetail }) {
    const words = useTexts().imports.result;
    const skipped = useInfiniteQuery(importRowsQuery(id, { outcome: ['skipped'] }));
    const sharePage = useSharePage();
    const isPublished = progress.total > 0;
    const figures = (['created', 'updated', 'paused', 'unchanged'] as const)
        .filter((outcome) => counts[outcome] > 0)
        .map((outcome) => words[outcome](counts[outcome]));

    useEffect(() => {
        haptics.success();
        void refreshListings();
    }, []);

    const outcome = (
        <EmptyState
            icon={isPublished ? 'checkmark-done' : 'information-circle-outline'}
            tone={isPublished ? 'success' : 'neutral'}
            title={isPublished ? words.done : words.nothing}
            message={figures.join(' · ')}
            action={isPublished && sharePage ? { ...sharePage, variant: 'secondary' } : undefined}
        />
    );
    const header = (
        <>
            {outcome}
            <Text role="heading" variant="bodyStrong" style={styles.heading}>
                {words.skipped(counts.skipped)}
            </Text>
        </>
    );
    return (
        <Screen
            title={fileName}
            scroll={counts.skipped === 0}
            footer={<Button label={words.seeListings} onPress={() => goToTab('MyListings')} />}
        >
            {counts.skipped === 0 ? (
                outcome
            ) : (
                <PagedList
                    query={skipped}
                    header={header}
                    empty={null}
                    renderItem={({ row }) => <ImportRowCard row={row} />}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: space.md, paddingBottom: space.sm } });

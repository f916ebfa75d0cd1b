import { DEFAULT_PERIOD } from '@mercado-textil/domain/api/statistics.api';
import { SALE_UNDO_HOURS } from '@mercado-textil/domain/sales/stock';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryView, Screen, SkeletonGroup, Text } from '../components/kit';
import { StaleWarning } from '../components/kit/StaleWarning';
import { PagedList } from '../components/listing/PagedList';
import { SaleRow } from '../components/sales/SaleRow';
import { DailyCard } from '../components/statistics/DailyCard';
import { ListingHeading } from '../components/statistics/ListingHeading';
import { PeriodPicker } from '../components/statistics/PeriodPicker';
import { Totals } from '../components/statistics/Totals';
import { space } from '../constants/theme';
import { useReloadWith } from '../hooks/useReloadWith';
import { useTexts } from '../i18n';
import type { ScreenProps } from '../services/navigation/types';
import { salesQuery } from '../services/sales';
import { listingStatisticsQuery } from '../services/statistics';

export default function ListingStatsScreen({ route: { params } }: ScreenProps<'ListingStats'>) {
    const { sales, statistics } = useTexts();
    const [days, setDays] = useState(params.days ?? DEFAULT_PERIOD);
    // The heading stays while another period loads.
    const figures = useQuery({ ...listingStatisticsQuery(params.id, days), placeholderData: keepPreviousData });
    const recorded = useInfiniteQuery(salesQuery(params.id, days));
    useReloadWith(recorded, figures);
    const currentFigures = { ...figures, data: figures.isPlaceholderData ? undefined : figures.data };

    return (
        <Screen title={statistics.listingTitle} scroll={false}>
            <QueryView query={figures} skeleton={<SkeletonGroup style={styles.header} />}>
                {({ listing }) => (
                    <PagedList
                        query={recorded}
                        skeleton={<SkeletonGroup />}
                        header={
                            <View style={styles.header}>
                                {!recorded.isRefetchError && <StaleWarning query={figures} />}
                                <ListingHeading listing={listing} />
                                <PeriodPicker value={days} onChange={setDays} />
                                <QueryView query={currentFigures}>
                                    {({ totals, daily }) => (
                                        <>
                                            <Totals totals={totals} />
                                            <DailyCard daily={daily} />
                                        </>
                                    )}
                                </QueryView>
                                <Text role="heading" variant="heading">
                                    {sales.title}
                                </Text>
                            </View>
                        }
                        renderItem={(sale) => <SaleRow sale={sale} listing={listing} />}
                        empty={<Text color="secondary">{sales.none}</Text>}
                        footer={
                            <Text variant="small" color="muted">
                                {sales.undoWindow(SALE_UNDO_HOURS)}
                            </Text>
                        }
                    />
                )}
            </QueryView>
        </Screen>
    );
}

const styles = StyleSheet.create({ header: { gap: space.md, padding: space.md } });

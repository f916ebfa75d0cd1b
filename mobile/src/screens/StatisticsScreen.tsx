import { DEFAULT_PERIOD } from '@mercado-textil/domain/api/statistics.api';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, Screen, SkeletonGroup } from '../components/kit';
import { PagedList } from '../components/listing/PagedList';
import { ListingFiguresRow } from '../components/statistics/ListingFiguresRow';
import { Overview } from '../components/statistics/Overview';
import { PeriodPicker } from '../components/statistics/PeriodPicker';
import { space } from '../constants/theme';
import { useTexts } from '../i18n';
import { goToTab } from '../services/navigation/navigationRef';
import { statisticsQuery } from '../services/statistics';

export default function StatisticsScreen() {
    const { statistics } = useTexts();
    const [days, setDays] = useState(DEFAULT_PERIOD);
    const query = useInfiniteQuery(statisticsQuery(days));
    const firstPage = query.data?.pages[0];

    return (
        <Screen title={statistics.title} scroll={false}>
            <PagedList
                query={query}
                skeleton={<SkeletonGroup />}
                header={
                    <View style={styles.header}>
                        <PeriodPicker value={days} onChange={setDays} />
                        {firstPage?.items.length ? <Overview {...firstPage} /> : null}
                    </View>
                }
                renderItem={(listing) => <ListingFiguresRow listing={listing} days={days} />}
                empty={
                    <EmptyState
                        icon="stats-chart-outline"
                        title={statistics.empty}
                        message={statistics.emptyHint}
                        action={{ label: statistics.toMyListings, onPress: () => goToTab('MyListings') }}
                    />
                }
            />
        </Screen>
    );
}

const styles = StyleSheet.create({ header: { gap: space.md, padding: space.md } });

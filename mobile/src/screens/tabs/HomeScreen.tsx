import type { SearchResult } from '@mercado-textil/domain';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { AwaitingConnection } from '../../components/browse/AwaitingConnection';
import { HomeControls } from '../../components/browse/HomeControls';
import { HomeHeader } from '../../components/browse/HomeHeader';
import { NoResults } from '../../components/browse/NoResults';
import { renderResult } from '../../components/browse/renderResult';
import { Screen, Text } from '../../components/kit';
import { PagedList } from '../../components/listing/PagedList';
import { useBackEndsSearch } from '../../hooks/browse/useBackEndsSearch';
import { useResults } from '../../hooks/browse/useResults';
import { useTexts } from '../../i18n';
import { useSearch } from '../../stores/search';
import { isNarrowed } from '../../utils/searchFilters';

export default function HomeScreen() {
    const { browse } = useTexts();
    const filters = useSearch();
    const { results, awaitsConnection, ...summary } = useResults(filters);
    const list = useRef<FlashListRef<SearchResult>>(null);
    useScrollToTop(list);
    useBackEndsSearch(isNarrowed(filters));
    // On leaving a search, rather than on showing one: the first would measure the page for nothing.
    useEffect(() => () => list.current?.scrollToOffset({ offset: 0, animated: false }), [filters]);

    const controls = <HomeControls filters={filters} {...summary} />;
    return (
        <Screen header={<HomeHeader filters={filters} />} scroll={awaitsConnection} padded={false}>
            {awaitsConnection ? (
                <>
                    {controls}
                    <AwaitingConnection />
                </>
            ) : (
                <PagedList
                    ref={list}
                    query={results}
                    renderItem={renderResult}
                    header={controls}
                    empty={<NoResults filters={filters} {...summary} />}
                    footer={
                        <Text variant="small" color="muted" center>
                            {browse.end}
                        </Text>
                    }
                />
            )}
        </Screen>
    );
}

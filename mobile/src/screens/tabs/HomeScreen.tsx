import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';
import { AwaitingConnection } from '../../components/browse/AwaitingConnection';
import { WithFilterRail } from '../../components/browse/FilterRail';
import { GREETING_HEIGHT } from '../../components/browse/Greeting';
import { HomeControls } from '../../components/browse/HomeControls';
import { HomeHeader } from '../../components/browse/HomeHeader';
import { useHomeStrips } from '../../components/browse/HomeStrips';
import { NoResults } from '../../components/browse/NoResults';
import { PlaceNeeded } from '../../components/browse/PlaceNeeded';
import { ResultList } from '../../components/browse/ResultList';
import { Screen, Text } from '../../components/kit';
import type { ListHandle } from '../../components/listing/PlainList';
import { useResults } from '../../hooks/browse/useResults';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useLayout } from '../../hooks/useLayout';
import { useTexts } from '../../i18n';
import { failedWith } from '../../services/ApiError';
import { endSearch, useSearch } from '../../stores/search';
import { isNarrowed } from '../../utils/searchFilters';

export default function HomeScreen() {
    const { browse } = useTexts();
    const filters = useSearch();
    const narrowed = isNarrowed(filters);
    const { wide } = useLayout();
    const results = useResults(filters);
    const [atTop, setAtTop] = useState(true);
    const strips = useHomeStrips(results, atTop);
    const list = useRef<ListHandle>(null);
    const [greetingHidden] = useState(() => new Animated.Value(0));
    useScrollToTop(list);
    useAndroidBack(narrowed, endSearch);
    // Runs on leaving a search and not on showing one, which would force a needless layout at the start.
    useEffect(
        () => () => {
            list.current?.scrollToOffset({ offset: 0, animated: false });
            greetingHidden.setValue(0);
        },
        [filters, greetingHidden],
    );

    function followScroll(offset: number) {
        greetingHidden.setValue(Math.min(Math.max(offset, 0), GREETING_HEIGHT));
        setAtTop(offset < GREETING_HEIGHT);
    }

    const controls = <HomeControls results={results} />;
    if (results.awaitsConnection || failedWith(results.pages.error, 'place_needed')) {
        return (
            <Screen wide header={<HomeHeader filters={filters} />} padded={false}>
                <WithFilterRail results={results}>
                    {controls}
                    {results.awaitsConnection ? <AwaitingConnection /> : <PlaceNeeded />}
                </WithFilterRail>
            </Screen>
        );
    }
    return (
        <Screen
            wide
            header={<HomeHeader filters={filters} greetingHidden={wide ? undefined : greetingHidden} />}
            scroll={false}
        >
            <WithFilterRail results={results}>
                <ResultList
                    ref={list}
                    results={results}
                    strips={strips}
                    coveredTop={narrowed || wide ? 0 : GREETING_HEIGHT}
                    onScroll={followScroll}
                    header={controls}
                    empty={<NoResults results={results} />}
                    footer={
                        <Text variant="small" color="muted" center>
                            {browse.end}
                        </Text>
                    }
                />
            </WithFilterRail>
        </Screen>
    );
}

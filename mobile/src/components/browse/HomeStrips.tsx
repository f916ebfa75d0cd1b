import type { ListingCard } from '@mercado-textil/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { Results } from '../../hooks/browse/useResults';
import { useNearby, useViewedListings } from '../../hooks/browse/useStrips';
import { useTexts } from '../../i18n';
import { readOrigin, useOrigin } from '../../stores/origin';
import { changeSearch } from '../../stores/search';
import { useViewed } from '../../stores/viewed';
import { isNarrowed } from '../../utils/searchFilters';
import { Button } from '../kit';
import { ListingStrip } from './ListingStrip';

/** The lines of cards above each strip. Both are past the first screen, so that neither moves it on arriving. */
const LINES_BEFORE = { nearby: 3, viewed: 5 };
/** With fewer listings than this, a strip would only repeat them. */
const FEWEST_LISTINGS = 12;

function NearbyStrip({ listings, needsPlace }: { listings: ListingCard[]; needsPlace: boolean }) {
    const { strips, distance } = useTexts().browse;
    const navigation = useNavigation();
    const origin = readOrigin(useOrigin());
    const action = needsPlace
        ? { label: distance.choose, onPress: () => navigation.navigate('Distance', { nearestFirst: true }) }
        : { label: strips.seeMore, onPress: () => changeSearch({ sort: 'nearest' }) };
    return (
        <ListingStrip
            title={strips.nearby}
            subtitle={needsPlace || !origin ? strips.invite : strips.around(origin.municipality)}
            action={<Button compact variant={needsPlace ? 'secondary' : 'ghost'} {...action} />}
            listings={listings}
        />
    );
}

function ViewedStrip() {
    const { strips } = useTexts().browse;
    const listings = useViewedListings();
    return listings.length > 0 ? <ListingStrip title={strips.viewed} listings={listings} /> : null;
}

/** The front page's strips, for `ResultList`. Their listings are asked for only once its own have arrived. */
export function useHomeStrips({ filters, firstPage }: Results, atTop: boolean) {
    const { kind } = filters;
    const wanted = !isNarrowed(filters) && !filters.sort && (firstPage?.items.length ?? 0) >= FEWEST_LISTINGS;
    const { listings, needsPlace } = useNearby(kind, wanted ? firstPage?.items : undefined);
    const hasNearby = wanted && (needsPlace || listings.length > 0);
    const anyViewed = useViewed(({ ids }) => ids.length > 0);
    // Appearing above a reader who comes back from their first listing, it would push that listing away.
    const [viewedAtTop, setViewedAtTop] = useState(anyViewed);
    if (atTop && viewedAtTop !== anyViewed) setViewedAtTop(anyViewed);
    const hasViewed = wanted && viewedAtTop;
    return useMemo(
        () => ({
            [LINES_BEFORE.nearby]: hasNearby && <NearbyStrip listings={listings} needsPlace={needsPlace} />,
            [LINES_BEFORE.viewed]: hasViewed && <ViewedStrip />,
        }),
        [hasNearby, hasViewed, listings, needsPlace],
    );
}

import type { Business, SearchFilters } from '@mercado-textil/domain';
import { SEARCH_TEXT_MAX } from '@mercado-textil/domain/api/searchLimits';
import { cleanLine } from '@mercado-textil/domain/text';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useResults } from '../../hooks/browse/useResults';
import { useDebounced } from '../../hooks/useDebounced';
import { useTexts } from '../../i18n';
import { NO_FILTERS, isNarrowed, canonicalSearch, withChanges } from '../../utils/searchFilters';
import { EmptyState, SearchField } from '../kit';
import { FilterChips } from './FilterChips';
import { KindToggle } from './KindToggle';
import { PosterBanner } from './PosterBanner';
import { ResultList } from './ResultList';
import { CorrectionNotice, FallbackNotice } from './SearchNotices';

/** A business's listings, with a search of their own. It starts from `search`, if one led here. */
export function PosterListings({ poster, search }: { poster: Business; search?: SearchFilters }) {
    const words = useTexts().browse.poster;
    const [chosen, setChosen] = useState(search);
    const [typed, setTyped] = useState(search?.q ?? '');
    const q = useDebounced(cleanLine(typed));
    const own = useMemo(() => canonicalSearch({ ...(chosen ?? NO_FILTERS), q }), [chosen, q]);
    const results = useResults(useMemo(() => ({ ...own, ownerId: poster.id }), [own, poster.id]));
    const { counts, exactCounts } = results;
    const { kind } = own;
    // A business that only buys opens on its requests.
    if (!chosen && !q && counts?.total === 0 && counts.otherKind > 0) setChosen({ kind: 'request' });

    function change(changes: Partial<SearchFilters>) {
        if ('q' in changes) setTyped(changes.q ?? '');
        else setChosen(withChanges(own, changes));
    }

    function showAll() {
        setTyped('');
        setChosen({ kind });
    }

    const header = (
        <View style={styles.header}>
            <View style={styles.top}>
                <PosterBanner poster={poster} />
                <View>
                    <SearchField
                        label={words.search}
                        maxLength={SEARCH_TEXT_MAX}
                        value={typed}
                        onChangeText={setTyped}
                    />
                    <KindToggle
                        kind={kind}
                        counts={{ total: counts?.total, otherKind: exactCounts?.otherKind }}
                        onChange={(other) => change({ kind: other })}
                    />
                </View>
            </View>
            <FilterChips results={results} onChange={change} />
            <CorrectionNotice results={results} />
            <FallbackNotice results={results} plain />
        </View>
    );
    const empty = isNarrowed(own) ? (
        <EmptyState
            icon="search-outline"
            title={words.noMatches}
            action={{ label: words.showAll, variant: 'secondary', onPress: showAll }}
        />
    ) : (
        <EmptyState icon="storefront-outline" title={words.none[kind]} />
    );
    return <ResultList results={results} header={header} empty={empty} />;
}

const styles = StyleSheet.create({
    header: { paddingBottom: space.xs },
    top: { gap: space.smd, padding: space.md, paddingBottom: space.sm },
});

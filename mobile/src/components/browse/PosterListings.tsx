import type { Kind, Poster } from '@mercado-textil/domain';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useResults } from '../../hooks/browse/useResults';
import { useTexts } from '../../i18n';
import { EmptyState } from '../kit';
import { PagedList } from '../listing/PagedList';
import { KindToggle } from './KindToggle';
import { PosterBanner } from './PosterBanner';
import { renderResult } from './renderResult';

export function PosterListings({ poster }: { poster: Poster }) {
    const { browse } = useTexts();
    const [chosen, setChosen] = useState<Kind>();
    const kind = chosen ?? 'offer';
    const { results, counts } = useResults(useMemo(() => ({ kind, ownerId: poster.id }), [kind, poster.id]));
    // A business that only buys opens on its requests.
    if (!chosen && counts?.total === 0 && counts.otherKind > 0) setChosen('request');

    return (
        <PagedList
            query={results}
            renderItem={renderResult}
            header={
                <View style={styles.header}>
                    <PosterBanner poster={poster} />
                    <KindToggle kind={kind} counts={counts} onChange={setChosen} />
                </View>
            }
            empty={<EmptyState icon="storefront-outline" title={browse.poster.none[kind]} />}
        />
    );
}

const styles = StyleSheet.create({ header: { gap: space.smd, padding: space.md, paddingBottom: space.smd } });

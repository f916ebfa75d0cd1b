import { useQueries, useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { Comparison } from '../components/compare/Comparison';
import { ReplyConsent } from '../components/contact/ReplyConsent';
import { EmptyState, QueryView, Screen, Text, TipBox } from '../components/kit';
import { RiskWarning } from '../components/trust/RiskWarning';
import { space } from '../constants/theme';
import { MOST_COMPARED } from '../hooks/interest/useCompared';
import { useTexts } from '../i18n';
import { isFinal } from '../services/ApiError';
import { notesQuery } from '../services/favorites';
import { listingQuery } from '../services/listings';
import { goToTab } from '../services/navigation/navigationRef';
import type { ScreenProps } from '../services/navigation/types';

export default function CompareScreen({ route: { params } }: ScreenProps<'Compare'>) {
    const { common, favorites } = useTexts();
    const words = favorites.compare;
    const ids = [...new Set(params.ids.split(','))].slice(0, MOST_COMPARED);
    const queries = useQueries({ queries: ids.map(listingQuery) });
    const notes = useQuery(notesQuery(ids)).data ?? {};
    const open = queries.filter(({ error }) => !isFinal(error));
    const waiting = open.find(({ data }) => !data);
    const listings = open.flatMap(({ data }) => data ?? []);

    return (
        <Screen title={words.title} padded={false}>
            {listings.length > 0 && open.length < queries.length && (
                <View style={styles.padded}>
                    <TipBox tone="info" icon="information-circle-outline" message={words.someGone} />
                </View>
            )}
            {waiting ? (
                <View style={styles.padded}>
                    <QueryView query={waiting}>{() => null}</QueryView>
                </View>
            ) : listings.length > 0 ? (
                <>
                    <Comparison listings={listings} notes={notes} />
                    <View style={styles.padded}>
                        {listings
                            .filter(({ warnings }) => warnings?.length)
                            .map(({ id, title, warnings }) => (
                                <View key={id} style={styles.warning}>
                                    <Text variant="label">{title}</Text>
                                    <RiskWarning signals={warnings} />
                                </View>
                            ))}
                        <ReplyConsent />
                    </View>
                </>
            ) : (
                <EmptyState
                    icon="git-compare-outline"
                    title={words.allGone}
                    action={{ label: common.tabs.Favorites, onPress: () => goToTab('Favorites') }}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({ padded: { gap: space.sm, padding: space.md }, warning: { gap: space.xs } });

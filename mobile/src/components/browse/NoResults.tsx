import { type ReplyOf, type SearchFilters, type api, otherKind } from '@mercado-textil/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useActiveFilters } from '../../hooks/useActiveFilters';
import { useLargeText } from '../../hooks/useTextScale';
import { useLanguage, useTexts } from '../../i18n';
import { requireAccount } from '../../navigation/signInFlow';
import { filterOfFields, formatCount } from '../../services/browse/activeFilters';
import { isNarrowed } from '../../services/browse/filters';
import { changeSearch, endSearch } from '../../stores/search';
import { Button, Card, EmptyState, IconDisc, Text, toast } from '..';

interface NoResultsProps {
    filters: SearchFilters;
    counts?: ReplyOf<typeof api.searchCounts>;
    correctedQuery?: string;
}

/** The ways on from a search that found nothing, the likeliest first. */
export function NoResults({ filters, counts, correctedQuery }: NoResultsProps) {
    const { common, browse } = useTexts();
    const language = useLanguage();
    const largeText = useLargeText();
    const navigation = useNavigation();
    const active = useActiveFilters(filters);
    const { empty } = browse;
    const { kind } = filters;
    const relax = counts?.relax && { ...filterOfFields(counts.relax.keys, active), total: counts.relax.total };

    async function post() {
        try {
            // It needs the trade's vocabulary, which Home does not load.
            const { listingFromSearch } = await import('../../screens/withVocabulary');
            const prefill = listingFromSearch({ ...filters, q: correctedQuery ?? filters.q }, language, empty);
            requireAccount(() => navigation.navigate('Post', { prefill }));
        } catch {
            toast.error(common.errors.offline);
        }
    }

    if (!isNarrowed(filters)) {
        const onPress = () => requireAccount(() => navigation.navigate('Post', { prefill: { kind } }));
        return (
            <EmptyState
                icon="storefront-outline"
                title={empty.none[kind]}
                message={empty.beFirst}
                action={{ label: empty.postFirst, onPress }}
            />
        );
    }

    return (
        <View style={styles.ways}>
            <Card style={styles.card}>
                <View style={styles.line}>
                    {!largeText && <IconDisc name="search-outline" />}
                    <Text role="heading" variant="bodyStrong" style={styles.grow}>
                        {empty.title}
                    </Text>
                </View>
                <View>
                    {relax && (
                        <Button
                            compact
                            variant="secondary"
                            label={empty.relax(relax.label, browse.count(formatCount(relax.total)))}
                            onPress={() => changeSearch(relax.removal)}
                        />
                    )}
                    {counts?.otherKind ? (
                        <Button
                            compact
                            variant={relax ? 'ghost' : 'secondary'}
                            label={empty.otherSide(browse.kinds[otherKind(kind)], formatCount(counts.otherKind))}
                            onPress={() => changeSearch({ kind: otherKind(kind) })}
                        />
                    ) : null}
                    <Button
                        compact
                        variant={relax || counts?.otherKind ? 'ghost' : 'secondary'}
                        label={empty.clear}
                        onPress={endSearch}
                    />
                </View>
            </Card>
            <Text variant="small" color="secondary" center>
                {empty.invite[kind]}
            </Text>
            <Button icon="megaphone-outline" label={empty.post[kind]} onPress={post} />
        </View>
    );
}

const styles = StyleSheet.create({
    ways: { gap: space.smd },
    card: { paddingBottom: space.smd },
    line: { flexDirection: 'row', alignItems: 'center', gap: space.smd },
    grow: { flex: 1 },
});

import { formatNumber } from '@mercado-textil/domain/amounts';
import { otherKind } from '@mercado-textil/domain/listing/terms';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import type { Results } from '../../hooks/browse/useResults';
import { useLargeText } from '../../hooks/useTextScale';
import { useTexts } from '../../i18n';
import { requireAccount } from '../../services/navigation/signInFlow';
import { changeSearch, endSearch } from '../../stores/search';
import { isNarrowed } from '../../utils/searchFilters';
import { Button, Card, EmptyState, IconDisc, Text } from '../kit';
import { RelaxButton } from './RelaxButton';

/** What to try after a search that found nothing, the most promising first. */
export function NoResults({ results }: { results: Results }) {
    const { filters, exactCounts: counts, firstPage } = results;
    const { browse } = useTexts();
    const largeText = useLargeText();
    const navigation = useNavigation();
    const { empty } = browse;
    const { kind } = filters;
    const relax = counts?.relax;

    const search = { ...filters, q: firstPage?.correctedQuery ?? filters.q };
    const post = () => requireAccount(() => navigation.navigate('Post', { search }));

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
                    <RelaxButton results={results} variant="secondary" />
                    {counts?.otherKind ? (
                        <Button
                            compact
                            variant={relax ? 'ghost' : 'secondary'}
                            label={empty.otherSide(browse.kinds[otherKind(kind)], formatNumber(counts.otherKind))}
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

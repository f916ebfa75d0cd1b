import type { SavedSearch } from '@mercado-textil/domain';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useActiveFilters } from '../../hooks/useActiveFilters';
import { useTexts } from '../../i18n';
import { goToTab } from '../../navigation/navigationRef';
import { deleteSavedSearch } from '../../services/browse/savedSearches';
import { setSearch } from '../../stores/search';
import { CATEGORY_LOOKS, Card, IconButton, IconDisc, Row } from '..';

export function SavedSearchCard({ search }: { search: SavedSearch }) {
    const { browse } = useTexts();
    const { q, kind, category } = search.filters;
    const labels = useActiveFilters(search.filters).map(({ label }) => label);
    const [name = browse.kinds[kind], ...details] = q ? [q, ...labels] : labels;
    const { icon, tone } = category ? CATEGORY_LOOKS[category] : ({ icon: 'search-outline', tone: 'brand' } as const);

    function run() {
        setSearch(search.filters);
        goToTab('Home');
    }

    return (
        <Card flush style={styles.card}>
            <View style={styles.grow}>
                <Row
                    label={name}
                    hint={[...details, browse.kinds[kind]].join(' · ')}
                    leading={<IconDisc name={icon} tone={tone} />}
                    trailing={null}
                    onPress={run}
                />
            </View>
            <IconButton
                icon="trash-outline"
                color="muted"
                label={browse.saved.delete(name)}
                onPress={() => deleteSavedSearch(search)}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.xs, paddingRight: space.xs },
    grow: { flex: 1 },
});

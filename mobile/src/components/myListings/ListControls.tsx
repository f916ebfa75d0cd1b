import { StyleSheet, View } from 'react-native';
import { size, space } from '../../constants/theme';
import type { MyListings } from '../../hooks/myListings/useMyListings';
import { useTabNames } from '../../hooks/myListings/useTabNames';
import { useLayout } from '../../hooks/useLayout';
import { useTexts } from '../../i18n';
import { STATUS_TABS, filterMyListings, startSelecting, useMyListingsView } from '../../stores/myListingsView';
import { Button, SearchField, Segmented } from '../kit';
import { TableHead } from './OwnListingsTable';
import { SelectAll } from './SelectAll';

// With fewer, they all show in a short scroll.
const SEARCH_FROM = 5;

/** Above the rows: the search box, the tabs, and the ways to select many. */
export function ListControls({ listings, total = 0, countOf }: MyListings) {
    const words = useTexts().myListings;
    const { tab, search, selection } = useMyListingsView();
    const { wide } = useLayout();
    const tabNames = useTabNames(countOf('sold'));
    const rows = listings.data?.pages[0]?.items.length ?? 0;

    return (
        <View style={wide ? styles.stack : rows < 2 && styles.spaced}>
            <View style={[styles.stack, wide && styles.sideBySide]}>
                {(total >= SEARCH_FROM || search !== '') && (
                    <SearchField
                        label={words.search}
                        value={search}
                        onChangeText={(text) => filterMyListings({ search: text })}
                        style={wide && styles.search}
                    />
                )}
                <View style={wide && styles.tabs}>
                    <Segmented
                        tabs
                        label={words.title}
                        options={STATUS_TABS.map((value) => ({
                            value,
                            label: tabNames[value],
                            count: countOf(value) ?? '…',
                        }))}
                        value={tab}
                        onChange={(value) => filterMyListings({ tab: value })}
                    />
                </View>
            </View>
            {wide && rows > 0 && <TableHead />}
            {!wide && rows > 1 && (
                <View style={styles.selecting}>
                    <SelectAll />
                    {!selection && (
                        <Button compact variant="ghost" label={words.selection.some} onPress={startSelecting} />
                    )}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    stack: { gap: space.smd },
    spaced: { paddingBottom: space.md },
    sideBySide: { flexDirection: 'row', alignItems: 'center' },
    search: { flex: 1 },
    tabs: { flex: 1, maxWidth: size.dialog },
    selecting: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', marginHorizontal: -space.sm },
});

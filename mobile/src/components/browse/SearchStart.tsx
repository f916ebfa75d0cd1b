import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useSavedSearches } from '../../hooks/browse/useSavedSearches';
import { useTexts } from '../../i18n';
import { requireAccount } from '../../services/navigation/signInFlow';
import { forgetSearch, forgetSearches } from '../../stores/search';
import { Button, Chip, ChipRow, Icon, Row, RowGroup, Text } from '../kit';
import { RemovableRow } from './RemovableRow';
import { SavedSearchRow } from './SavedSearchRow';

// Listings are written in Spanish, whatever the app's language.
const EXAMPLES = ['mezclilla 14 oz', 'over', 'recta Juki', 'cierres', 'maquila de playeras'];
// Few enough that both kinds show without scrolling.
const RECENT_SHOWN = 4;
const SAVED_SHOWN = 3;

/** What Search offers before anything is typed. */
export function SearchStart({ recent, onSearch }: { recent: string[]; onSearch: (text: string) => void }) {
    const { common, browse } = useTexts();
    const navigation = useNavigation();
    const saved = useSavedSearches().slice(0, SAVED_SHOWN);

    return (
        <>
            {recent.length > 0 ? (
                <View>
                    <RowGroup title={browse.search.recent}>
                        {recent.slice(0, RECENT_SHOWN).map((text) => (
                            <RemovableRow
                                key={text}
                                label={text}
                                leading={<Icon name="time-outline" color="muted" />}
                                onPress={() => onSearch(text)}
                                remove={{
                                    icon: 'close',
                                    label: common.remove(text),
                                    onPress: () => forgetSearch(text),
                                }}
                            />
                        ))}
                    </RowGroup>
                    <Button compact variant="ghost" label={browse.search.forgetAll} onPress={forgetSearches} />
                </View>
            ) : (
                <View>
                    <Text role="heading" variant="label" color="muted" style={styles.caption}>
                        {browse.search.examples}
                    </Text>
                    <ChipRow>
                        {EXAMPLES.map((text) => (
                            <Chip key={text} label={text} onPress={() => onSearch(text)} />
                        ))}
                    </ChipRow>
                </View>
            )}
            <RowGroup>
                <Row
                    icon="grid-outline"
                    label={browse.categories.allLabel}
                    onPress={() => navigation.navigate('Categories')}
                />
                <Row
                    icon="bookmarks-outline"
                    label={browse.saved.title}
                    onPress={() => requireAccount(() => navigation.navigate('SavedSearches'))}
                />
                {saved.map((search) => (
                    <SavedSearchRow key={search.id} search={search} />
                ))}
            </RowGroup>
        </>
    );
}

const styles = StyleSheet.create({
    caption: { paddingHorizontal: space.sm, paddingBottom: space.xs },
});

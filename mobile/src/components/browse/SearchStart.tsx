import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useTexts } from '../../i18n';
import { requireAccount } from '../../navigation/signInFlow';
import { forgetSearch, forgetSearches } from '../../stores/search';
import { Button, Chip, ChipRow, Icon, IconButton, Row, RowGroup, Text } from '..';

// Listings are written in Spanish, whatever the app's language.
const EXAMPLES = ['mezclilla 14 oz', 'over', 'recta Juki', 'cierres', 'maquila de playeras'];

/** What Search offers before anything is typed. */
export function SearchStart({ recent, onSearch }: { recent: string[]; onSearch: (text: string) => void }) {
    const { common, browse } = useTexts();
    const navigation = useNavigation();

    return (
        <>
            {recent.length > 0 ? (
                <View>
                    <RowGroup title={browse.search.recent}>
                        {recent.map((text) => (
                            <View key={text} style={styles.recent}>
                                <View style={styles.grow}>
                                    <Row
                                        label={text}
                                        leading={<Icon name="time-outline" color="muted" />}
                                        trailing={null}
                                        onPress={() => onSearch(text)}
                                    />
                                </View>
                                <IconButton
                                    icon="close"
                                    color="muted"
                                    label={common.remove(text)}
                                    onPress={() => forgetSearch(text)}
                                />
                            </View>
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
            </RowGroup>
        </>
    );
}

const styles = StyleSheet.create({
    recent: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
    grow: { flex: 1 },
    caption: { paddingHorizontal: space.sm, paddingBottom: space.xs },
});

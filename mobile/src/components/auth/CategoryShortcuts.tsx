import type { Category } from '@mercado-textil/domain';
import { CATEGORY_NAMES } from '@mercado-textil/domain/catalog/catalog';
import { CATEGORIES } from '@mercado-textil/domain/listing/terms';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../constants/theme';
import { useLanguage, useTexts } from '../../i18n';
import { goToTab } from '../../services/navigation/navigationRef';
import { cancelSignIn } from '../../services/navigation/signInFlow';
import { setSearch } from '../../stores/search';
import { Icon, Pressable, Text } from '../kit';
import { CATEGORY_LOOKS } from '../listing/categoryLook';

function browseAsGuest(category: Category): void {
    setSearch({ kind: 'offer', category });
    cancelSignIn();
    goToTab('Home');
}

/** What is sold, drawn on the brand's gradient. Each category opens its listings with no account. */
export function CategoryShortcuts() {
    const language = useLanguage();
    const { auth } = useTexts();
    return (
        <View style={styles.line}>
            {CATEGORIES.map((category) => {
                const name = CATEGORY_NAMES[category].short[language];
                return (
                    <Pressable
                        key={category}
                        aria-label={auth.seeListings(name)}
                        onPress={() => browseAsGuest(category)}
                        style={styles.tile}
                    >
                        <Icon name={CATEGORY_LOOKS[category].icon} size="lg" color="onBrand" />
                        <Text variant="label" color="onBrand">
                            {name}
                        </Text>
                    </Pressable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    line: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, paddingTop: space.sm },
    tile: { flexGrow: 1, minWidth: size.touch, alignItems: 'center', gap: space.xxs, padding: space.xs },
});

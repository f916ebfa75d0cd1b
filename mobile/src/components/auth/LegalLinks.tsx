import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../constants/theme';
import { useTexts } from '../../i18n';
import { Pressable, Text } from '../kit';

export function LegalLinks() {
    const { auth, account } = useTexts();
    const navigation = useNavigation();
    return (
        <View style={styles.foot}>
            <Text variant="small" color="onBrandMuted" center>
                {auth.agreement}
            </Text>
            <View style={styles.links}>
                {(['terms', 'privacy'] as const).map((page) => (
                    <Pressable key={page} onPress={() => navigation.navigate('Legal', { page })} style={styles.link}>
                        <Text variant="label" color="onBrand" style={styles.underlined}>
                            {account.legal[page]}
                        </Text>
                    </Pressable>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    foot: { marginTop: 'auto' },
    links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.md },
    link: { minHeight: size.touch, justifyContent: 'center' },
    underlined: { textDecorationLine: 'underline' },
});

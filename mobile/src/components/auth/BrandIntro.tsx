import { APP_NAME } from '@mercado-textil/domain';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../constants/theme';
import { useTexts } from '../../i18n';
import { Logo, Text } from '..';

export function BrandIntro() {
    return (
        <View style={styles.intro}>
            <Logo size={size.touch + space.xl} />
            <Text role="heading" variant="display" color="onBrand" center style={styles.name}>
                {APP_NAME}
            </Text>
            <Text color="onBrandMuted" center>
                {useTexts().auth.tagline}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    intro: { marginTop: 'auto', alignItems: 'center', gap: space.xs, paddingBottom: space.sm },
    name: { paddingTop: space.sm },
});

import { APP_NAME } from '@mercado-textil/domain/brand';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { size, space } from '../../constants/theme';
import { useKeyboardShown } from '../../hooks/useKeyboardShown';
import { useTexts } from '../../i18n';
import { Logo, Text } from '../kit';
import { CategoryShortcuts } from './CategoryShortcuts';

// A browser's page is shorter than this while the keyboard is open, and the form needs the room.
const ROOMY_HEIGHT = 480;

export function BrandIntro() {
    const { tagline } = useTexts().auth;
    const short = useWindowDimensions().height < ROOMY_HEIGHT;
    if (useKeyboardShown() || short) return null;
    return (
        <View style={styles.intro}>
            <Logo size={size.touch + space.sm} />
            <Text role="heading" variant="display" color="onBrand" center style={styles.name}>
                {APP_NAME}
            </Text>
            <Text color="onBrandMuted" center>
                {tagline}
            </Text>
            <CategoryShortcuts />
        </View>
    );
}

const styles = StyleSheet.create({
    intro: { marginTop: 'auto', alignItems: 'center', gap: space.xs },
    name: { paddingTop: space.xs },
});

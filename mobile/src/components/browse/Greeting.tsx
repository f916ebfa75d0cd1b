import { APP_NAME } from '@mercado-textil/domain/brand';
import { StyleSheet, View } from 'react-native';
import { FIXED_TEXT_SCALE_MAX, size, space } from '../../constants/theme';
import { useServerInfo } from '../../hooks/useServerInfo';
import { useTexts } from '../../i18n';
import { useUser } from '../../stores/session';
import { NotificationBell } from '../interest/NotificationBell';
import { Logo, Text } from '../kit';

export const HEADER_LINE = { numberOfLines: 1, maxFontSizeMultiplier: FIXED_TEXT_SCALE_MAX };

/** Includes the gap under the greeting. */
export const GREETING_HEIGHT = size.touch + space.sm;

/** Greets the member by name, or says that the listings are samples. */
export function GreetingWords() {
    const { browse } = useTexts();
    const name = useUser()?.businessName ?? APP_NAME;
    const demo = useServerInfo().data?.demo;
    return (
        <View style={styles.words}>
            <Text {...HEADER_LINE} variant="caption" color={demo ? 'amber' : 'onBrandMuted'}>
                {demo ? browse.demo : browse.greeting(new Date().getHours())}
            </Text>
            <Text {...HEADER_LINE} role="heading" variant="heading" color="onBrand">
                {name}
            </Text>
        </View>
    );
}

export function Greeting() {
    return (
        <View style={styles.line}>
            <Logo size={size.touch - space.sm} />
            <GreetingWords />
            <NotificationBell />
        </View>
    );
}

const styles = StyleSheet.create({
    line: {
        height: GREETING_HEIGHT,
        paddingBottom: space.sm,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
    },
    words: { flex: 1 },
});

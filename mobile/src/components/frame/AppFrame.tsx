import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { size } from '../../constants/theme';
import { useKeyboardShown } from '../../hooks/useKeyboardShown';
import { useOnline } from '../../hooks/useOnline';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { WindowInsets } from '../kit/windowInsets';
import { OfflineStrip } from './OfflineStrip';

/** What every screen gets: room for the keyboard, a readable width on a desktop, and the offline strip. */
export function AppFrame({ children }: { children: ReactNode }) {
    const styles = useStyles();
    const { scheme } = useTheme();
    const online = useOnline();
    const typing = useKeyboardShown();
    const insets = useSafeAreaInsets();
    // The strip takes the status bar's place, and the keyboard the home bar's.
    const insetsLeft = useMemo(
        () => ({ ...insets, top: online ? insets.top : 0, bottom: typing ? 0 : insets.bottom }),
        [online, typing, insets],
    );

    return (
        <KeyboardAvoidingView behavior="padding" style={styles.window}>
            <StatusBar style={online && scheme === 'light' ? 'dark' : 'light'} />
            <View role="main" style={styles.page}>
                {!online && <OfflineStrip />}
                <WindowInsets value={insets}>
                    <SafeAreaInsetsContext value={insetsLeft}>{children}</SafeAreaInsetsContext>
                </WindowInsets>
            </View>
        </KeyboardAvoidingView>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    window: { flex: 1, alignItems: 'center', backgroundColor: colors.inset },
    page: {
        flex: 1,
        width: '100%',
        maxWidth: size.page,
        backgroundColor: colors.page,
        boxShadow: `0 0 0 1px ${colors.hairline}`,
    },
}));

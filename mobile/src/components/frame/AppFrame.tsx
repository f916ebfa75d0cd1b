import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardShown } from '../../hooks/useKeyboardShown';
import { useOnline } from '../../hooks/useOnline';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { useTexts } from '../../i18n';
import { useUser } from '../../stores/session';
import { TapShield } from '../kit/TapShield';
import { WindowInsets } from '../kit/windowInsets';
import { StatusStrip } from './StatusStrip';

function useStatus() {
    const { common, trust } = useTexts();
    const suspended = useUser()?.status === 'suspended';
    if (!useOnline()) return { icon: 'cloud-offline-outline', message: common.offlineBanner } as const;
    return suspended ? ({ icon: 'hand-left-outline', message: trust.suspension.banner } as const) : undefined;
}

/** What every screen gets: room for the keyboard, the status strip, and what stands at its `side` on a wide window. */
export function AppFrame({ side, children }: { side?: ReactNode; children: ReactNode }) {
    const styles = useStyles();
    const { scheme } = useTheme();
    const status = useStatus();
    const hasStrip = status !== undefined;
    const typing = useKeyboardShown();
    const insets = useSafeAreaInsets();
    // The strip takes the status bar's place, and the keyboard the home bar's.
    const insetsLeft = useMemo(
        () => ({ ...insets, top: hasStrip ? 0 : insets.top, bottom: typing ? 0 : insets.bottom }),
        [hasStrip, typing, insets],
    );

    return (
        <KeyboardAvoidingView behavior="padding" style={styles.window}>
            <StatusBar style={!hasStrip && scheme === 'light' ? 'dark' : 'light'} />
            {side}
            <View role="main" style={styles.page}>
                {status && <StatusStrip {...status} />}
                <WindowInsets value={insets}>
                    <SafeAreaInsetsContext value={insetsLeft}>{children}</SafeAreaInsetsContext>
                </WindowInsets>
                <TapShield zone="screen" />
            </View>
        </KeyboardAvoidingView>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    window: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
    page: { flex: 1 },
}));

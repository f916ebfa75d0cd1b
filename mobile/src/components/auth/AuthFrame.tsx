import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '../../constants/theme';
import { useSignInReason } from '../../hooks/auth/useSignInReason';
import { useTexts } from '../../i18n';
import { BrandGradient, IconButton, LightStatusBar } from '../kit';
import { SignInReasonCard } from './SignInReasonCard';

interface AuthFrameProps {
    /** In place of the back button, at the far end of the bar. */
    action?: ReactNode;
    onBack?: () => void;
    children: ReactNode;
}

/** The gradient page of every sign-in step. */
export function AuthFrame({ action, onBack, children }: AuthFrameProps) {
    const { top, bottom } = useSafeAreaInsets();
    const { common, leads } = useTexts();
    const reason = useSignInReason();
    const navigation = useNavigation();
    return (
        <BrandGradient style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
            <LightStatusBar />
            <View style={[styles.bar, action ? styles.atEnd : null]}>
                {action ?? (
                    <IconButton
                        icon="arrow-back"
                        color="onBrand"
                        label={common.back}
                        onPress={onBack ?? navigation.goBack}
                    />
                )}
            </View>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.stage}>
                <View style={styles.column}>
                    {reason && <SignInReasonCard reason={reason} title={leads.signIn.reason[reason.purpose]} />}
                    {children}
                </View>
            </ScrollView>
        </BrandGradient>
    );
}

const styles = StyleSheet.create({
    page: { flex: 1 },
    bar: { flexDirection: 'row', padding: space.xs },
    atEnd: { justifyContent: 'flex-end' },
    stage: { flexGrow: 1, alignItems: 'center', paddingHorizontal: space.md, paddingBottom: space.md },
    column: { flexGrow: 1, width: '100%', maxWidth: size.dialog, gap: space.md },
});

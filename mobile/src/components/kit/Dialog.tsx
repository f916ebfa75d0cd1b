import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { size, space } from '../../constants/theme';
import { useBackCloses } from '../../hooks/useBackCloses';
import { useOverlay } from '../../hooks/useOverlay';
import { makeStyles } from '../../hooks/useTheme';
import { useTexts } from '../../i18n';
import { useQuestion } from '../../stores/dialog';
import { Button } from './Button';
import { Card } from './Card';
import { TapShield } from './TapShield';
import { Text } from './Text';

interface DialogProps {
    visible: boolean;
    title: string;
    message?: string;
    /** The back button or Escape was pressed. */
    onClose: () => void;
    /** Fields and buttons. */
    children: ReactNode;
}

/** For a yes or no, call `confirm` instead. */
export function Dialog({ visible, title, message, onClose, children }: DialogProps) {
    const styles = useStyles();
    useBackCloses(visible, onClose);
    useOverlay(visible);
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            visible={visible}
            aria-label={title}
            onRequestClose={onClose}
        >
            <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
                <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.stage}>
                    <Card style={styles.card}>
                        <Text role="heading" variant="heading">
                            {title}
                        </Text>
                        {message ? <Text color="secondary">{message}</Text> : null}
                        <View style={styles.content}>{children}</View>
                    </Card>
                </ScrollView>
                <TapShield zone="screen" />
            </KeyboardAvoidingView>
        </Modal>
    );
}

/** Shows the question of `confirm`. */
export function ConfirmHost() {
    const { common } = useTexts();
    const question = useQuestion(({ open }) => open);
    if (!question) return null;
    const { title, message, confirmLabel, cancelLabel = common.cancel, danger, answer } = question;
    return (
        <Dialog visible title={title} message={message} onClose={() => answer(false)}>
            <Button label={confirmLabel} variant={danger ? 'danger' : 'primary'} onPress={() => answer(true)} />
            <Button label={cancelLabel} variant="ghost" onPress={() => answer(false)} />
        </Dialog>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    stage: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: space.md,
        paddingVertical: space.xxl,
    },
    card: { width: '100%', maxWidth: size.dialog, padding: space.lg, paddingBottom: space.md },
    content: { gap: space.sm, paddingTop: space.sm },
}));

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Divider } from '..';
import { space } from '../../constants/theme';
import { useOnline } from '../../hooks/useOnline';
import { useTexts } from '../../i18n';
import { type Decision, decide } from '../../services/moderation';
import type { ButtonProps } from '../Button';

/** The divided footer of a card. */
export function CardActions({ children }: { children: ReactNode }) {
    return (
        <>
            <Divider />
            <View style={styles.actions}>{children}</View>
        </>
    );
}

export function CardAction(button: ButtonProps) {
    const { noConnection } = useTexts().common;
    const online = useOnline();
    return (
        <Button compact variant="ghost" disabledReason={!online && noConnection} style={styles.action} {...button} />
    );
}

export function DecisionAction({ decision, targetId }: { decision: Decision; targetId: string }) {
    const { label } = useTexts().trust.moderation[decision];
    return <CardAction label={label} onPress={() => decide(decision, targetId)} />;
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', flexWrap: 'wrap', padding: space.xs },
    action: { flexGrow: 1 },
});

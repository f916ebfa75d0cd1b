import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Divider } from '..';
import { space } from '../../constants/theme';
import { useOnline } from '../../hooks/useOnline';
import { useTexts } from '../../i18n';
import { type Decision, decide } from '../../services/moderation';
import type { ButtonProps } from '../Button';

/** A card of rows, which ends in `CardActions`. */
export const RowsCard = ({ children }: { children: ReactNode }) => (
    <Card flush style={styles.card}>
        {children}
    </Card>
);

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
    card: { paddingTop: space.sm },
    actions: { flexDirection: 'row', flexWrap: 'wrap', padding: space.xs },
    action: { flexGrow: 1 },
});

import { FAILURES } from '@mercado-textil/domain/api';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useLanguage } from '../../i18n';
import { useUser } from '../../stores/session';
import { Card, TipBox } from '../kit';
import { type CardAction, CardActions } from '../kit/CardActions';

interface CaseCardProps {
    /** Whom the case is about. */
    memberId: string;
    actions: (CardAction | false | null)[];
    children: ReactNode;
}

/** One item of a moderators' queue. Nobody decides their own. */
export function CaseCard({ memberId, actions, children }: CaseCardProps) {
    const language = useLanguage();
    const disabledReason = useOfflineReason();
    const isOwn = useUser()?.id === memberId;
    return (
        <Card flush style={styles.card}>
            {children}
            {isOwn ? (
                <View style={styles.note}>
                    <TipBox tone="info" icon="information-circle-outline" message={FAILURES.own_case[language]} />
                </View>
            ) : (
                <CardActions actions={actions.map((action) => action && { ...action, disabledReason })} />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({ card: { paddingTop: space.sm }, note: { padding: space.sm } });

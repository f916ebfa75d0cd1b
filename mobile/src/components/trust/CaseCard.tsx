import type { Standing } from '@mercado-textil/domain';
import { FAILURES } from '@mercado-textil/domain/api';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useLanguage } from '../../i18n';
import { Card, TipBox } from '../kit';
import { type CardAction, CardActions } from '../kit/CardActions';

interface CaseCardProps {
    /** Whom the case is about. */
    member: Standing;
    actions: (CardAction | false | null)[];
    children: ReactNode;
}

/** One item of a moderators' queue. */
export function CaseCard({ member, actions, children }: CaseCardProps) {
    const language = useLanguage();
    const disabledReason = useOfflineReason();
    return (
        <Card flush style={styles.card}>
            {children}
            {!member.canDecide ? (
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

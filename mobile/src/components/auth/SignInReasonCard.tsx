import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import type { SignInReason } from '../../services/navigation/signInFlow';
import { ListingLine } from '../contact/ListingLine';
import { Card, Text } from '../kit';

/** Keeps in view the listing that a guest is signing in for. */
export function SignInReasonCard({ reason, title }: { reason: SignInReason; title: string }) {
    return (
        <Card style={styles.card}>
            <Text variant="bodyStrong">{title}</Text>
            <ListingLine listing={reason.listing} />
        </Card>
    );
}

const styles = StyleSheet.create({ card: { gap: space.sm } });

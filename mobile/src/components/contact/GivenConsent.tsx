import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useTexts } from '../../i18n';
import { withdrawReplyConsent } from '../../services/events';
import { Button, Text } from '../kit';

/** Under a contacted listing whose poster may write back. */
export function GivenConsent({ listingId }: { listingId: string }) {
    const words = useTexts().leads.consent;
    return (
        <View style={styles.line}>
            <Text variant="small" color="secondary" style={styles.words}>
                {words.given}
            </Text>
            <Button
                compact
                variant="ghost"
                label={words.withdraw}
                disabledReason={useOfflineReason()}
                onPress={() => withdrawReplyConsent(listingId)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingLeft: space.md },
    words: { flexGrow: 1, flexShrink: 1 },
});

import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useTexts } from '../../i18n';
import { errorMessage, failedWith } from '../../services/ApiError';
import { deleteSale } from '../../services/sales';
import { type Attempt, forgetAttempt } from '../../stores/attempts';
import { Button, ErrorBox, TipBox } from '../kit';

/** Takes the form's place when a sale that got no reply turns out to be recorded, so that it is not entered twice. */
export function ArrivedSale({ attempt, onDone }: { attempt: Attempt; onDone: () => void }) {
    const { myListings, sales } = useTexts();
    const offline = useOfflineReason();
    const { key, title, quantity = '', resultId = '' } = attempt;
    const showForm = () => forgetAttempt(key);
    const removal = useMutation({
        mutationFn: () =>
            deleteSale(resultId).catch((error: unknown) => {
                if (!failedWith(error, 'sale_not_found')) throw error;
            }),
        onSuccess: showForm,
    });

    function accept() {
        onDone();
        void forgetAttempt(key);
    }

    return (
        <View style={styles.box}>
            <View role="status" aria-live="polite">
                <TipBox
                    tone="success"
                    icon="checkmark-circle-outline"
                    message={myListings.attempts.sale.applied(title, quantity)}
                />
            </View>
            <ErrorBox message={removal.error && errorMessage(removal.error)} />
            <Button label={myListings.attempts.dismiss} onPress={accept} />
            <Button
                label={sales.arrived.correct}
                variant="secondary"
                loading={removal.isPending}
                disabledReason={offline}
                onPress={() => removal.mutate()}
            />
            <Button label={sales.arrived.another} variant="ghost" onPress={showForm} />
        </View>
    );
}

const styles = StyleSheet.create({ box: { gap: space.sm } });

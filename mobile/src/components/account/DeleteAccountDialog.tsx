import type { User } from '@mercado-textil/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useTexts } from '../../i18n';
import { deleteAccount } from '../../services/account';
import { errorMessage, isUnanswered } from '../../services/ApiError';
import { goToTab } from '../../services/navigation/navigationRef';
import { Button, Dialog, ErrorBox, Icon, Text, TextField, toast } from '../kit';

const CONFIRMATION = 'ELIMINAR';

export function DeleteAccountDialog({ user, onClose }: { user: User; onClose: () => void }) {
    const { account, common } = useTexts();
    const words = account.deletion;
    const offline = useOfflineReason();
    const [typed, setTyped] = useState('');
    const deletion = useMutation({
        mutationFn: deleteAccount,
        onSuccess() {
            toast.success(words.done);
            goToTab('Home');
        },
    });
    const { error } = deletion;

    return (
        <Dialog visible title={words.title} onClose={onClose}>
            {[...words.consequences, ...(user.status === 'suspended' ? [words.barred] : [])].map((consequence) => (
                <View key={consequence} style={styles.consequence}>
                    <Icon name="close-circle-outline" color="danger" />
                    <Text style={styles.words}>{consequence}</Text>
                </View>
            ))}
            <TextField
                label={words.prompt(CONFIRMATION)}
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                value={typed}
                onChangeText={setTyped}
                style={styles.field}
            />
            <ErrorBox message={isUnanswered(error) ? words.unconfirmed : error && errorMessage(error)} />
            <Button
                variant="danger"
                label={words.confirm}
                loading={deletion.isPending}
                disabled={typed.trim().toUpperCase() !== CONFIRMATION}
                disabledReason={offline}
                onPress={() => deletion.mutate(user.id)}
            />
            <Button variant="ghost" label={common.cancel} disabled={deletion.isPending} onPress={onClose} />
        </Dialog>
    );
}

const styles = StyleSheet.create({
    consequence: { flexDirection: 'row', gap: space.sm },
    words: { flex: 1 },
    field: { paddingVertical: space.sm },
});

import { api } from '@mercado-textil/domain/api';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useForm } from '../../hooks/useForm';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useTexts } from '../../i18n';
import { call } from '../../services/client';
import { Button, ErrorBox, Sheet, TextField, toast } from '../kit';

function LiftBarForm({ onLifted }: { onLifted: () => void }) {
    const texts = useTexts().trust.moderation.bar;
    const disabledReason = useOfflineReason();
    const form = useForm(api.liftBar.body, { identity: '' });
    const lift = () =>
        form.submit(async (body) => {
            await call('liftBar', { body });
            toast.success(texts.done);
            onLifted();
        });

    return (
        <>
            <TextField
                {...form.field('identity')}
                label={texts.identity}
                hint={texts.hint}
                autoCapitalize="none"
                autoCorrect={false}
                onSubmitEditing={lift}
            />
            <ErrorBox message={form.problem} />
            <Button label={texts.lift} loading={form.busy} disabledReason={disabledReason} onPress={lift} />
        </>
    );
}

/** Bars are stored as hashes and cannot be listed, so the moderator types the one to lift. */
export function LiftBarButton() {
    const { title } = useTexts().trust.moderation.bar;
    const [visible, setVisible] = useState(false);
    return (
        <View style={styles.place}>
            <Button compact variant="secondary" label={title} onPress={() => setVisible(true)} />
            <Sheet visible={visible} title={title} onClose={() => setVisible(false)}>
                <LiftBarForm onLifted={() => setVisible(false)} />
            </Sheet>
        </View>
    );
}

const styles = StyleSheet.create({ place: { paddingHorizontal: space.md, paddingTop: space.smd } });

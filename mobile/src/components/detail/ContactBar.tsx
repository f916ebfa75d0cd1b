import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import type { Contact } from '../../hooks/detail/useContact';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useTexts } from '../../i18n';
import { Button } from '../kit';
import { UnopenedDialog } from './UnopenedDialog';

export function ContactBar({ contact, canCall }: { contact: Contact; canCall: boolean }) {
    const words = useTexts().listing.contact;
    const { busy, unopened, dismiss, start } = contact;
    const disabledReason = useOfflineReason();
    const call = () => start('contact_call');

    return (
        <View>
            <View style={styles.buttons}>
                <Button
                    variant="whatsapp"
                    icon="logo-whatsapp"
                    label={words.whatsapp}
                    loading={busy === 'contact_whatsapp'}
                    disabledReason={disabledReason}
                    onPress={() => start('contact_whatsapp')}
                    style={styles.main}
                />
                {canCall && (
                    <Button
                        variant="secondary"
                        icon="call-outline"
                        label={words.call}
                        loading={busy === 'contact_call'}
                        disabledReason={disabledReason}
                        onPress={call}
                        style={styles.other}
                    />
                )}
            </View>
            {unopened && <UnopenedDialog contact={unopened} onCall={canCall ? call : undefined} onClose={dismiss} />}
        </View>
    );
}

const styles = StyleSheet.create({
    // With large text the two stack.
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    main: { flexGrow: 3 },
    other: { flexGrow: 1 },
});

import { type Kind, QUICK_QUESTIONS } from '@mercado-textil/domain';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useOnline } from '../../hooks/useOnline';
import { useTexts } from '../../i18n';
import { Button, Chip, ChipRow } from '..';
import { UnopenedDialog } from './UnopenedDialog';
import { useContact } from './useContact';

export function ContactBar({ listingId, kind, canCall }: { listingId: string; kind: Kind; canCall: boolean }) {
    const { common, listing } = useTexts();
    const words = listing.contact;
    const online = useOnline();
    const { question, setQuestion, busy, unopened, dismiss, start } = useContact(listingId);
    const disabledReason = !online && common.noConnection;
    const call = () => start('contact_call');

    return (
        <View>
            {online && (
                <View role="group" aria-label={words.questions} style={styles.questions}>
                    <ChipRow scroll>
                        {QUICK_QUESTIONS.map((option) => (
                            <Chip
                                key={option}
                                label={words[kind][option]}
                                selected={option === question}
                                onPress={() => setQuestion(option === question ? undefined : option)}
                            />
                        ))}
                    </ChipRow>
                </View>
            )}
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
    questions: { marginHorizontal: -space.md, marginTop: -space.sm, marginBottom: space.xs },
    // With large text the two stack.
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    main: { flexGrow: 3 },
    other: { flexGrow: 1 },
});

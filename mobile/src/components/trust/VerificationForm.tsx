import { type VerificationRequest, verificationInput } from '@mercado-textil/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ErrorBox, Screen, Text, TextField, TipBox, VerifiedBadge } from '..';
import { space } from '../../constants/theme';
import { useForm } from '../../hooks/useForm';
import { useOnline } from '../../hooks/useOnline';
import { useTexts } from '../../i18n';
import type { UploadFile } from '../../services/filePart';
import { DocumentField } from './DocumentField';

interface VerificationFormProps {
    /** The request that this one replaces. */
    earlier?: VerificationRequest | null;
    onSend: (rfc: string, document: UploadFile) => Promise<void>;
}

export function VerificationForm({ earlier, onSend }: VerificationFormProps) {
    const { common, trust } = useTexts();
    const texts = trust.verification;
    const online = useOnline();
    const form = useForm(verificationInput, { rfc: earlier?.rfc ?? '' });
    const [document, setDocument] = useState<UploadFile>();

    const footer = (
        <>
            <ErrorBox message={form.problem} />
            <Button
                label={texts.send}
                onPress={() => document && form.submit(({ rfc }) => onSend(rfc, document))}
                loading={form.busy}
                disabledReason={online ? !document && texts.needsDocument : common.noConnection}
            />
        </>
    );

    return (
        <Screen title={texts.title} footer={footer}>
            {earlier?.status === 'rejected' ? (
                <TipBox tone="warning" icon="alert-circle-outline" message={texts.rejected}>
                    {earlier.reviewerNote && <Text variant="label">{texts.reason(earlier.reviewerNote)}</Text>}
                </TipBox>
            ) : (
                <View style={styles.pitch}>
                    <Text role="heading" variant="heading">
                        {texts.pitch}
                    </Text>
                    <Text color="secondary">{texts.pitchDetail}</Text>
                    <View style={styles.sample}>
                        <Text variant="small" color="muted">
                            {texts.sample}
                        </Text>
                        <VerifiedBadge labelled />
                    </View>
                </View>
            )}
            <TextField
                {...form.field('rfc')}
                label={texts.rfc}
                hint={texts.rfcHint}
                autoCapitalize="characters"
                autoCorrect={false}
                autoComplete="off"
            />
            <DocumentField value={document} onChange={setDocument} />
            <TipBox icon="lock-closed-outline" message={texts.privacy} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    pitch: { gap: space.sm },
    sample: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});

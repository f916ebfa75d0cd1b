import type { VerificationRequest } from '@mercado-textil/domain';
import { verificationInput } from '@mercado-textil/domain/api/trust.api';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useForm } from '../../hooks/useForm';
import { useLeaveQuestion } from '../../hooks/useLeaveQuestion';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useTexts } from '../../i18n';
import type { UploadFile } from '../../services/filePart';
import { Button, ErrorBox, Screen, Text, TextField, TipBox, VerifiedBadge } from '../kit';
import { DocumentField } from './DocumentField';

interface VerificationFormProps {
    /** The request that this one replaces. */
    earlier?: VerificationRequest | null;
    onSend: (rfc: string, document: UploadFile) => Promise<void>;
}

export function VerificationForm({ earlier, onSend }: VerificationFormProps) {
    const { trust } = useTexts();
    const texts = trust.verification;
    const offline = useOfflineReason();
    const form = useForm(verificationInput, { rfc: earlier?.rfc ?? '' });
    const [document, setDocument] = useState<UploadFile>();
    useLeaveQuestion(document !== undefined || form.values.rfc !== (earlier?.rfc ?? ''));

    const footer = (
        <>
            <ErrorBox message={form.problem} />
            <Button
                label={texts.send}
                onPress={() => document && form.submit(({ rfc }) => onSend(rfc, document))}
                loading={form.busy}
                disabledReason={offline || (!document && texts.needsDocument)}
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

import type { ReportReason } from '@mercado-textil/domain';
import { api } from '@mercado-textil/domain/api';
import { REPORT_REASONS } from '@mercado-textil/domain/api/trust.api';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useForm } from '../../hooks/useForm';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useTexts } from '../../i18n';
import { call } from '../../services/client';
import { Button, ErrorBox, Field, Icon, Row, TextField, toast } from '../kit';

export interface ReportAnswers {
    reason: ReportReason | null;
    note: string;
}

interface ReportFormProps {
    targetUserId: string;
    listingId?: string;
    initial: ReportAnswers;
    onChange: (answers: ReportAnswers) => void;
    onSent: () => void;
}

const schema = api.report.body.pick({ reason: true, note: true });

export function ReportForm({ targetUserId, listingId, initial, onChange, onSent }: ReportFormProps) {
    const { trust } = useTexts();
    const texts = trust.report;
    const offline = useOfflineReason();
    const form = useForm(schema, initial);
    useEffect(() => onChange(form.values), [form.values, onChange]);
    const reasons = REPORT_REASONS.filter((reason) => listingId || reason !== 'wrong_category');

    const send = () =>
        form.submit(async (report) => {
            await call('report', { body: { ...report, targetUserId, listingId } });
            toast.success(texts.sent);
            onSent();
        });

    return (
        <>
            <Field label={texts.question}>
                <View role="radiogroup" aria-label={texts.question} style={styles.rows}>
                    {reasons.map((reason) => {
                        const chosen = reason === form.values.reason;
                        const mark = chosen ? 'radio-button-on' : 'radio-button-off';
                        return (
                            <Row
                                key={reason}
                                role="radio"
                                aria-checked={chosen}
                                label={texts.reasons[reason]}
                                leading={<Icon name={mark} color={chosen ? 'brand' : 'muted'} />}
                                trailing={null}
                                onPress={() => form.set('reason', reason)}
                            />
                        );
                    })}
                </View>
            </Field>
            <TextField {...form.field('note')} label={texts.note} hint={texts.noteHint} optional multiline />
            <ErrorBox message={form.problem} />
            <Button
                label={texts.send}
                onPress={send}
                loading={form.busy}
                disabledReason={offline || (!form.values.reason && texts.pickReason)}
            />
        </>
    );
}

// Rows bring side padding of their own.
const styles = StyleSheet.create({ rows: { marginHorizontal: -space.md } });

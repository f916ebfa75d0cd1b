import type { PendingVerification } from '@mercado-textil/domain';
import { verificationReview } from '@mercado-textil/domain/api/trust.api';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useForm } from '../../hooks/useForm';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useTexts } from '../../i18n';
import { call } from '../../services/client';
import { refreshModeration } from '../../services/moderation';
import { Button, ErrorBox, QueryView, Skeleton, SkeletonGroup, TextField, toast } from '../kit';
import { DOCUMENT_HEIGHT, DocumentPicture } from './DocumentPicture';
import { RfcLine } from './QueueCards';

const VERDICTS = [
    { status: 'rejected', text: 'reject', variant: 'secondary' },
    { status: 'approved', text: 'approve', variant: 'primary' },
] as const;
type Verdict = (typeof VERDICTS)[number]['status'];

const noteOnly = verificationReview.pick({ note: true });

export function ReviewForm({ request, onReviewed }: { request: PendingVerification; onReviewed: () => void }) {
    const { trust } = useTexts();
    const texts = trust.moderation;
    const offline = useOfflineReason();
    const params = { id: request.id };
    const form = useForm(noteOnly, { note: '' });
    const [verdict, setVerdict] = useState<Verdict>();
    const document = useQuery({
        queryKey: ['document', request.id],
        queryFn: ({ signal }) => call('verificationDocument', { params, signal }),
        // Fetched once, and forgotten as soon as the sheet closes.
        staleTime: 'static',
        gcTime: 0,
    });

    const review = (status: Verdict) =>
        form.submit(async ({ note }) => {
            setVerdict(status);
            await call('reviewVerification', { params, body: { status, note } }).finally(refreshModeration);
            toast.success(texts.reviewed[status]);
            onReviewed();
        });

    const skeleton = (
        <SkeletonGroup>
            <Skeleton height={DOCUMENT_HEIGHT} round="lg" />
        </SkeletonGroup>
    );

    return (
        <>
            <RfcLine request={request} />
            <QueryView query={document} skeleton={skeleton}>
                {({ dataUrl }) => (
                    <DocumentPicture uri={dataUrl} label={texts.documentOf(request.member.businessName)} />
                )}
            </QueryView>
            <TextField {...form.field('note')} label={texts.note} optional />
            <ErrorBox message={form.problem} />
            <View style={styles.verdicts}>
                {VERDICTS.map(({ status, text, variant }) => (
                    <Button
                        key={status}
                        label={texts[text]}
                        variant={variant}
                        loading={form.busy && verdict === status}
                        disabledReason={offline || (status === 'approved' && !document.data && texts.documentUnseen)}
                        onPress={() => review(status)}
                        style={styles.verdict}
                    />
                ))}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    verdicts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    verdict: { flexGrow: 1 },
});

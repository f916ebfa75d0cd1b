import { useState } from 'react';
import { EmptyState, QueryView, Screen } from '../components/kit';
import { VerificationForm } from '../components/trust/VerificationForm';
import { useVerification } from '../hooks/trust/useVerification';
import { useLanguage, useTexts } from '../i18n';
import { formatDate } from '../i18n/dates';
import { useUser } from '../stores/session';

export default function VerificationScreen() {
    const texts = useTexts().trust.verification;
    const language = useLanguage();
    const verified = useUser()?.verified === 'verified';
    const { query, send } = useVerification();
    const [correcting, setCorrecting] = useState(false);
    const request = query.data?.request;

    if (query.data && !verified && (correcting || request?.status !== 'pending')) {
        return (
            <VerificationForm
                earlier={request}
                onSend={(rfc, file) => send(rfc, file).then(() => setCorrecting(false))}
            />
        );
    }

    return (
        <Screen title={texts.title}>
            <QueryView query={query}>
                {() =>
                    request && !verified ? (
                        <EmptyState
                            icon="time-outline"
                            tone="gold"
                            title={texts.pending}
                            message={texts.pendingDetail(request.rfc, formatDate(request.createdAt, language))}
                            action={{ label: texts.correct, variant: 'secondary', onPress: () => setCorrecting(true) }}
                        />
                    ) : (
                        <EmptyState
                            icon="shield-checkmark"
                            tone="info"
                            title={texts.approved}
                            message={texts.approvedDetail}
                        />
                    )
                }
            </QueryView>
        </Screen>
    );
}

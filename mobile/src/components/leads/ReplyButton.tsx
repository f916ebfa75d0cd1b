import type { Lead } from '@mercado-textil/domain';
import type { Reply } from '../../hooks/leads/useReply';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useLanguage, useTexts } from '../../i18n';
import { formatAgo } from '../../i18n/dates';
import { Button, Text } from '../kit';

/** The button to write back, or why there is none. */
export function ReplyButton({ lead, reply }: { lead: Lead; reply: Reply }) {
    const words = useTexts().leads;
    const language = useLanguage();
    const offline = useOfflineReason();
    if (!lead.canReply) {
        return (
            <Text variant="small" color="muted">
                {words.unreachable}
            </Text>
        );
    }
    return (
        <>
            <Button
                compact
                variant={lead.repliedAt ? 'secondary' : 'whatsapp'}
                icon="logo-whatsapp"
                label={words.reply}
                aria-label={words.replyTo(lead.businessName)}
                loading={reply.busyLeadId === lead.id}
                disabledReason={offline}
                onPress={() => reply.start(lead)}
            />
            {lead.repliedAt && (
                <Text variant="caption" color="muted" center>
                    {words.replied(formatAgo(lead.repliedAt, language))}
                </Text>
            )}
        </>
    );
}

import type { Counterpart } from '@mercado-textil/domain';
import { useState } from 'react';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useLanguage, useTexts } from '../../i18n';
import { formatAgo } from '../../i18n/dates';
import { Avatar, Card, Row } from '../kit';
import { CardActions } from '../kit/CardActions';
import { ReportSheet } from './ReportSheet';

export function CounterpartCard({ member: { id, businessName, logoUrl, contactedAt } }: { member: Counterpart }) {
    const texts = useTexts().trust.counterparts;
    const language = useLanguage();
    const disabledReason = useOfflineReason();
    const [reporting, setReporting] = useState(false);
    const title = texts.reportName(businessName);
    return (
        <Card flush>
            <Row
                leading={<Avatar name={businessName} uri={logoUrl} />}
                label={businessName}
                hint={texts.lastContact(formatAgo(contactedAt, language))}
            />
            <CardActions
                actions={[
                    {
                        label: texts.report,
                        'aria-label': title,
                        icon: 'flag-outline',
                        disabledReason,
                        onPress: () => setReporting(true),
                    },
                ]}
            />
            <ReportSheet title={title} targetUserId={id} visible={reporting} setVisible={setReporting} />
        </Card>
    );
}

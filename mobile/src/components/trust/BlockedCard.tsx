import type { Block } from '@mercado-textil/domain';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useLanguage, useTexts } from '../../i18n';
import { formatAgo } from '../../i18n/dates';
import { unblock } from '../../services/blocks';
import { shieldFromTaps } from '../../stores/tapShield';
import { Avatar, Card, Row } from '../kit';
import { CardActions } from '../kit/CardActions';

export function BlockedCard({ block: { blocked, createdAt } }: { block: Block }) {
    const texts = useTexts().trust.blocks;
    const language = useLanguage();
    const disabledReason = useOfflineReason();
    const name = blocked.businessName;
    return (
        <Card flush>
            <Row
                leading={<Avatar name={name} uri={blocked.logoUrl} />}
                label={name}
                hint={texts.since(formatAgo(createdAt, language))}
            />
            <CardActions
                actions={[
                    {
                        label: texts.unblock,
                        'aria-label': texts.unblockName(name),
                        icon: 'checkmark-circle-outline',
                        disabledReason,
                        onPress() {
                            shieldFromTaps('screen');
                            void unblock(blocked.id, name);
                        },
                    },
                ]}
            />
        </Card>
    );
}

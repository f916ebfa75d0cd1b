import type { Block } from '@mercado-textil/domain';
import { Avatar, Row } from '..';
import { useLanguage, useTexts } from '../../i18n';
import { formatAgo } from '../../i18n/dates';
import { unblock } from '../../services/blocks';
import { CardAction, CardActions, RowsCard } from './RowsCard';

export function BlockedCard({ block: { blocked, createdAt } }: { block: Block }) {
    const texts = useTexts().trust.blocks;
    const language = useLanguage();
    const name = blocked.businessName;
    return (
        <RowsCard>
            <Row
                leading={<Avatar name={name} uri={blocked.logoUrl} />}
                label={name}
                hint={texts.since(formatAgo(createdAt, language))}
            />
            <CardActions>
                <CardAction
                    label={texts.unblock}
                    aria-label={texts.unblockName(name)}
                    onPress={() => unblock(blocked.id, name)}
                />
            </CardActions>
        </RowsCard>
    );
}

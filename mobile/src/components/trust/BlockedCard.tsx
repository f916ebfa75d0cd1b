import type { Block } from '@mercado-textil/domain';
import { Avatar, Card, Row } from '..';
import { useLanguage, useTexts } from '../../i18n';
import { formatDate } from '../../i18n/dates';
import { unblock } from '../../services/blocks';
import { CardAction, CardActions } from './CardActions';

export function BlockedCard({ block: { blocked, createdAt } }: { block: Block }) {
    const texts = useTexts().trust.blocks;
    const language = useLanguage();
    const name = blocked.businessName;
    return (
        <Card flush>
            <Row
                leading={<Avatar name={name} uri={blocked.logoUrl} />}
                label={name}
                hint={texts.since(formatDate(createdAt, language))}
            />
            <CardActions>
                <CardAction
                    label={texts.unblock}
                    aria-label={texts.unblockName(name)}
                    onPress={() => unblock(blocked.id, name)}
                />
            </CardActions>
        </Card>
    );
}

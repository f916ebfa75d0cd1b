import { type ComponentType, useState } from 'react';
import { useTexts } from '../../i18n';
import { loadCode } from '../../services/loadCode';
import { toast } from '../../services/toast';
import { useUser } from '../../stores/session';
import { IconButton } from '../kit/IconButton';
import type { TrustSheetsProps, TrustTarget } from './TrustSheets';

/** The "…" button of a listing or a poster's page. It shows nothing on one's own. */
export function TrustMenu(target: TrustTarget) {
    const { common } = useTexts();
    const user = useUser();
    const [visible, setVisible] = useState(false);
    const [Sheets, setSheets] = useState<ComponentType<TrustSheetsProps>>();
    if (user?.id === target.posterId) return null;

    async function open() {
        try {
            const { TrustSheets } = await loadCode(() => import('./TrustSheets'));
            setSheets(() => TrustSheets);
            setVisible(true);
        } catch {
            toast.error(common.errors.offline);
        }
    }

    return (
        <>
            <IconButton icon="ellipsis-horizontal" label={common.moreOptions} onPress={open} />
            {Sheets && <Sheets {...target} visible={visible} onClose={() => setVisible(false)} />}
        </>
    );
}

import type { User } from '@mercado-textil/domain';
import { useDigest } from '../../hooks/account/useDigest';
import { useTexts } from '../../i18n';
import { RowGroup, SwitchRow } from '../kit';
import { DigestCodeDialog } from './DigestCodeDialog';
import { formatAuthId } from './formatAuthId';

/** The daily digest, where the server has a gateway for this member's sign-in. */
export function DigestSwitch({ user }: { user: User }) {
    const words = useTexts().notifications.digest;
    const { channel, isOn, setEnabled, asksForCode, confirm, cancel } = useDigest();
    if (!channel) return null;
    return (
        <>
            <RowGroup title={words.group}>
                <SwitchRow
                    label={words.label[channel]}
                    hint={words.hint(formatAuthId(user.authId))}
                    value={isOn}
                    onChange={setEnabled}
                />
            </RowGroup>
            {asksForCode && <DigestCodeDialog address={user.authId} onConfirm={confirm} onClose={cancel} />}
        </>
    );
}

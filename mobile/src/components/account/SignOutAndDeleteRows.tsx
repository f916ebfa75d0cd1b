import type { User } from '@mercado-textil/domain';
import { useState } from 'react';
import { useTexts } from '../../i18n';
import { signOut } from '../../services/session';
import { Row, RowGroup, confirm } from '../kit';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { formatAuthId } from './formatAuthId';

export function SignOutAndDeleteRows({ user }: { user: User }) {
    const { account } = useTexts();
    const [deleting, setDeleting] = useState(false);

    async function askToSignOut() {
        const { title, message, action } = account.signOut;
        if (await confirm({ title, message: message(formatAuthId(user.authId)), confirmLabel: action }))
            await signOut();
    }

    return (
        <>
            <RowGroup>
                <Row
                    danger
                    icon="log-out-outline"
                    label={account.signOut.action}
                    trailing={null}
                    onPress={askToSignOut}
                />
                <Row
                    danger
                    icon="trash-outline"
                    label={account.deletion.action}
                    trailing={null}
                    onPress={() => setDeleting(true)}
                />
            </RowGroup>
            {deleting && <DeleteAccountDialog user={user} onClose={() => setDeleting(false)} />}
        </>
    );
}

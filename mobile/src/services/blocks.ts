import { currentTexts } from '../i18n';
import { confirm } from '../stores/dialog';
import { call } from './client';
import { LISTINGS } from './listings';
import { queryClient } from './queryClient';
import { toast } from './toast';

export async function unblock(userId: string, name: string): Promise<void> {
    try {
        await call('unblock', { params: { userId } });
        toast.success(currentTexts().trust.blocks.unblocked(name));
        await queryClient.invalidateQueries();
    } catch (error) {
        toast.error(error);
    }
}

/** Asks for confirmation. `leave` closes the screen that shows the member, which can no longer load. */
export async function block(userId: string, name: string, leave: () => void): Promise<void> {
    const { common, trust } = currentTexts();
    const { question, effect, blocked, confirm: confirmLabel } = trust.blocks;
    if (!(await confirm({ title: question(name), message: effect, confirmLabel, danger: true }))) return;
    try {
        await call('block', { body: { userId } });
    } catch (error) {
        return toast.error(error);
    }
    leave();
    toast.success(blocked(name), { label: common.undo, onPress: () => void unblock(userId, name) });
    // Dropped rather than marked stale, so that their listings do not linger in the offline cache.
    void queryClient.resetQueries({ queryKey: [LISTINGS] });
    void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
}

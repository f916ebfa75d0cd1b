import { currentTexts } from '../i18n';
import { confirm } from '../stores/dialog';
import { call } from './client';
import { refreshListings } from './listings';
import { queryClient } from './queryClient';
import { toast } from './toast';

/** The key of every list in the moderators' queue starts with this. */
export const MODERATION = 'moderation';

/** Also after a refusal, which usually means that another moderator came first. */
export function refreshModeration(): void {
    void queryClient.invalidateQueries({ queryKey: [MODERATION] });
    void refreshListings();
}

const DECISIONS = {
    hide: { danger: true, send: (listingId: string) => call('hideListing', { params: { listingId } }) },
    restore: { danger: false, send: (listingId: string) => call('restoreListing', { params: { listingId } }) },
    dismiss: { danger: false, send: (id: string) => call('dismissReports', { params: { id } }) },
    clear: { danger: false, send: (id: string) => call('clearFlags', { params: { id } }) },
    suspend: { danger: true, send: (userId: string) => call('suspendMember', { params: { userId } }) },
    reinstate: { danger: false, send: (userId: string) => call('reinstateMember', { params: { userId } }) },
};
export type Decision = keyof typeof DECISIONS;

/** Asks the moderator to confirm, then applies the decision and says how it went. */
export async function decide(decision: Decision, targetId: string): Promise<void> {
    const { danger, send } = DECISIONS[decision];
    const { label, question, effect, done } = currentTexts().trust.moderation[decision];
    if (!(await confirm({ title: question, message: effect, confirmLabel: label, danger }))) return;
    await send(targetId).then(() => toast.success(done), toast.error);
    refreshModeration();
}

import { currentTexts } from '../../i18n';
import { type Decision, decide } from '../../services/moderation';
import type { IconName, MenuAction } from '../kit';

const ICONS: Record<Decision, IconName> = {
    dismiss: 'close-circle-outline',
    clear: 'checkmark-done-outline',
    hide: 'eye-off-outline',
    restore: 'eye-outline',
    suspend: 'hand-left-outline',
    reinstate: 'checkmark-circle-outline',
};

/** A moderator's decision, for a menu or a card. */
export const decisionAction = (decision: Decision, targetId: string): MenuAction => ({
    label: currentTexts().trust.moderation[decision].label,
    icon: ICONS[decision],
    onPress: () => decide(decision, targetId),
});

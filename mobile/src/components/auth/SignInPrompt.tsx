import { useTexts } from '../../i18n';
import { requireAccount } from '../../services/navigation/signInFlow';
import { EmptyState } from '../kit/EmptyState';
import type { IconName } from '../kit/Icon';

/** What a guest sees in place of something that needs an account. */
export function SignInPrompt({
    icon = 'person-outline',
    title,
    message,
}: {
    icon?: IconName;
    title?: string;
    message?: string;
}) {
    const words = useTexts().common.signInPrompt;
    return (
        <EmptyState
            icon={icon}
            title={title ?? words.title}
            message={message ?? words.message}
            action={{ label: words.action, onPress: () => requireAccount() }}
        />
    );
}

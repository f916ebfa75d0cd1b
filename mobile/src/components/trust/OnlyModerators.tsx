import { useTexts } from '../../i18n';
import { EmptyState, Screen } from '../kit';

/** What anyone else sees in place of a moderators' screen. */
export function OnlyModerators({ title }: { title: string }) {
    const { onlyModerators, onlyModeratorsDetail } = useTexts().trust.moderation;
    return (
        <Screen title={title}>
            <EmptyState icon="lock-closed-outline" title={onlyModerators} message={onlyModeratorsDetail} />
        </Screen>
    );
}

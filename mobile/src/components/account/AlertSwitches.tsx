import type { AlertType, User } from '@mercado-textil/domain';
import { ALERT_TYPES } from '@mercado-textil/domain/api/profile.api';
import { useMutation } from '@tanstack/react-query';
import { useTexts } from '../../i18n';
import { updateAccount } from '../../services/account';
import { RowGroup, SwitchRow, toast } from '../kit';

function AlertSwitch({ type, isOn }: { type: AlertType; isOn: boolean }) {
    const change = useMutation({
        // One at a time, so that the last reply is the latest state.
        scope: { id: 'alerts' },
        mutationFn: (on: boolean) => updateAccount({ alerts: { [type]: on } }),
        onError: (error) => toast.error(error),
    });
    const label = useTexts().account.alerts[type];
    return <SwitchRow label={label} value={change.isPending ? change.variables : isOn} onChange={change.mutate} />;
}

export function AlertSwitches({ user }: { user: User }) {
    return (
        <RowGroup title={useTexts().account.groups.alerts}>
            {ALERT_TYPES.map((type) => (
                <AlertSwitch key={type} type={type} isOn={user.alerts[type]} />
            ))}
        </RowGroup>
    );
}

import { useServerInfo } from '../../hooks/useServerInfo';
import { useTexts } from '../../i18n';
import { ErrorBox, Text } from '../kit';

export function SuspensionNotice() {
    const { account } = useTexts();
    const email = useServerInfo().data?.operator.email;
    return (
        <ErrorBox message={account.suspended}>
            {email && (
                <Text selectable variant="small">
                    {account.appeal(email)}
                </Text>
            )}
        </ErrorBox>
    );
}

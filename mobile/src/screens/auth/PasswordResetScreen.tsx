import { Screen } from '../../components';

export default function PasswordResetScreen() {
    return <Screen title="PasswordReset" />;
}

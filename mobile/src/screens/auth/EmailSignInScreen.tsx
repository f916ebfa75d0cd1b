import { Screen } from '../../components';

export default function EmailSignInScreen() {
    return <Screen title="EmailSignIn" />;
}

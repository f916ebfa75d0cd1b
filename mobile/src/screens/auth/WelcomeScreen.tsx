import { Screen } from '../../components';

export default function WelcomeScreen() {
    return <Screen title="Welcome" />;
}

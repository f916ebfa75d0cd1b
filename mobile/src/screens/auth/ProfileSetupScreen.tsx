import { Screen } from '../../components';

export default function ProfileSetupScreen() {
    return <Screen title="ProfileSetup" />;
}

import { Screen } from '../components';

export default function VerificationScreen() {
    return <Screen title="Verification" />;
}

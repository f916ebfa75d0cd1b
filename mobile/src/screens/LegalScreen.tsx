import { Screen } from '../components';

export default function LegalScreen() {
    return <Screen title="Legal" />;
}

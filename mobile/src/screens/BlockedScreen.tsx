import { Screen } from '../components';

export default function BlockedScreen() {
    return <Screen title="Blocked" />;
}

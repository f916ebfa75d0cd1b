import { Screen } from '../../components';

export default function AccountScreen() {
    return <Screen title="Account" />;
}

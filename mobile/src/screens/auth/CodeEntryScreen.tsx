import { Screen } from '../../components';

export default function CodeEntryScreen() {
    return <Screen title="CodeEntry" />;
}

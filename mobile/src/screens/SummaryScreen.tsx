import { Screen } from '../components';

export default function SummaryScreen() {
    return <Screen title="Summary" />;
}

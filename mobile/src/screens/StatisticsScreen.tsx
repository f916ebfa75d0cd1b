import { Screen } from '../components';

export default function StatisticsScreen() {
    return <Screen title="Statistics" />;
}

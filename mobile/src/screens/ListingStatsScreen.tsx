import { Screen } from '../components';

export default function ListingStatsScreen() {
    return <Screen title="ListingStats" />;
}

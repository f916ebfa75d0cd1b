import { Screen } from '../components';

export default function MatchesScreen() {
    return <Screen title="Matches" />;
}

import { Screen } from '../../components';

export default function MyListingsScreen() {
    return <Screen title="MyListings" />;
}

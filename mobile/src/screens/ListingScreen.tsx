import { Screen } from '../components';

export default function ListingScreen() {
    return <Screen title="Listing" />;
}

import { Screen } from '../components';

export default function SearchScreen() {
    return <Screen title="Search" />;
}

import { Screen } from '../../components';

export default function HomeScreen() {
    return <Screen title="Home" />;
}

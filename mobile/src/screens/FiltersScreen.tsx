import { Screen } from '../components';

export default function FiltersScreen() {
    return <Screen title="Filters" />;
}

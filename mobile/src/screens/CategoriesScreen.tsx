import { Screen } from '../components';

export default function CategoriesScreen() {
    return <Screen title="Categories" />;
}

import { Screen } from '../../components';

export default function FavoritesScreen() {
    return <Screen title="Favorites" />;
}

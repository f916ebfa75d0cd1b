import { Screen } from '../components';

export default function PosterScreen() {
    return <Screen title="Poster" />;
}

import { Screen } from '../components';

export default function PostScreen() {
    return <Screen title="Post" />;
}

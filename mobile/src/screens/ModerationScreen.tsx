import { Screen } from '../components';

export default function ModerationScreen() {
    return <Screen title="Moderation" />;
}

import { Screen } from '../components';

export default function ContactedScreen() {
    return <Screen title="Contacted" />;
}

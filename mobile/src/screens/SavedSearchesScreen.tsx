import { Screen } from '../components';

export default function SavedSearchesScreen() {
    return <Screen title="SavedSearches" />;
}

import { useNavigation } from '@react-navigation/native';
import { useTexts } from '../../i18n';
import { EmptyState } from '../kit';

/** In place of results by distance, when the server does not know the place to measure from. */
export function PlaceNeeded() {
    const { distance } = useTexts().browse;
    const navigation = useNavigation();
    return (
        <EmptyState
            icon="location-outline"
            title={distance.placeFirst}
            message={distance.explanation}
            action={{ label: distance.choose, onPress: () => navigation.navigate('Distance') }}
        />
    );
}

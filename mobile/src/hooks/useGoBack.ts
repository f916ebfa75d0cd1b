import { useNavigation } from '@react-navigation/native';

/** Goes back, or to the tabs when a link opened this screen with nothing under it. */
export function useGoBack(): () => void {
    const navigation = useNavigation();
    return () => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Tabs'));
}

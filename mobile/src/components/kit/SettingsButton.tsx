import { Linking } from 'react-native';
import { useTexts } from '../../i18n';
import { Button } from './Button';

/** Opens the phone's settings for this app, after a permission was denied. */
export function SettingsButton() {
    const label = useTexts().posting.picker.openSettings;
    return <Button compact variant="secondary" label={label} onPress={() => Linking.openSettings()} />;
}

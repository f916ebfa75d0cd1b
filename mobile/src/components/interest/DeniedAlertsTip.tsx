import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useTexts } from '../../i18n';
import { systemAlertsAreDenied } from '../../services/push/systemAlerts';
import { TipBox } from '../kit';
import { SettingsButton } from '../kit/SettingsButton';

/** Heads the list. It is asked again on coming back from the settings. */
export function DeniedAlertsTip() {
    const { permission } = useTexts().notifications;
    const denied = useQuery({ queryKey: ['alertsDenied'], queryFn: systemAlertsAreDenied, networkMode: 'always' }).data;
    return (
        <View style={[styles.header, denied && styles.filled]}>
            {denied && (
                <TipBox icon="notifications-off-outline" message={permission.denied}>
                    <SettingsButton />
                </TipBox>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    header: { paddingTop: space.md, paddingHorizontal: space.md },
    filled: { paddingBottom: space.smd },
});

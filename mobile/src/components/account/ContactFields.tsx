import { parsePhone } from '@mercado-textil/domain/input/phone';
import { whatsappLink } from '@mercado-textil/domain/interest/whatsappLink';
// On the web, expo-linking would replace this page, and the unsaved form with it.
import { Linking } from 'react-native';
import type { useProfileForm } from '../../hooks/account/useProfileForm';
import { useTexts } from '../../i18n';
import { Button, RowGroup, SwitchRow, toast } from '../kit';
import { PhoneField } from './PhoneField';

export function ContactFields({ form }: { form: ReturnType<typeof useProfileForm> }) {
    const { profile } = useTexts().account;
    const whatsapp = parsePhone(form.values.whatsapp);

    function chooseCalls(onSameNumber: boolean) {
        form.set('takesCalls', onSameNumber);
        // A hidden field must not hold up saving.
        if ('error' in parsePhone(form.values.callPhone)) form.set('callPhone', '');
    }

    return (
        <>
            <PhoneField label={profile.whatsapp} hint={profile.whatsappHint} {...form.field('whatsapp')} />
            {'value' in whatsapp && (
                <Button
                    compact
                    variant="secondary"
                    icon="logo-whatsapp"
                    label={profile.tryWhatsapp}
                    onPress={() => Linking.openURL(whatsappLink(whatsapp.value, profile.tryMessage)).catch(toast.error)}
                />
            )}
            <RowGroup>
                <SwitchRow label={profile.takesCalls} value={form.values.takesCalls} onChange={chooseCalls} />
            </RowGroup>
            {!form.values.takesCalls && (
                <PhoneField
                    optional
                    label={profile.callPhone}
                    hint={profile.callPhoneHint}
                    {...form.field('callPhone')}
                />
            )}
        </>
    );
}

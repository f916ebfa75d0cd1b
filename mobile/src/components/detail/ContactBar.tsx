import type { Listing, ListingCard } from '@mercado-textil/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import type { Contact } from '../../hooks/detail/useContact';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useTexts } from '../../i18n';
import { requireAccount } from '../../services/navigation/signInFlow';
import { ReplyConsent } from '../contact/ReplyConsent';
import { Button, IconButton } from '../kit';
import { RiskWarning } from '../trust/RiskWarning';
import { UnopenedDialog } from './UnopenedDialog';

interface ContactBarProps {
    listing: ListingCard & Partial<Pick<Listing, 'warnings'>>;
    contact: Contact;
    canCall: boolean;
}

export function ContactBar({ listing, contact, canCall }: ContactBarProps) {
    const texts = useTexts();
    const words = texts.listing.contact;
    const navigation = useNavigation();
    const { busy, unopened, dismiss, start } = contact;
    const disabledReason = useOfflineReason();
    const call = () => start('contact_call');
    const isRequest = listing.kind === 'request';
    const quote = () =>
        requireAccount(() => navigation.navigate('Quote', { id: listing.id }), { listing, purpose: 'quote' });

    return (
        <View style={styles.bar}>
            <RiskWarning signals={listing.warnings} style={styles.warning} />
            <View style={styles.buttons}>
                <Button
                    variant="whatsapp"
                    icon="logo-whatsapp"
                    label={words.whatsapp}
                    loading={busy === 'contact_whatsapp'}
                    disabledReason={disabledReason}
                    onPress={() => start('contact_whatsapp')}
                    style={styles.main}
                />
                {isRequest && (
                    <Button
                        variant="secondary"
                        label={texts.leads.quote.open}
                        disabledReason={disabledReason}
                        onPress={quote}
                        style={styles.other}
                    />
                )}
                {/* Three labelled buttons do not fit a small phone. */}
                {canCall && isRequest && !disabledReason && (
                    <IconButton icon="call-outline" color="brand" label={words.call} onPress={call} />
                )}
                {canCall && !isRequest && (
                    <Button
                        variant="secondary"
                        icon="call-outline"
                        label={words.call}
                        loading={busy === 'contact_call'}
                        disabledReason={disabledReason}
                        onPress={call}
                        style={styles.other}
                    />
                )}
            </View>
            <ReplyConsent listingId={listing.id} />
            {unopened && <UnopenedDialog contact={unopened} onCall={canCall ? call : undefined} onClose={dismiss} />}
        </View>
    );
}

const styles = StyleSheet.create({
    // The checkbox's touch area reaches into the footer's padding.
    bar: { marginBottom: -space.smd },
    warning: { marginBottom: space.sm },
    // With large text the two stack.
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    main: { flexGrow: 3 },
    other: { flexGrow: 1 },
});

import { type Unopened, copyNumber } from '../../hooks/detail/useContactLink';
import { useTexts } from '../../i18n';
import { openLink } from '../../services/contactLinks';
import { Button, Dialog, Text, toast } from '../kit';

interface UnopenedDialogProps {
    contact: Unopened;
    /** Left out when the poster takes no calls. */
    onCall?: () => void;
    onClose: () => void;
}

/** The other ways to reach a poster when WhatsApp or the dialer is missing. */
export function UnopenedDialog({ contact: { type, url, number }, onCall, onClose }: UnopenedDialogProps) {
    const { common, listing } = useTexts();
    const words = listing.contact;
    const isChat = type === 'contact_whatsapp';
    const offersCall = isChat && onCall;

    function copy() {
        onClose();
        void copyNumber(number);
    }

    // The check for whether WhatsApp is installed can be wrong.
    async function openAnyway() {
        onClose();
        if (!(await openLink(url))) toast.error(common.errors.unexpected);
    }

    return (
        <Dialog
            visible
            title={isChat ? words.noWhatsapp : words.dial}
            message={isChat ? words.noWhatsappHint : words.dialHint}
            onClose={onClose}
        >
            <Text variant="title" center selectable>
                {number}
            </Text>
            {offersCall && <Button icon="call-outline" label={words.call} onPress={onCall} />}
            <Button
                variant={offersCall ? 'secondary' : 'primary'}
                icon="copy-outline"
                label={words.copyNumber}
                onPress={copy}
            />
            {isChat && <Button variant="ghost" label={words.openAnyway} onPress={openAnyway} />}
            <Button variant="ghost" label={common.close} onPress={onClose} />
        </Dialog>
    );
}

import type { ContactType, QuickQuestion } from '@mercado-textil/domain';
import { formatPhone } from '@mercado-textil/domain/input/phone';
import { useRef, useState } from 'react';
import { currentTexts } from '../../i18n';
import { ApiError } from '../../services/ApiError';
import { copyText } from '../../services/clipboard';
import { openDialer, openWhatsapp } from '../../services/contactLinks';
import { recordContact } from '../../services/events';
import { listingQuery } from '../../services/listings';
import { requireAccount } from '../../services/navigation/signInFlow';
import { queryClient } from '../../services/queryClient';
import { toast } from '../../services/toast';

/** A contact whose link this device could not open. */
export interface Unopened {
    type: ContactType;
    url: string;
    number: string;
}

/** A quick reply can come before the second tap of a double tap. */
const REPEAT_MS = 1000;

const numberIn = (url: string) => formatPhone(/\d{12}/.exec(url)?.[0] ?? '');

export const copyNumber = (number: string) =>
    copyText(number.replaceAll(' ', ''), currentTexts().listing.contact.numberCopied);

export type Contact = ReturnType<typeof useContact>;

/** Records a contact, then opens its link. A guest signs in first. */
export function useContact(listingId: string) {
    const [busy, setBusy] = useState<ContactType>();
    const [unopened, setUnopened] = useState<Unopened>();
    // State is too slow to stop a double tap.
    const sending = useRef(false);
    const last = useRef({ button: '', at: 0 });

    async function send(type: ContactType, question?: QuickQuestion) {
        const button = question ?? type;
        if (sending.current || (last.current.button === button && Date.now() - last.current.at < REPEAT_MS)) return;
        sending.current = true;
        setBusy(type);
        setUnopened(undefined);
        try {
            const url = await recordContact(listingId, type, question);
            last.current = { button, at: Date.now() };
            const number = numberIn(url);
            const isCall = type === 'contact_call';
            if (!(await (isCall ? openDialer : openWhatsapp)(url))) return setUnopened({ type, url, number });
            // A tablet takes the link and then dials nothing.
            const words = currentTexts().listing.contact;
            if (isCall)
                toast.info(words.dialing(number), { label: words.copyNumber, onPress: () => copyNumber(number) });
        } catch (error) {
            toast.error(error);
            // It may have been sold or paused meanwhile.
            if (error instanceof ApiError && !error.transient) void queryClient.refetchQueries(listingQuery(listingId));
        } finally {
            sending.current = false;
            setBusy(undefined);
        }
    }

    return {
        busy,
        unopened,
        dismiss: () => setUnopened(undefined),
        start: (type: ContactType, question?: QuickQuestion) => requireAccount(() => send(type, question)),
    };
}

import type { ContactType } from '@mercado-textil/domain';
import { formatPhone } from '@mercado-textil/domain/input/phone';
import { useRef, useState } from 'react';
import { currentTexts } from '../../i18n';
import { copyText } from '../../services/clipboard';
import { openDialer, openWhatsapp } from '../../services/contactLinks';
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

/** Asks the server for a WhatsApp or call link and opens it, once for a double tap. */
export function useContactLink() {
    const [busy, setBusy] = useState<{ type: ContactType; button: string }>();
    const [unopened, setUnopened] = useState<Unopened>();
    // A ref, since state updates too late to stop a double tap.
    const sending = useRef(false);
    const last = useRef({ button: '', at: 0 });

    /** Returns whether the outside app opened. It throws what `fetchLink` throws. */
    async function open(type: ContactType, button: string, fetchLink: () => Promise<string>): Promise<boolean> {
        if (sending.current || (last.current.button === button && Date.now() - last.current.at < REPEAT_MS)) {
            return false;
        }
        sending.current = true;
        setBusy({ type, button });
        setUnopened(undefined);
        try {
            const url = await fetchLink();
            last.current = { button, at: Date.now() };
            const number = numberIn(url);
            const isCall = type === 'contact_call';
            const opened = await (isCall ? openDialer : openWhatsapp)(url);
            if (!opened) setUnopened({ type, url, number });
            // A tablet takes the link and then dials nothing.
            const words = currentTexts().listing.contact;
            if (opened && isCall) {
                const unbroken = number.replaceAll(' ', '\u00a0');
                toast.info(words.dialing(unbroken), { label: words.copyNumber, onPress: () => copyNumber(number) });
            }
            return opened;
        } finally {
            sending.current = false;
            setBusy(undefined);
        }
    }

    return { busy, unopened, dismiss: () => setUnopened(undefined), open };
}

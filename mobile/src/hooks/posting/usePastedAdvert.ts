import type { Advert, AdvertProduct, StateCode } from '@mercado-textil/domain';
import { readAdvert } from '@mercado-textil/domain/advert';
import { looksLikeRows } from '@mercado-textil/domain/priceLists/pastedRows';
import { useNavigation } from '@react-navigation/native';
import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTexts } from '../../i18n';
import { haptics } from '../../services/haptics';
import { hasWriting } from '../../services/posting/drafts';
import { formFromAdvert } from '../../services/posting/fillingIn';
import { confirm } from '../../stores/dialog';
import { useUser } from '../../stores/session';
import type { StepProps } from './useWizard';

// More letters than a keyboard adds in one go.
const PASTED_AT_ONCE = 20;

/** From the clipboard or a typed message to a filled form, asking which product when it is a price list. */
export function usePastedAdvert({ draft: { form }, change }: Pick<StepProps, 'draft' | 'change'>) {
    const words = useTexts().posting.paste;
    const user = useUser();
    const navigation = useNavigation();
    const [stage, setStage] = useState<'offered' | 'typing' | 'filled'>('offered');
    const [message, setMessage] = useState('');
    const [movedTo, setMovedTo] = useState<StateCode | null>(null);
    const [priceList, setPriceList] = useState<Advert>();

    async function fill(product: AdvertProduct) {
        const question = { title: words.replaceTitle, message: words.replaceMessage, confirmLabel: words.replace };
        if (!user || (hasWriting(form) && !(await confirm(question)))) return;
        const filled = formFromAdvert(product, form, user);
        change(filled);
        setMovedTo(product.state && product.state !== user.state ? product.state : null);
        haptics.success();
        setMessage('');
        setStage('filled');
    }

    function take(advert: Advert) {
        const { draft, products, ...questions } = advert;
        if (products) setPriceList(advert);
        else void fill({ ...draft, ...questions });
    }

    /** Whatever else was pasted stays in the box, for the poster to judge. */
    function takeIfAdvert(text: string) {
        if (looksLikeRows(text)) return;
        const advert = readAdvert(text);
        if (advert.draft.category || advert.products) take(advert);
    }

    function write(text: string) {
        setMessage(text);
        // A pasted advert is read at once, since the keyboard hides the button for that.
        if (!message && text.length >= PASTED_AT_ONCE) takeIfAdvert(text);
    }

    async function paste() {
        // The box shows at once, since a browser may refuse the clipboard or have none over plain HTTP.
        setStage('typing');
        const copied = await getStringAsync().catch(() => '');
        setMessage((typed) => typed || copied);
        takeIfAdvert(copied);
    }

    return {
        ...{ stage, message, write, paste, fill, priceList, movedTo },
        isTable: looksLikeRows(message),
        importAll: () => navigation.navigate('PriceList', { pasted: message }),
        fillFromMessage: () => take(readAdvert(message)),
        closePriceList: () => setPriceList(undefined),
    };
}

import { type Advert, type AdvertProduct, readAdvert } from '@mercado-textil/domain';
import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTexts } from '../../i18n';
import { haptics } from '../../services/haptics';
import { formFrom } from '../../services/posting/draftForm';
import { hasWriting } from '../../services/posting/drafts';
import { confirm } from '../../stores/dialog';
import type { StepProps } from './useWizard';

/** From the clipboard or a typed message to a filled form, asking which product when it is a price list. */
export function usePastedAdvert({ draft: { form }, change }: Pick<StepProps, 'draft' | 'change'>) {
    const words = useTexts().posting.paste;
    const [stage, setStage] = useState<'offered' | 'typing' | 'filled'>('offered');
    const [message, setMessage] = useState('');
    const [priceList, setPriceList] = useState<Advert>();

    async function fill(product: AdvertProduct) {
        const question = { title: words.replaceTitle, message: words.replaceMessage, confirmLabel: words.replace };
        if (hasWriting(form) && !(await confirm(question))) return;
        // The place stays the profile's, and a choice already made stays unless the message makes another.
        const { state, municipality, ...read } = formFrom(product);
        const { kind, category, subcategory } = form;
        change({ ...read, kind: product.kind ?? kind, ...(!product.category && { category, subcategory }) });
        haptics.success();
        setMessage('');
        setStage('filled');
    }

    function take(advert: Advert) {
        if (advert.products) setPriceList(advert);
        else void fill({ ...advert.draft, priceQuestion: advert.priceQuestion });
    }

    async function paste() {
        // The box shows at once, since a browser may refuse the clipboard or have none over plain HTTP.
        setStage('typing');
        const copied = await getStringAsync().catch(() => '');
        setMessage((typed) => typed || copied);
        const advert = readAdvert(copied);
        // Whatever else was on the clipboard stays in the box, for the poster to judge.
        if (advert.draft.category || advert.products) take(advert);
    }

    return {
        ...{ stage, message, setMessage, paste, fill, priceList },
        fillFromMessage: () => take(readAdvert(message)),
        closePriceList: () => setPriceList(undefined),
    };
}

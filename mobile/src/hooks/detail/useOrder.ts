import type { ListingCard } from '@mercado-textil/domain';
import { quantityPlaces } from '@mercado-textil/domain/amounts';
import { splitColors } from '@mercado-textil/domain/listing/colors';
import { soldBy } from '@mercado-textil/domain/listing/pricing';
import { useState } from 'react';
import { useLanguage, useTexts } from '../../i18n';
import { readAmount } from '../../utils/readAmount';

/** The color and quantity that a buyer may choose before making contact. */
export function useOrder(card?: ListingCard) {
    const language = useLanguage();
    const words = useTexts().leads.order;
    const [color, setColor] = useState<string>();
    const [quantityText, setQuantityText] = useState('');
    const colors = splitColors(String(card?.attributes.color ?? ''));
    const typed = card && readAmount(quantityText, language, quantityPlaces(card.unit), soldBy(card));

    return {
        colors,
        setColor,
        quantityText,
        setQuantityText,
        chosen: {
            // The seller may have dropped the color since it was chosen.
            color: colors.find((name) => name === color),
            quantity: typed?.amount || undefined,
        },
        problem: typed?.problem && `${words.quantity}: ${typed.problem}`,
    };
}

import type { ListingCard } from '@mercado-textil/domain';
import { quantityPlaces } from '@mercado-textil/domain/amounts';
import { parseAmount } from '@mercado-textil/domain/input/amount';
import { INPUT_PROBLEMS } from '@mercado-textil/domain/input/problems';
import { splitColors } from '@mercado-textil/domain/listing/colors';
import { soldBy } from '@mercado-textil/domain/listing/pricing';
import { useState } from 'react';
import { useLanguage, useTexts } from '../../i18n';

/** The color and quantity that a buyer may choose before making contact. */
export function useOrder(card?: ListingCard) {
    const language = useLanguage();
    const words = useTexts().leads.order;
    const [color, setColor] = useState<string>();
    const [quantityText, setQuantityText] = useState('');
    const colors = splitColors(String(card?.attributes.color ?? ''));
    const parsed =
        card && quantityText.trim() ? parseAmount(quantityText, quantityPlaces(card.unit), soldBy(card)) : undefined;

    return {
        colors,
        setColor,
        quantityText,
        setQuantityText,
        chosen: {
            // The seller may have dropped the color since it was chosen.
            color: colors.find((name) => name === color),
            quantity: (parsed && 'value' in parsed && parsed.value) || undefined,
        },
        problem: parsed && 'error' in parsed && `${words.quantity}: ${INPUT_PROBLEMS[parsed.error][language]}`,
    };
}

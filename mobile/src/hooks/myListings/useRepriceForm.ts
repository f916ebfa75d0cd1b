import { parseAmount } from '@mercado-textil/domain/input/amount';
import { PRICE_PERCENT } from '@mercado-textil/domain/priceLists/limits';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTexts } from '../../i18n';
import { errorMessage } from '../../services/ApiError';
import { type BulkTarget, bulkPreviewQuery } from '../../services/bulkChanges';
import { useDebounced } from '../useDebounced';
import type { BulkChanger } from './useBulkChange';

export const DIRECTIONS = ['raise', 'lower'] as const;
const LARGEST = { raise: PRICE_PERCENT.max, lower: -PRICE_PERCENT.min };

function readPercent(text: string, largest: number): number | undefined {
    const parsed = parseAmount(text.replace(/%|^\s*\+/g, ''));
    return 'value' in parsed && parsed.value > 0 && parsed.value <= largest ? parsed.value : undefined;
}

/** A percentage, the server's preview of it, and saving exactly what was previewed. */
export function useRepriceForm(target: BulkTarget, bulk: BulkChanger, onSaved: () => void) {
    const words = useTexts().myListings.reprice;
    const [direction, setDirection] = useState<(typeof DIRECTIONS)[number]>('raise');
    const [text, setText] = useState('');
    const [problem, setProblem] = useState<string>();
    // Once it is saved the lists reload, and the preview would show a second rise.
    const [frozen, setFrozen] = useState(false);
    const percent = readPercent(text, LARGEST[direction]);
    const pricePercent = percent && (direction === 'raise' ? percent : -percent);
    const stillTyping = useDebounced(text) !== text;
    const preview = useQuery({
        ...bulkPreviewQuery({ ...target, pricePercent }),
        enabled: percent !== undefined && !stillTyping && !frozen,
    });

    async function save() {
        if (percent === undefined) return;
        setFrozen(true);
        setProblem(undefined);
        try {
            await bulk.apply(words.described[direction](percent), target, { pricePercent });
            onSaved();
        } catch (error) {
            setProblem(errorMessage(error));
            setFrozen(false);
        }
    }

    const error = text.trim() && percent === undefined && !stillTyping ? words.range(LARGEST[direction]) : undefined;
    return { direction, setDirection, text, setText, percent, error, problem, preview, frozen, save };
}

import type { Language, SellingUnit } from '@mercado-textil/domain';
import { parseAmount } from '@mercado-textil/domain/input/amount';
import { INPUT_PROBLEMS } from '@mercado-textil/domain/input/problems';

/** Reads a field that may be left empty. `amount` is null when it is empty or has a `problem`, which is fit to show. */
export function readAmount(
    text: string,
    language: Language,
    places?: number,
    unit?: SellingUnit,
): { amount: number | null; problem?: string } {
    if (!text.trim()) return { amount: null };
    const parsed = parseAmount(text, places, unit);
    return 'value' in parsed
        ? { amount: parsed.value }
        : { amount: null, problem: INPUT_PROBLEMS[parsed.error][language] };
}

import type { FieldErrors, PriceTier, Pricing } from '@mercado-textil/domain';
import { PRICE_PLACES, QUANTITY_PLACES, quantityPlaces } from '@mercado-textil/domain/amounts';
import { amountToText, parseAmount } from '@mercado-textil/domain/input/amount';
import { INPUT_PROBLEMS } from '@mercado-textil/domain/input/problems';
import { soldBy, tierProblem } from '@mercado-textil/domain/listing/pricing';
import { currentLanguage } from '../../i18n';
import type { DraftForm } from '../../stores/draftSchema';

type TierRows = DraftForm['priceTiers'];

export const tierPath = (row: number, field: keyof PriceTier) => `priceTiers.${row}.${field}`;

export const tierRowsFrom = (tiers: readonly PriceTier[]): TierRows =>
    tiers.map(({ from, price }) => ({ from: amountToText(from, QUANTITY_PLACES), price: amountToText(price) }));

/** The volume prices of rows typed in any order, and what is wrong with each row. An empty row says nothing. */
export function readTiers(rows: TierRows, pricing: Pricing) {
    const errors: FieldErrors = {};
    const read = rows.flatMap((typed, row) => {
        if (!typed.from.trim() && !typed.price.trim()) return [];
        function amount(field: keyof PriceTier, places: number) {
            const parsed = parseAmount(typed[field], places, soldBy(pricing));
            if ('value' in parsed) return parsed.value;
            errors[tierPath(row, field)] = INPUT_PROBLEMS[parsed.error][currentLanguage()];
            return undefined;
        }
        const [from, price] = [amount('from', quantityPlaces(pricing.unit)), amount('price', PRICE_PLACES)];
        return from === undefined || price === undefined ? [] : { row, tier: { from, price } };
    });
    read.sort((one, other) => one.tier.from - other.tier.from);

    const priceTiers = read.map(({ tier }) => tier);
    const problem = tierProblem({ ...pricing, priceTiers });
    if (problem) errors[tierPath(read[problem.index]?.row ?? 0, problem.field)] = problem.text[currentLanguage()];
    return { priceTiers, errors };
}

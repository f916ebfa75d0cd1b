import type {
    Category,
    FieldErrors,
    ImportRow,
    Language,
    Pack,
    RowCorrection,
    SellingUnit,
    Unit,
} from '@mercado-textil/domain';
import { PRICE_PLACES, QUANTITY_PLACES, quantityPlaces } from '@mercado-textil/domain/amounts';
import { amountToText } from '@mercado-textil/domain/input/amount';
import { PACKS, TITLE_LENGTH } from '@mercado-textil/domain/listing/terms';
import { countCharacters } from '@mercado-textil/domain/text';
import { currentTexts } from '../../i18n';
import { readAmount } from '../../utils/readAmount';
import { useCheckedForm } from '../useForm';
import { useCorrection } from './useCorrection';

interface RowValues {
    title: string;
    price: string;
    quantity: string;
    soldBy: SellingUnit | null;
    /** `category/subcategory` */
    type: string | null;
}

const isPack = (soldBy: SellingUnit | null): soldBy is Pack => PACKS.some((pack) => pack === soldBy);
const unitOf = (soldBy: SellingUnit | null): Unit => (isPack(soldBy) ? 'piece' : (soldBy ?? 'piece'));

const valuesOf = (row: ImportRow): RowValues => ({
    title: row.title,
    price: row.price === null ? '' : amountToText(row.price),
    quantity: row.quantity ? amountToText(row.quantity, QUANTITY_PLACES) : '',
    soldBy: row.pack ?? row.unit,
    type: row.category && `${row.category}/${row.subcategory}`,
});

/**
 * Only what differs from `before` is a correction, so that the rest still follows the list. A skipped row may show an
 * empty field for a cell that could not be read, so its amounts always count as corrected.
 */
function correctionOf(values: RowValues, before: RowValues, isSkipped: boolean, language: Language) {
    const correction: RowCorrection = { leftOut: false };
    const fields: FieldErrors = {};
    const places = {
        price: PRICE_PLACES,
        quantity: values.soldBy ? quantityPlaces(unitOf(values.soldBy)) : QUANTITY_PLACES,
    };
    for (const name of ['price', 'quantity'] as const) {
        if (values[name] === before[name] && !isSkipped) continue;
        const { amount, problem } = readAmount(values[name], language, places[name], values.soldBy ?? undefined);
        if (problem) fields[name] = problem;
        else correction[name] = amount;
    }
    if (values.title !== before.title || !values.title) {
        correction.title = values.title.trim();
        if (countCharacters(correction.title) < TITLE_LENGTH.min)
            fields.title = currentTexts().imports.row.shortName(TITLE_LENGTH.min);
    }
    if (values.soldBy && values.soldBy !== before.soldBy) {
        Object.assign(correction, { unit: unitOf(values.soldBy), pack: isPack(values.soldBy) ? values.soldBy : null });
    }
    if (values.type && values.type !== before.type) {
        const [category, subcategory] = values.type.split('/') as [Category, string];
        Object.assign(correction, { category, subcategory });
    }
    return Object.keys(fields).length > 0 ? { fields } : { value: correction };
}

export function useRowForm(importId: string, row: ImportRow, onSaved: () => void) {
    const { save } = useCorrection(importId);
    const before = valuesOf(row);
    const form = useCheckedForm(
        (values: RowValues, language) => correctionOf(values, before, row.outcome === 'skipped', language),
        before,
    );
    const submit = async () => {
        if (await form.submit((correction) => save({ rows: [{ id: row.id, ...correction }] }))) onSaved();
    };
    return { ...form, save: submit };
}

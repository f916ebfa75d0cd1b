import type { SellingUnit } from '@mercado-textil/domain';
import { QUANTITY_PLACES } from '@mercado-textil/domain/amounts';
import { amountToText } from '@mercado-textil/domain/input/amount';
import type { Choice, QuestionName } from '../../stores/draftQuestions';
import type { DraftForm } from '../../stores/draftSchema';

/**
 * The field that each question is about. One that is `required` holds Publish back, since the field's default could be
 * false. No stock, and the profile's place, are safe to publish.
 */
export const QUESTIONS = {
    priceQuestion: { field: 'price', required: true },
    unitQuestion: { field: 'unit', required: true },
    conditionQuestion: { field: 'condition', required: true },
    stockQuestion: { field: 'quantity', required: false },
    placeQuestion: { field: 'municipality', required: false },
} as const satisfies Record<QuestionName, { field: keyof DraftForm; required: boolean }>;

const NAMES = Object.keys(QUESTIONS) as QuestionName[];

const hasCondition = ({ kind, category }: DraftForm) => kind === 'offer' && category !== 'services';

export const openQuestions = (form: DraftForm) =>
    NAMES.filter((name) => form[name] && (name !== 'conditionQuestion' || hasCondition(form)));

/** The answers to offer. A stock in another unit is not among them once there is a price, which it would falsify. */
export function choicesFor(form: DraftForm, name: QuestionName, pricedBy: SellingUnit): Choice[] {
    const choices = form[name]?.choices ?? [];
    if (name !== 'stockQuestion' || !form.price) return choices;
    return choices.filter(({ pack, unit }) => (pack ?? unit ?? pricedBy) === pricedBy);
}

/** What choosing an answer changes in the form. */
export const changesOf = ({
    price,
    unit,
    pack,
    quantity,
    condition,
    state,
    municipality,
}: Choice): Partial<DraftForm> => ({
    ...(price !== undefined && { price: amountToText(price) }),
    ...(unit && { unit, pack: pack ?? null }),
    ...(quantity !== undefined && { quantity: amountToText(quantity, QUANTITY_PLACES) }),
    ...(condition && { condition }),
    ...(state && { state, municipality: municipality ?? '' }),
});

/** The form after the poster's own change, which answers any question about that field and counts as its review. */
export function withChanges(form: DraftForm, changes: Partial<DraftForm>): DraftForm {
    const answered = NAMES.filter((name) => QUESTIONS[name].field in changes).map((name) => [name, null]);
    const isReviewed = (path: string) => {
        const [field = '', key] = path.split('.');
        return field in changes && (!key || changes.attributes?.[key] !== form.attributes[key]);
    };
    const filledIn = form.filledIn.filter((path) => !isReviewed(path));
    return { ...form, ...Object.fromEntries(answered), filledIn, ...changes };
}

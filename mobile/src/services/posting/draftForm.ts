import type {
    AdvertQuestions,
    Attributes,
    Condition,
    FieldErrors,
    NewListing,
    SellingUnit,
    Unit,
} from '@mercado-textil/domain';
import { PRICE_PLACES, QUANTITY_PLACES, quantityPlaces } from '@mercado-textil/domain/amounts';
import { newListing } from '@mercado-textil/domain/api/listingInput';
import { validate } from '@mercado-textil/domain/api/validate';
import { findSubcategory } from '@mercado-textil/domain/catalog/catalog';
import { amountToText } from '@mercado-textil/domain/input/amount';
import { ATTRIBUTES, attributesFor } from '@mercado-textil/domain/listing/attributes';
import { currentLanguage, currentTexts } from '../../i18n';
import { type DraftForm, draftForm } from '../../stores/draftSchema';
import { readAmount } from '../../utils/readAmount';
import { readTiers, tierRowsFrom } from './draftTiers';
import { QUESTIONS, openQuestions } from './questions';

export const chosenSubcategory = ({ category, subcategory }: DraftForm) =>
    category && subcategory ? findSubcategory(category, subcategory) : undefined;

export const unitOf = (form: DraftForm): Unit =>
    form.pack ? 'piece' : (form.unit ?? chosenSubcategory(form)?.unit ?? 'piece');

export const sellingUnitOf = (form: DraftForm): SellingUnit => form.pack ?? unitOf(form);

/** Until the poster says, a request takes either condition, and an offer has its subcategory's usual one. */
export function conditionOf(form: DraftForm): Condition {
    if (form.category === 'services') return 'na';
    return form.condition ?? (form.kind === 'request' ? 'na' : (chosenSubcategory(form)?.condition ?? 'new'));
}

function attributeTexts(attributes: NewListing['attributes'] = {}): DraftForm['attributes'] {
    const texts: DraftForm['attributes'] = {};
    for (const attribute of ATTRIBUTES) {
        const value = attributes[attribute.key];
        if (value == null) continue;
        const places = attribute.type === 'number' ? attribute.places : QUANTITY_PLACES;
        texts[attribute.key] = typeof value === 'number' ? amountToText(value, places) : value;
    }
    return texts;
}

/** The form that shows these fields, and that reads back as exactly them. */
export function formFrom(fields: Partial<NewListing> & AdvertQuestions): DraftForm {
    const { price, quantity, attributes, category, condition } = fields;
    return draftForm.parse({
        ...fields,
        price: price == null ? '' : amountToText(price),
        priceTiers: tierRowsFrom(fields.priceTiers ?? []),
        quantity: quantity ? amountToText(quantity, QUANTITY_PLACES) : '',
        attributes: attributeTexts(attributes),
        // A service has no condition to carry into another category.
        condition: category === 'services' ? null : condition,
    });
}

/** The listing's fields as the form has them, and the amounts that could not be read. */
export function readForm(form: DraftForm, photos: string[]) {
    const { kind, category, subcategory, title, description, state, municipality } = form;
    const unit = sellingUnitOf(form);
    const unread: FieldErrors = {};
    function amount(field: string, text: string, places: number, per?: SellingUnit): number | null {
        const read = readAmount(text, currentLanguage(), places, per);
        if (read.problem) unread[field] = read.problem;
        return read.amount;
    }

    // What was typed for another category stays in the form, in case the poster goes back to it.
    const attributes: Attributes = {};
    for (const attribute of category ? attributesFor(category, kind) : []) {
        const typed = form.attributes[attribute.key];
        const value =
            attribute.type === 'number' && typed
                ? amount(
                      `attributes.${attribute.key}`,
                      String(typed),
                      attribute.places,
                      attribute.unit ? undefined : unit,
                  )
                : typed || null;
        if (value !== null) attributes[attribute.key] = value;
    }

    const isOffer = kind === 'offer';
    const pricing = {
        price: amount('price', form.price, PRICE_PLACES, unit),
        unit: unitOf(form),
        pack: form.pack,
        plusVat: form.plusVat,
    };
    const tiers = readTiers(isOffer ? form.priceTiers : [], pricing);
    const fields = {
        ...{ kind, category, subcategory, title, description, attributes, photos, state, municipality },
        ...pricing,
        priceTiers: tiers.priceTiers,
        sku: (isOffer && form.sku) || null,
        neededBy: isOffer ? null : form.neededBy,
        quantity: amount('quantity', form.quantity, quantityPlaces(unit), unit),
        condition: conditionOf(form),
    };
    return { fields, unread: { ...tiers.errors, ...unread } };
}

/** Checks the form by the server's own rules. */
export function checkForm(form: DraftForm, photos: string[]) {
    const words = currentTexts().posting;
    const { fields, unread } = readForm(form, photos);
    const checked = validate(newListing, fields, currentLanguage());
    const errors: FieldErrors = { ...('fields' in checked && checked.fields), ...unread };
    if (!form.category) errors.category = words.kind.categoryMissing;
    if (!chosenSubcategory(form)) errors.subcategory = words.kind.subcategoryMissing;
    // "Cualquiera" is an answer for a request only.
    if (form.kind === 'offer' && form.category !== 'services' && fields.condition === 'na')
        errors.condition = words.terms.conditionMissing;
    for (const name of openQuestions(form).filter((open) => QUESTIONS[open].required)) {
        errors[QUESTIONS[name].field] =
            name === 'priceQuestion' ? words.priceQuestion.unanswered : words.questions.unanswered;
    }
    return { errors, valid: 'value' in checked && Object.keys(errors).length === 0 ? checked.value : undefined };
}

export const isSame = (one: unknown, other: unknown) => JSON.stringify(one) === JSON.stringify(other);

export const changedKeys = <Fields extends object>(before: Fields, after: Fields) =>
    (Object.keys(after) as (keyof Fields)[]).filter((key) => !isSame(before[key], after[key]));

import { z } from 'zod';
import { QUANTITY_PLACES, quantityPlaces } from '../amounts';
import { findSubcategory } from '../catalog';
import { INPUT_PROBLEMS, amountProblem } from '../input';
import {
    ATTRIBUTES,
    ATTRIBUTE_TEXT_MAX,
    type Attribute,
    type AttributeKey,
    type AttributeValue,
    type Attributes,
    CATEGORIES,
    CONDITIONS,
    DESCRIPTION_MAX,
    KINDS,
    MAX_PHOTOS,
    STATUSES,
    TITLE_LENGTH,
    UNITS,
    attributesFor,
} from '../listing';
import { amountField, priceField, stateField, textField } from './fields';
import { municipalityField } from './profile.api';
import { complain } from './validate';

function attributeField(attribute: Attribute): z.ZodType<AttributeValue, AttributeValue> {
    switch (attribute.type) {
        case 'text':
            return textField({ max: ATTRIBUTE_TEXT_MAX });
        case 'choice':
            return z.enum(attribute.options.map((option) => option.value));
        case 'number':
            return amountField(attribute.places).max(attribute.max);
        case 'flag':
            return z.boolean();
    }
}

/** One field for each declared attribute. */
export const attributeShape = <Field>(field: (attribute: Attribute) => Field) =>
    Object.fromEntries(ATTRIBUTES.map((attribute) => [attribute.key, field(attribute)])) as Record<AttributeKey, Field>;

const isStated = (value: AttributeValue | null | undefined) => value != null && value !== '' && value !== false;

const attributesField = z
    .strictObject(attributeShape((attribute) => attributeField(attribute).nullish()))
    .transform((given): Attributes => Object.fromEntries(Object.entries(given).filter(([, value]) => isStated(value))));

/** A listing's fields, each with the rules that need no other field. */
export const listingFields = z.object({
    kind: z.enum(KINDS),
    category: z.enum(CATEGORIES),
    subcategory: z.string().max(60),
    title: textField(TITLE_LENGTH),
    description: textField({ max: DESCRIPTION_MAX, multiline: true }),
    /** Addresses from `POST /media`, the cover first. */
    photos: z.array(z.string().max(500)).max(MAX_PHOTOS.offer),
    /** Null is "a convenir". */
    price: priceField.nullable(),
    unit: z.enum(UNITS),
    quantity: amountField(QUANTITY_PLACES).nullable(),
    condition: z.enum(CONDITIONS),
    state: stateField,
    municipality: municipalityField,
    attributes: attributesField,
});
export type ListingFields = z.output<typeof listingFields>;

type Related = Omit<ListingFields, 'title' | 'description' | 'price' | 'state' | 'municipality'>;

/** The rules between fields. An edit is checked on the listing that it would leave. */
export function checkRelatedFields(listing: Related, context: z.RefinementCtx): void {
    const { kind, category, quantity } = listing;
    if (!findSubcategory(category, listing.subcategory)) {
        complain(context, { es: 'Elige un tipo de esta categoría.', en: 'Choose a type in this category.' }, [
            'subcategory',
        ]);
    }
    if (listing.photos.length > MAX_PHOTOS[kind]) {
        const max = MAX_PHOTOS[kind];
        complain(context, { es: `Puedes poner hasta ${max} fotos.`, en: `You can add up to ${max} photos.` }, [
            'photos',
        ]);
    }
    if (quantity !== null) {
        const problem = quantity === 0 ? 'amountZero' : amountProblem(quantity, quantityPlaces(listing.unit));
        if (problem) complain(context, INPUT_PROBLEMS[problem], ['quantity']);
    }
    if (category === 'services' && listing.condition !== 'na') {
        complain(context, { es: 'Un servicio no es nuevo ni usado.', en: 'A service is neither new nor used.' }, [
            'condition',
        ]);
    }
    const allowed: string[] = attributesFor(category, kind).map((attribute) => attribute.key);
    for (const key of Object.keys(listing.attributes).filter((given) => !allowed.includes(given))) {
        complain(context, { es: 'Este dato no aplica a este anuncio.', en: 'This does not apply to this listing.' }, [
            'attributes',
            key,
        ]);
    }
}

/** A service has no condition, and a request that states none takes either. */
function requireCondition(listing: Partial<ListingFields>, context: z.RefinementCtx): void {
    if (listing.condition === undefined && listing.kind === 'offer' && listing.category !== 'services') {
        context.addIssue({ code: 'custom', input: '', path: ['condition'] });
    }
}

const { description, photos, price, quantity, condition, attributes } = listingFields.shape;

export const newListing = listingFields
    .extend({
        description: description.default(''),
        photos: photos.default([]),
        price: price.default(null),
        quantity: quantity.default(null),
        condition: condition.optional(),
        attributes: attributes.default({}),
        status: z.enum(['active', 'draft']).default('active'),
        featured: z.boolean().default(false),
    })
    .superRefine(requireCondition, { when: ({ value }) => value instanceof Object })
    .transform((listing) => ({ ...listing, condition: listing.condition ?? 'na' }))
    .superRefine(checkRelatedFields, { when: ({ issues }) => issues.length === 0 });
export type NewListing = z.input<typeof newListing>;

export const listingChanges = listingFields
    .extend({
        featured: z.boolean(),
        status: z.enum(STATUSES),
        /** The stock that the editor saw. If a sale came since, the edit is refused. */
        expectedQuantity: quantity,
    })
    .partial();
export type ListingChanges = z.input<typeof listingChanges>;

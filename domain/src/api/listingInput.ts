import { z } from 'zod';
import { QUANTITY_PLACES } from '../amounts';
import { findSubcategory } from '../catalog';
import { marketDay } from '../days';
import { INPUT_PROBLEMS, quantityProblem } from '../input';
import {
    ATTRIBUTES,
    type Attribute,
    type AttributeKey,
    type AttributeValue,
    type Attributes,
    CATEGORIES,
    CONDITIONS,
    DESCRIPTION_MAX,
    KINDS,
    MAX_PHOTOS,
    MAX_PRICE_TIERS,
    PACKS,
    SKU_MAX,
    STATUSES,
    TITLE_LENGTH,
    UNITS,
    attributeTextMax,
    attributesFor,
    tierProblem,
} from '../listing';
import { amountField, priceField, stateField, textField } from './fields';
import { municipalityField } from './profile.api';
import { complain } from './validate';

function attributeField(attribute: Attribute): z.ZodType<AttributeValue, AttributeValue> {
    switch (attribute.type) {
        case 'text':
            return textField({ max: attributeTextMax(attribute) });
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

const priceTier = z.object({ from: amountField(QUANTITY_PLACES), price: priceField });

const comingDay = z.iso.date().superRefine((day, context) => {
    if (day < marketDay(new Date())) {
        complain(context, { es: 'Esa fecha ya pasó. Elige otra.', en: 'That day has passed. Choose another.' });
    }
});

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
    /** Volume prices, with `from` rising and `price` falling. Null removes them, as an empty list does. */
    priceTiers: z
        .array(priceTier)
        .max(MAX_PRICE_TIERS)
        .nullable()
        .transform((tiers) => tiers ?? []),
    plusVat: z.boolean(),
    unit: z.enum(UNITS),
    pack: z.enum(PACKS).nullable(),
    /** The seller's own code. */
    sku: textField({ max: SKU_MAX })
        .nullable()
        .transform((sku) => sku || null),
    neededBy: comingDay.nullable(),
    quantity: amountField(QUANTITY_PLACES).nullable(),
    condition: z.enum(CONDITIONS),
    state: stateField,
    municipality: municipalityField,
    attributes: attributesField,
});
export type ListingFields = z.output<typeof listingFields>;

type Related = Omit<ListingFields, 'title' | 'description' | 'state' | 'municipality'>;

function checkTradeTerms(listing: Related, context: z.RefinementCtx): void {
    const { kind, unit, pack, priceTiers, neededBy } = listing;
    const refuse = (field: keyof Related, es: string, en: string) => complain(context, { es, en }, [field]);
    if (kind === 'request' && priceTiers.length > 0) {
        refuse('priceTiers', 'Solo una oferta lleva precios de mayoreo.', 'Only an offer has volume prices.');
    }
    const problem = tierProblem(listing);
    if (problem) complain(context, problem.text, ['priceTiers']);
    if (pack && unit !== 'piece') {
        refuse(
            'pack',
            'Una docena, caja o paquete se vende con la unidad «pieza».',
            'A pack goes with the unit “piece”.',
        );
    }
    if (neededBy && kind !== 'request') {
        refuse('neededBy', 'Solo lo que buscas lleva fecha límite.', 'Only a request has a needed-by day.');
    }
}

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
        const problem = quantityProblem(quantity, listing.unit);
        if (problem) complain(context, INPUT_PROBLEMS[problem], ['quantity']);
    }
    if (category === 'services' && listing.condition !== 'na') {
        complain(context, { es: 'Un servicio no es nuevo ni usado.', en: 'A service is neither new nor used.' }, [
            'condition',
        ]);
    }
    checkTradeTerms(listing, context);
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

const { description, photos, price, priceTiers, plusVat, pack, sku, neededBy, quantity, condition, attributes } =
    listingFields.shape;

export const newListing = listingFields
    .extend({
        description: description.default(''),
        photos: photos.default([]),
        price: price.default(null),
        priceTiers: priceTiers.default([]),
        plusVat: plusVat.default(false),
        pack: pack.default(null),
        sku: sku.default(null),
        neededBy: neededBy.default(null),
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
        /** The price that the editor saw. If it has changed since, a different new price is refused. */
        expectedPrice: price,
    })
    .partial();
export type ListingChanges = z.input<typeof listingChanges>;

import { z } from 'zod';
import { PRICE_PLACES } from '../amounts';
import { ATTRIBUTE_TEXT_MAX, type Attribute, type AttributeValue, CATEGORIES, KINDS, UNITS } from '../listing';
import {
    PAGE_SIZE,
    idField,
    listParam,
    optionalParam,
    pageOf,
    pageQuery,
    queryAmount,
    queryFlag,
    stateField,
    textField,
} from './fields';
import { attributeShape } from './listingInput';
import { listingCard } from './listings.api';
import { type FailureTable, contracts } from './route';
import { NEAR_MAX, RADIUS_KM_MAX, RESULT_GROUPS, SEARCH_TEXT_MAX, SORTS } from './searchLimits';
import { complain } from './validate';

function attributeFilter(attribute: Attribute): z.ZodType<AttributeValue, AttributeValue> {
    switch (attribute.type) {
        case 'text':
            return textField({ max: ATTRIBUTE_TEXT_MAX });
        case 'choice':
            return z.enum(attribute.options.map((option) => option.value));
        case 'number':
            return queryAmount(attribute.places);
        case 'flag':
            return queryFlag;
    }
}

const nearField = textField({ max: NEAR_MAX }).superRefine((near, context) => {
    const [, state] = /^(\w+):./.exec(near) ?? [];
    if (stateField.safeParse(state).success) return;
    complain(context, {
        es: 'Escribe el estado y el municipio, como PUE:Tehuacán.',
        en: 'Give the state and the municipality, as in PUE:Tehuacán.',
    });
});

/** A search, as a query string or as the JSON of a saved search. Each attribute filters under its own key. */
export const searchFilters = z
    .object({
        kind: z.enum(KINDS).default('offer'),
        q: optionalParam(textField({ max: SEARCH_TEXT_MAX })),
        category: optionalParam(z.enum(CATEGORIES)),
        subcategory: optionalParam(textField({ max: 60 })),
        condition: optionalParam(z.enum(['new', 'used', 'na', 'any'])),
        priceMin: optionalParam(queryAmount(PRICE_PLACES)),
        priceMax: optionalParam(queryAmount(PRICE_PLACES)),
        unit: optionalParam(z.enum(UNITS)),
        states: listParam(stateField),
        /** Where distances are measured from. With `radiusKm` or `sort=nearest`, a member's own place is the default. */
        near: optionalParam(nearField),
        radiusKm: optionalParam(z.coerce.number<number | string>().min(0).max(RADIUS_KM_MAX)),
        ownerId: optionalParam(idField),
        verified: optionalParam(queryFlag),
        withPhotos: optionalParam(queryFlag),
        sort: optionalParam(z.enum(SORTS)),
        ...attributeShape((attribute) => optionalParam(attributeFilter(attribute))),
    })
    .superRefine(({ priceMin, priceMax }, context) => {
        if (priceMin !== undefined && priceMax !== undefined && priceMin > priceMax) {
            const text = {
                es: 'El precio mínimo es mayor que el máximo.',
                en: 'The minimum price is above the maximum.',
            };
            complain(context, text, ['priceMin']);
        }
    });
export type SearchFilters = z.output<typeof searchFilters>;

export const searchResult = listingCard.extend({
    businessName: z.string(),
    /** Only when there are words to search for. */
    group: z.enum(RESULT_GROUPS).optional(),
    /** The words appear only in its description, so its group is `mentions`. */
    mentionOnly: z.boolean().optional(),
    /** Whole kilometers in a straight line from `near`, when the listing's place is known. */
    distanceKm: z.number().optional(),
    /** With `perSeller`, on a seller's last leading card: how many more of their matches follow later. */
    moreFromSeller: z.number().optional(),
    /** With `perSeller`: it is one of those that follow after every seller's leading cards. */
    heldBack: z.boolean().optional(),
});
export type SearchResult = z.output<typeof searchResult>;

/** What was read out of the words and applied. */
const understood = z
    .object({
        priceMin: z.number(),
        priceMax: z.number(),
        states: z.array(stateField),
        near: z.string(),
        radiusKm: z.number(),
        /** The amount wanted. It leaves out offers with a larger minimum order. */
        quantity: z.number(),
        quantityUnit: z.enum(UNITS),
        /** The words after "sin". */
        without: z.array(z.string()),
        /** The alternatives that "o" separates, as in "mezclilla o gabardina". */
        either: z.array(z.string()),
    })
    .partial();
export type Understood = z.output<typeof understood>;

/** One part of `understood`, for a chip: the words that said it, and the search text `q` that is left without it. */
const understoodPart = z.object({ text: z.string(), filters: understood, q: z.string() });
export type UnderstoodPart = z.output<typeof understoodPart>;

/** A way to narrow a search: adding `filters` to it finds `count` listings. */
const refinement = z.object({
    facet: z.enum(['subcategory', 'brand', 'color', 'price']),
    filters: z
        .object({
            category: z.enum(CATEGORIES),
            subcategory: z.string(),
            brand: z.string(),
            color: z.string(),
            priceMax: z.number(),
        })
        .partial(),
    count: z.number(),
});
export type Refinement = z.output<typeof refinement>;

const subcategoryKey = z.object({ category: z.enum(CATEGORIES), slug: z.string() });

export const searchRoutes = contracts({
    browse: {
        summary: 'Browse, filter and search active listings',
        query: searchFilters.safeExtend({
            ...pageQuery.shape,
            /** This many matches of each seller come first. Their other matches follow at the end. */
            perSeller: optionalParam(z.coerce.number<number | string>().int().min(1).max(PAGE_SIZE.max)),
        }),
        response: pageOf(searchResult).extend({
            /** The text that was searched for, when a word was corrected. */
            correctedQuery: z.string().optional(),
            understood: understood.optional(),
            understoodParts: z.array(understoodPart).optional(),
            /** When nothing matches: the nearest words that find something, and those that were left out. */
            fallback: z.object({ q: z.string(), dropped: z.array(z.string()) }).optional(),
        }),
    },
    searchCounts: {
        summary: 'How many listings a search finds, and the ways to narrow it',
        query: searchFilters,
        response: z.object({
            total: z.number(),
            /** The same search among listings of the other kind. */
            otherKind: z.number(),
            /** With no results: the filter whose removal finds most. `keys` are the fields to drop. */
            relax: z.object({ keys: z.array(z.string()), total: z.number() }).nullable(),
            refinements: z.array(refinement),
        }),
    },
    suggestions: {
        summary: 'Completions, subcategories and businesses for a half-typed search',
        query: z.object({ q: textField({ max: SEARCH_TEXT_MAX }) }),
        response: z.object({
            queries: z.array(z.string()),
            subcategories: z.array(subcategoryKey),
            businesses: z.array(z.object({ id: idField, businessName: z.string() })),
        }),
    },
    categories: {
        summary: 'The category tree, with attributes and how many active listings each part has',
        query: z.object({ kind: z.enum(KINDS).default('offer') }),
        response: pageOf(
            z.object({
                category: z.enum(CATEGORIES),
                name: z.string(),
                count: z.number(),
                subcategories: z.array(
                    z.object({
                        slug: z.string(),
                        name: z.string(),
                        unit: z.enum(UNITS),
                        condition: listingCard.shape.condition,
                        count: z.number(),
                        attributes: z.array(
                            z.object({
                                key: z.string(),
                                type: z.string(),
                                label: z.string(),
                                options: z.array(z.string()).optional(),
                            }),
                        ),
                    }),
                ),
            }),
        ),
    },
});

export const searchFailures = {
    place_needed: {
        status: 400,
        es: 'Elige un municipio de la lista para medir las distancias.',
        en: 'Pick a municipality from the list to measure distances from.',
    },
} satisfies FailureTable;

import { z } from 'zod';
import { PRICE_PLACES } from '../amounts';
import { ATTRIBUTE_TEXT_MAX, type Attribute, type AttributeValue, CATEGORIES, KINDS, UNITS } from '../listing';
import {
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
import { contracts } from './route';
import { SEARCH_TEXT_MAX, SORTS } from './searchLimits';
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

const searchResult = listingCard.extend({
    /** The words are only in its description. Such results come after all the others. */
    mentionOnly: z.boolean().optional(),
});
export type SearchResult = z.output<typeof searchResult>;

const subcategoryKey = z.object({ category: z.enum(CATEGORIES), slug: z.string() });

export const searchRoutes = contracts({
    browse: {
        summary: 'Browse, filter and search active listings',
        query: searchFilters.safeExtend(pageQuery.shape),
        response: pageOf(searchResult).extend({
            /** The text that was searched for, when a word was corrected. */
            correctedQuery: z.string().optional(),
        }),
    },
    searchCounts: {
        summary: 'How many listings a search finds',
        query: searchFilters,
        response: z.object({
            total: z.number(),
            /** The same search among listings of the other kind. */
            otherKind: z.number(),
            /** With no results: the filter whose removal finds most. `keys` are the fields to drop. */
            relax: z.object({ keys: z.array(z.string()), total: z.number() }).nullable(),
        }),
    },
    suggestions: {
        summary: 'Completions and subcategories for a half-typed search',
        query: z.object({ q: textField({ max: SEARCH_TEXT_MAX }) }),
        response: z.object({ queries: z.array(z.string()), subcategories: z.array(subcategoryKey) }),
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
    similarListings: {
        summary: 'Active listings like this one. It may be a favorite that is gone',
        query: pageQuery.pick({ limit: true }),
        response: pageOf(listingCard),
    },
    listingMatches: {
        summary: 'Listings of the other kind that fit this one, same state first',
        query: pageQuery.pick({ limit: true }),
        response: pageOf(listingCard),
    },
});

import type { FieldErrors } from '@mercado-textil/domain';

const STEP_FIELDS = [
    ['kind', 'category', 'subcategory'],
    ['title', 'description', 'attributes'],
    ['photos'],
    ['price', 'unit', 'quantity', 'condition', 'priceTiers', 'neededBy', 'pack', 'sku', 'state', 'municipality'],
];

export const PHOTO_STEP = 2;
export const LAST_STEP = STEP_FIELDS.length - 1;

/** `attributes.width` belongs to `attributes`. */
export const fieldOf = (path: string) => path.replace(/\..*/, '');

/** The first step that has errors, with only its own. Later steps show none before they have been seen. */
export function firstStepWithErrors(errors: FieldErrors) {
    for (const [step, fields] of STEP_FIELDS.entries()) {
        const own = fields.flatMap((field) => Object.entries(errors).filter(([path]) => fieldOf(path) === field));
        if (own[0])
            return { step, field: own[0][0].replace(/^priceTiers.*/, 'priceTiers'), errors: Object.fromEntries(own) };
    }
    return undefined;
}

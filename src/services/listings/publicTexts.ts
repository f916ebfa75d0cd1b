import {
    ATTRIBUTES,
    type ListingFields,
    TITLE_LENGTH,
    countCharacters,
    hidePhonesInCode,
} from '@mercado-textil/domain';
import { Failure } from '../../failure';
import { type MemberPhones, originalsOf, withoutPhones } from '../accounts/ownPhones';

const TEXTS = ['title', 'description', 'municipality'] as const;
const MASKED_FIELDS = [...TEXTS, 'sku', 'attributes'] as const;
export type ListingTexts = Partial<Pick<ListingFields, (typeof MASKED_FIELDS)[number]>>;

const isCode = (key: string) => ['model', 'partNumber'].includes(key);
const ATTRIBUTE_KEYS = ATTRIBUTES.map(({ key }) => key);
const CODE_KEYS = ATTRIBUTE_KEYS.filter(isCode);
const PROSE_KEYS = ATTRIBUTE_KEYS.filter((key) => !isCode(key));

export function maskListingTexts<Fields extends ListingTexts>(poster: MemberPhones, given: Fields): Fields {
    const fields = withoutPhones(poster, withoutPhones(poster, given, TEXTS), ['sku'], hidePhonesInCode);
    if (!fields.attributes) return fields;
    const prose = withoutPhones(poster, fields.attributes, PROSE_KEYS);
    return { ...fields, attributes: withoutPhones(poster, prose, CODE_KEYS, hidePhonesInCode) };
}

/** What the poster gave, as others will see it. Refuses a title that is little more than a phone number. */
export function withPublicTexts<Fields extends ListingTexts>(poster: MemberPhones, given: Fields): Fields {
    const fields = maskListingTexts(poster, given);
    if (fields.title && countCharacters(fields.title) < TITLE_LENGTH.min) {
        throw new Failure('title_is_phone', { field: 'title' });
    }
    return fields;
}

/** The value of `listings.written`. */
export const originalTexts = (written: ListingTexts, shown: ListingTexts): ListingTexts =>
    JSON.parse(originalsOf(MASKED_FIELDS, written, shown));

import { ATTRIBUTES, type ListingFields, TITLE_LENGTH, countCharacters } from '@mercado-textil/domain';
import { Failure } from '../../failure';
import { type MemberPhones, withoutOwnPhones } from '../accounts/ownPhones';

/** The schema has masked what looks like anyone's number. This masks the poster's own, in every text of a listing. */
export function withPublicTexts<Fields extends Partial<ListingFields>>(poster: MemberPhones, given: Fields): Fields {
    const fields = withoutOwnPhones(poster, given, ['title', 'description', 'municipality']);
    if (fields.title && countCharacters(fields.title) < TITLE_LENGTH.min) {
        throw new Failure('title_is_phone', { field: 'title' });
    }
    const { attributes } = fields;
    if (!attributes) return fields;
    return {
        ...fields,
        attributes: withoutOwnPhones(
            poster,
            attributes,
            ATTRIBUTES.map(({ key }) => key),
        ),
    };
}

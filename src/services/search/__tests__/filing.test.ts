import { CATEGORIES, subcategoriesOf } from '@mercado-textil/domain';
import { FILING } from '../vocabulary/filingTable';

test.each(CATEGORIES)('every subcategory of %s says what filing under it means', (category) => {
    expect(Object.keys(FILING[category])).toEqual(subcategoriesOf(category).map(({ slug }) => slug));
});

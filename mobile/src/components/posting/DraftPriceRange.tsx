import { useQuery } from '@tanstack/react-query';
import { readForm } from '../../services/posting/draftForm';
import { draftRangeQuery } from '../../services/priceRanges';
import type { DraftForm } from '../../stores/draftSchema';
import { PriceRangeNote } from '../listing/PriceRangeNote';

/** Shown under the price and its unit. With too few like listings, or on a failure, it shows nothing. */
export function DraftPriceRange({ form }: { form: DraftForm }) {
    const { fields } = readForm(form, []);
    const { category, subcategory, title, unit, pack, condition, plusVat } = fields;
    const goods = category && subcategory && title.trim() ? { category, subcategory, title } : undefined;
    const query = goods && { ...goods, unit, pack: pack ?? undefined, condition, plusVat };
    const range = useQuery(draftRangeQuery(query)).data?.range;
    return range ? <PriceRangeNote range={range} pricing={fields} /> : null;
}

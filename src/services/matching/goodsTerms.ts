import { type Pricing, soldBy } from '@mercado-textil/domain';
import { type Query, allOf, anyOf, not } from '../search/index/query';
import { facetTerm } from '../search/index/terms';
import { ANY, type Described, type Goods, goodsOf, machineOf } from './goods';

// Goods as terms of the search index, and as queries of those terms.

const groupTerm = ({ group }: Goods) => facetTerm('goods', group);
export const productTerm = ({ group, product }: Goods) => facetTerm('goods', `${group}/${product}`);
const machineTerm = (slug = '') => facetTerm('forMachine', slug);
export const soldByTerm = (pricing: Pick<Pricing, 'unit' | 'pack'>) => facetTerm('soldBy', soldBy(pricing));
export const PLUS_VAT = facetTerm('plusVat');

export function goodsTerms(listing: Described & Pick<Pricing, 'unit' | 'pack' | 'plusVat'>): string[] {
    const machine = machineOf(listing);
    return [
        ...goodsOf(listing).flatMap((goods) => [groupTerm(goods), productTerm(goods)]),
        ...(machine ? [machineTerm(), machineTerm(machine)] : []),
        soldByTerm(listing),
        ...(listing.plusVat ? [PLUS_VAT] : []),
    ];
}

/** Leaves out the parts that are for another kind of machine. */
export function forSameMachine(listing: Described): Query {
    const machine = machineOf(listing);
    return machine ? anyOf([machineTerm(machine), not(machineTerm())]) : allOf([]);
}

/**
 * `fitting` finds the listings that share a product with this one, or a group in which either takes any product. The
 * rule is symmetric, so a request finds exactly the offers that find it. `named` finds only those that share a product.
 */
export function goodsQueries(listing: Described): { fitting: Query; named: Query } {
    const all = goodsOf(listing);
    const terms = all.flatMap((goods) =>
        goods.product === ANY ? groupTerm(goods) : [productTerm(goods), productTerm({ ...goods, product: ANY })],
    );
    return { fitting: allOf([anyOf(terms), forSameMachine(listing)]), named: anyOf(all.map(productTerm)) };
}

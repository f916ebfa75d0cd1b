import { tokenize } from '../search/tokens';

/** Of the longer title's words, the share that the shorter must have. */
const LEAST_SHARED = 0.6;

const keysOf = (title: string) => new Set(tokenize(title).map(({ key }) => key));

/**
 * Whether two titles may name one product: one says all that the other does, and little more. So "Mezclilla 14 oz" is
 * "Vendo mezclilla azul de 14 onzas", while the blue one and the black one differ.
 */
export function namesSameProduct(one: string, other: string): boolean {
    const [first, second] = [keysOf(one), keysOf(other)];
    const shared = [...first].filter((key) => second.has(key)).length;
    const [shorter, longer] = [Math.min(first.size, second.size), Math.max(first.size, second.size)];
    return shared > 0 && shared === shorter && shared >= longer * LEAST_SHARED;
}

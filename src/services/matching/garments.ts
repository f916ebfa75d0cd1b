import { lazy, readTerms, termKey } from '@mercado-textil/domain';

/**
 * Garments that the same machines and skills make, so that a workshop which names one can sew the rest. Each family has
 * the name of the subcategory that specializes in it.
 */
const FAMILIES: Record<string, string> = {
    'maquila-punto': 'playera, polo, sudadera, pants, jogger, punto',
    'maquila-mezclilla': 'pantalón, jeans, mezclilla, bermuda, short',
    'maquila-plano': 'camisa, blusa, vestido, falda, guayabera, plano',
    uniformes: 'uniforme, filipina, bata, overol, scrub, mandil, camisola',
    'deportiva-intima':
        'deportiva, leggings, baño, bikini, ropa interior, lencería, bóxer, faja, pijama, brasier, pantaleta',
    sastreria: 'traje, saco, chamarra, chaleco, abrigo, blazer',
    'blancos-accesorios': 'sábana, colcha, edredón, cortina, mantel, cojín, mochila, bolsa, gorra',
};

/** They sew any garment, unless they name some. */
const GENERAL_SEWING = ['confeccion', 'paquete-completo'];

const familyByKey = lazy(
    () =>
        new Map(
            Object.entries(FAMILIES).flatMap(([family, words]) =>
                words.split(',').flatMap((word) => readTerms(word).map((term) => [termKey(term), family] as const)),
            ),
        ),
);

/** What a workshop says that it does not sew, and phrases in which a garment's name means something else. */
const NOT_GARMENTS =
    /\b(?:no|sin|excepto)\s[^.;\n]*|\btrajes?(?= de ba)|\b(?:en|con|por) bolsas?\b|\bpunto de \p{L}+/giu;

export const isSewing = (slug: string) => slug in FAMILIES || GENERAL_SEWING.includes(slug);

export const familyOfSubcategory = (slug: string) => (slug in FAMILIES ? [slug] : []);

export const familiesIn = (text: string) =>
    readTerms(text.replace(NOT_GARMENTS, ' ')).flatMap((term) => familyByKey().get(termKey(term)) ?? []);

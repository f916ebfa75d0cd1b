import fc from 'fast-check';
import { SUBCATEGORIES } from '../../catalog';
import {
    entryOf,
    guessSubcategory,
    headNoun,
    readTerms,
    searchSubcategories,
    synonymGroups,
    termKey,
    termsOf,
    tokenize,
    tradeLexicon,
} from '..';

import { expandPhrases } from '../phrases';

const meaning = (text: string) => readTerms(text).map(termKey);

describe('terms', () => {
    test.each([
        ['Botones', 'boto\u0301n'],
        ['telas grises', 'tela gris'],
        ['tapices', 'tapiz'],
        ['rígida negra japonesa', 'rígidos negro japonés'],
        ['DDL-8700', 'ddl8700'],
        ['Jack A 4', 'jack a4'],
        ['DB x 1', 'dbx1'],
        ['14oz', '14 onzas'],
        ['1,50 mts', '150 cm'],
        ['5,000 m', '5000 metros'],
        ['40 / 2', '40-2'],
        ['cinco hilos', '5 hilos'],
        ['botón No. 18', 'botón #18'],
        ['¿Quién vende zipper en buen estado?', 'cierres'],
        ['piel sintética', 'vinipiel'],
    ])('%s is %s', (one, other) => expect(meaning(one)).toEqual(meaning(other)));

    test.each([
        ['tela', 'telar'],
        ['talla', 'taller'],
        ['pana', 'paño'],
        ['bolsa', 'bolso'],
        ['Juki', 'Jack'],
        ['seda', 'satín'],
        ['Jack A4', 'Jack 4'],
        ['sin motor', 'motor'],
        ['40/2', '40/3'],
    ])('%s is not %s', (one, other) => expect(meaning(one)).not.toEqual(meaning(other)));

    test('each name is one term, and belongs to one group of synonyms', () => {
        const groups = synonymGroups().map((names) => [...new Set(names.map((name) => meaning(name).join(' + ')))]);
        expect(groups.filter((keys) => keys.length > 1 || !/^=[^ ]+$/.test(keys[0]))).toEqual([]);
        expect(new Set(groups.flat()).size).toBe(groups.length);
    });

    test('any text gives short keys without spaces', () => {
        fc.assert(
            fc.property(fc.string({ unit: 'binary' }), fc.stringMatching(/^[0-9.,/x" a-z%-]*$/), (one, other) =>
                tokenize(one + other).every(({ key }) => /^\S{1,64}$/.test(key)),
            ),
        );
    });
});

test('sound-alikes are put right, and real words are not', () => {
    expect(tradeLexicon().respell('Mesclilla, ilo y sierre de lona')).toBe('mezclilla, hilo y cierre de lona');
});

test.each([
    ['Vendo máquina over Siruba 5 hilos', 'overlock'],
    ['Maquila de playeras', 'maquila-punto'],
    ['Cierres de latón para pantalón de mezclilla', 'cierres'],
    ['Hilo para over', 'hilos'],
    ['Singer recta industrial', 'recta'],
    ['Buenos días a todos', undefined],
])('"%s" is about %s', (text, slug) => expect(guessSubcategory(text)?.slug).toBe(slug));

test.each([
    ['over 5 hilos', 'over', 'thing', 'overlock', undefined],
    ['Recta Jack para mezclilla', 'recta', 'thing', 'recta', undefined],
    ['Cuchillas para over 5 hilos', 'cuchillas', 'part', 'refacciones', 'overlock'],
    ['Looper over Siruba', 'looper', 'part', 'refacciones', 'overlock'],
    ['reparar overlock', 'reparar', 'service', 'mecanico', 'overlock'],
    ['juki 8700', '', 'thing', 'recta', undefined],
])('the head of "%s" is "%s", a %s', (text, noun, role, slug, target) => {
    const head = headNoun(text);
    expect([head.noun, head.role, head.subcategory.slug, head.target?.slug]).toEqual([noun, role, slug, target]);
});

test('every subcategory has words, and each noun files under its own', () => {
    expect(SUBCATEGORIES.filter((entry) => termsOf(entry).length === 0)).toEqual([]);
    const misfiled = SUBCATEGORIES.flatMap((entry) =>
        expandPhrases(entryOf(entry).nouns).filter((noun) => guessSubcategory(noun) !== entry),
    );
    expect(misfiled).toEqual([]);
});

describe('the subcategory picker', () => {
    test.each([
        ['yuki', 'recta'],
        ['ovelrock', 'overlock'],
        ['gab', 'gabardina'],
        ['sierre', 'cierres'],
        ['Buttonhole', 'ojaladora'],
    ])('%s finds %s first', (text, slug) => expect(searchSubcategories(text)[0].slug).toBe(slug));

    test('every term finds its subcategory', () => {
        const lost = SUBCATEGORIES.flatMap((entry) =>
            termsOf(entry).filter((term) => !searchSubcategories(term, entry.category).includes(entry)),
        );
        expect(lost).toEqual([]);
    });

    test('stays within a category', () => {
        expect(searchSubcategories('corte', 'services').every(({ category }) => category === 'services')).toBe(true);
        expect(searchSubcategories('')).toHaveLength(95);
    });
});

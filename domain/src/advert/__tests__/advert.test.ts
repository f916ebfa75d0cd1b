import fc from 'fast-check';
import hardAdverts from '../../../../tests/fixtures/adverts.json';
import longAdverts from '../../../../tests/fixtures/long-adverts.json';
import shortAdverts from '../../../../tests/fixtures/short-adverts.json';
import cases from '../../../../tests/fixtures/typed-inputs.json';
import { listingFields, newListing } from '../../api';
import { draftFromMessage, readAdvert } from '..';

test.each([...cases.messages, ...shortAdverts.messages])('reads $text', ({ text, want }) => {
    expect({ price: null, ...draftFromMessage(text) }).toMatchObject(want);
});

test.each([...hardAdverts, ...longAdverts.messages])('is right or asks about $text', ({ text, want, ifRead = {} }) => {
    const draft = draftFromMessage(text);
    const { subcategory, ...fields } = want;
    expect({ ...draft, ...draft.attributes }).toMatchObject(fields);
    if (subcategory) expect(subcategory).toContain(draft.subcategory);
    for (const name of Object.keys(ifRead).filter((field) => field in draft)) expect(draft[name]).toEqual(ifRead[name]);
});

test('a message about nothing fills in only the description', () => {
    expect(draftFromMessage('Hola, buenos días')).toEqual({ description: 'Hola, buenos días' });
    expect(draftFromMessage(' \n ')).toEqual({});
});

test.each([
    ['Vendo 300 mts de mezclilla 12 oz a $85 el metro', 'Mezclilla 12 oz'],
    ['🔥 *REMATO RECTA JUKI DDL-8700* 🔥 $6,500', 'Recta Juki DDL-8700'],
    ['Buenas tardes grupo, alguien que tenga botones del 18? ocupo 5000', 'Botones del 18'],
    ['Maquilamos chamarras y chalecos en Toluca', 'Maquila de chamarras y chalecos'],
    ['Recta Jack con garantía de 1 año', 'Recta Jack con garantía de 1 año'],
    ['Vendo over', 'Overlock'],
])('titles "%s" as "%s"', (text, title) => {
    expect(draftFromMessage(text).title).toBe(title);
});

test('the description is the message without headers, markup, struck-out text and phones', () => {
    const pasted =
        'Reenviado\n[06/01/27, 10:15 a. m.] +52 55 5000 1234: *Felpa* _negra_ 🧵\n~$140~ $120 kg\nCel. 222 500 1234';
    expect(draftFromMessage(pasted).description).toBe('Felpa negra 🧵\n$120 kg\nCel. •••');
});

test('reads attributes and the state where they are plain', () => {
    expect(draftFromMessage('Gabardina azul marino 100% algodón, ancho 150 cm, en Tehuacán. Facturamos')).toMatchObject(
        {
            state: 'PUE',
            attributes: { color: 'Azul marino', composition: '100% algodón', width: 1.5, givesInvoice: true },
        },
    );
    const doubtful = draftFromMessage('Gabardina de 8 oz o 10 oz, no facturo, envíos a Puebla');
    expect(Object.keys(doubtful)).toEqual(['kind', 'category', 'subcategory', 'title', 'description']);
});

test.each([
    [
        'Botón a $45 el ciento',
        { reason: 'basis', amount: 45, basis: 'hundred', choices: [{ price: 0.45, unit: 'piece' }] },
    ],
    ['Piel a $4.80 el decímetro', { reason: 'basis', amount: 4.8, basis: 'decimeter', choices: [] }],
    [
        'Manta, 500 metros por $9,000',
        {
            reason: 'basis',
            amount: 9000,
            basis: 'lot',
            choices: [
                { price: 18, unit: 'meter' },
                { price: 9000, unit: 'piece', pack: 'lot' },
            ],
        },
    ],
    [
        'Recta Juki $4.500',
        {
            reason: 'ambiguous',
            choices: [
                { price: 4.5, unit: 'piece' },
                { price: 4500, unit: 'piece' },
            ],
        },
    ],
    ['Chalis de $35 a $60', { reason: 'several', choices: [{ price: 35 }, { price: 60 }] }],
])('asks about the price of "%s"', (text, question) => {
    const { draft, priceQuestion } = readAdvert(text);
    expect(draft).not.toHaveProperty('price');
    expect(priceQuestion).toEqual(question);
});

test.each([
    ['Felpa negra $120', 'unit', 'unitQuestion', [{ unit: 'kilo' }, { unit: 'meter' }, { unit: 'roll' }]],
    [
        'Mezclilla $85 el metro\n300 m azul\n200 m negro',
        'quantity',
        'stockQuestion',
        [500, 300, 200].map((quantity) => ({ quantity, unit: 'meter' })),
    ],
    [
        'Over Pegasus con motor nuevo $7,000',
        'condition',
        'conditionQuestion',
        [{ condition: 'used' }, { condition: 'new' }],
    ],
    ['Recta Juki $6,000\nGuerrero', 'state', 'placeQuestion', [{ state: 'GRO' }]],
])('leaves "%s" without its %s, and asks', (text, field, question, choices) => {
    const advert = readAdvert(text);
    expect(advert.draft).not.toHaveProperty(field);
    expect(advert[question]).toEqual({ choices });
});

test('a price list gives one draft a product, each with the heading and the closing lines', () => {
    const { draft, products } = readAdvert(
        'Ofertas:\n• Felpa $120 kg\n• Popelina $28 m\n• Botones $6 la docena\nEn Puebla',
    );
    expect(draft).not.toHaveProperty('price');
    expect(products).toMatchObject([
        { title: 'Felpa', price: 120, unit: 'kilo', state: 'PUE', description: 'Ofertas:\nFelpa $120 kg\nEn Puebla' },
        { title: 'Popelina', subcategory: 'camiseria', price: 28, unit: 'meter' },
        { title: 'Botones', category: 'trims', price: 6, pack: 'dozen' },
    ]);
});

test.each([
    ['veintiocho pesos', 28],
    ['treinta y cinco pesos', 35],
    ['ciento cuarenta y cinco', 145],
    ['tres pesos con cincuenta centavos', 3.5],
    ['3 con 50 centavos', 3.5],
    ['tres pesos cincuenta', 3.5],
    ['dos pesos y medio', 2.5],
    ['tres cincuenta', undefined],
    ['dos con cincuenta', undefined],
    ['treinta y pico', undefined],
    ['3 cincuenta', undefined],
])('reads a price of "%s" as %s', (spelled, price) => {
    expect(draftFromMessage(`Vendo manta a ${spelled} el metro`).price).toBe(price);
});

test('a list of 200 products gives 200 drafts, each with the tax that the list states', () => {
    const prices = Array.from({ length: 200 }, (_, index) => 100 + index);
    const { products } = readAdvert(`${prices.map((price) => `Lona $${price} m`).join('\n')}\nPrecios más IVA`);
    expect(products).toMatchObject(prices.map((price) => ({ price, unit: 'meter', plusVat: true })));
});

test.each(['Hombreras $9 el par', 'Hombreras, el par a $9', 'Cuchillas para over $9 par'])(
    'asks what a pair is in "%s"',
    (text) => {
        const { draft, unitQuestion } = readAdvert(text);
        expect([draft.price, draft.unit]).toEqual([9, undefined]);
        expect(unitQuestion).toEqual({
            basis: 'pair',
            choices: [{ unit: 'piece' }, { unit: 'piece', pack: 'package' }],
        });
    },
);

describe('any message', () => {
    const fragments = fc.constantFrom(
        ...[...cases.messages, ...hardAdverts].flatMap(({ text }) => text.match(/\S+\s*/g)),
    );
    const shuffled = fc
        .array(
            fc.oneof(
                { weight: 9, arbitrary: fragments },
                { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 3 }) },
            ),
            { maxLength: 40, size: 'max' },
        )
        .map((parts) => parts.join(''));
    const draftsOf = (text) => {
        const { draft, products = [] } = readAdvert(text);
        return [
            draft,
            ...products.map(
                ({ priceQuestion, unitQuestion, stockQuestion, conditionQuestion, placeQuestion, ...product }) =>
                    product,
            ),
        ];
    };

    test('gives fields that the server takes unchanged', () => {
        const rest = {
            kind: 'offer',
            title: 'Anuncio',
            unit: 'piece',
            condition: 'na',
            state: 'PUE',
            municipality: 'Puebla',
        };
        fc.assert(
            fc.property(shuffled, fc.constantFrom(1, 1, 1, 1, 1, 1, 1, 30), (text, repeats) => {
                for (const draft of draftsOf(text.repeat(repeats)).slice(0, 5)) {
                    expect(listingFields.partial().parse(draft)).toEqual(draft);
                    if (draft.subcategory) newListing.parse({ ...rest, ...draft });
                }
            }),
            { numRuns: 300 },
        );
    });

    test('loses its phone, which never changes the price', () => {
        const phone = fc.constantFrom(
            '5598761234',
            '55 9876 1234',
            '(222) 987-1234',
            '+52 1 55 9876 1234',
            'wa.me/525598761234',
        );
        fc.assert(
            fc.property(
                fc.constantFrom(...cases.messages),
                phone,
                fc.constantFrom(' ', '\n', '. Tel '),
                ({ text, want }, number, gap) => {
                    const drafts = draftsOf(text + gap + number);
                    expect(JSON.stringify(drafts)).not.toMatch(/987|1234/);
                    expect(drafts[0].price ?? null).toBe(want.price);
                },
            ),
            { numRuns: 300 },
        );
    });
});

it.each([
    ['CRLF and a BOM', (text) => `\ufeff${text.replaceAll('\n', '\r\n')}`],
    ['no-break spaces', (text) => text.replaceAll(' ', '\u00a0')],
    ['decomposed accents', (text) => text.normalize('NFD')],
    ['vertical tabs for line breaks', (text) => text.replaceAll('\n', '\v')],
    ['Unicode line separators', (text) => text.replaceAll('\n', '\u2028')],
])('reads a message alike with %s', (_form, rewrite) => {
    const message = 'Vendo licra de algodón negra\nTengo 120 kg\n$140 x kilo';
    expect(draftFromMessage(rewrite(message))).toEqual(draftFromMessage(message));
    expect(draftFromMessage(message)).toMatchObject({ price: 140, quantity: 120 });
});

import fc from 'fast-check';
import cases from '../../../../tests/fixtures/typed-inputs.json';
import { formatMoney } from '../../amounts';
import {
    HIDDEN_PHONE,
    INPUT_PROBLEMS,
    amountToText,
    formatPhone,
    hideOwnPhones,
    hidePhones,
    parseAmount,
    parseEmail,
    parsePhone,
    parseRfc,
} from '..';

describe.each([
    ['amounts', parseAmount],
    ['phones', parsePhone],
    ['emails', parseEmail],
    ['rfcs', parseRfc],
])('%s', (kind, parse) => {
    test.each(cases[kind])('"$text" reads as $want', ({ text, places, want, ...refusal }) => {
        const parsed = parse(text, places);
        if (want !== null) return expect(parsed).toEqual({ value: want });
        expect(parsed).toMatchObject(refusal);
        expect(Object.keys(INPUT_PROBLEMS)).toContain(parsed.error);
    });

    test('any text gives a value or a cause', () => {
        const text = fc.oneof(
            fc.string({ unit: 'binary' }),
            fc.string({ unit: fc.constantFrom(..."0159.,' $-k", 'mil', 'millones') }),
        );
        fc.assert(
            fc.property(text, (typed) => 'value' in parse(typed) || parse(typed).error in INPUT_PROBLEMS),
            { numRuns: 1000 },
        );
    });
});

test('an amount written into a form, or echoed as money, reads back the same', () => {
    fc.assert(
        fc.property(fc.constantFrom(0, 2, 3), fc.nat(999_999_999), fc.nat(999), (places, whole, fraction) => {
            const value = Number(`${whole}.${String(fraction).padStart(3, '0').slice(0, places)}`);
            expect(parseAmount(amountToText(value, places), places)).toEqual({ value });
            if (places === 2) expect(parseAmount(formatMoney(value))).toEqual({ value });
        }),
        { numRuns: 1000 },
    );
});

const nationalNumber = fc.stringMatching(/^(55|33|81|22|47|99)\d{8}$/);

test('a formatted phone reads back the same', () => {
    fc.assert(
        fc.property(nationalNumber, (digits) => parsePhone(formatPhone(`+52${digits}`)).value === `+52${digits}`),
    );
});

describe('hidePhones', () => {
    test.each([
        ['Informes ', '55 5000 1234', '.'],
        ['', '(222) 500-1234', ''],
        ['(', '2225001234', ')'],
        ['', '+52 1 55 5000 1234', ''],
        ['', '+1 415 555 0100', ''],
        ['', '044 55 50 00 12 34', ''],
        ['', '55.50.00.12.34', ''],
        ['', '222.500.1234', ''],
        ['', '22 2500 1234', ''],
        ['', '477 500 12 34', ''],
        ['', '5 5 1 2 3 4 5 6 7 8', ''],
        ['', '55 – 5000 – 1234', ''],
        ['', '５５５０００１２３４', ''],
        ['📞', [...'5550001234'].map((digit) => `${digit}\ufe0f\u20e3`).join(''), ' Lupe'],
        ['Escribe a ', 'https://wa.me/5215550001234?text=hola', ' hoy'],
        ['', 'api.whatsapp.com/send?phone=525550001234', ''],
        ['Tel. ', '5000 1234', ''],
        ['informes al ', '500-12-34 o 500-12-35', ''],
        ['whats', '5550001234', ''],
        ['cel ', '33 34 36 38 40', ''],
        ['$6500 ', '55 5000 1234', ''],
        ['Juki 8700 ', '5550001234', ' 300 metros'],
        ['tallas 28 30 32 ', '55 50 00 12 34', ''],
        ['talla 8 ', '55 50 00 12 34', ''],
        ['tel ', '1234567890', ''],
        ['Envíos a cualquier parte ', '5550001234', ''],
        ['último modelo ', '5550001234', ''],
        ['modelo 2020 ', '55 5000 1234', ''],
        ['modelo 747 ', '5550001234', ''],
        ['serie ', '55 5000 1234', ''],
        ['parte 2290-1234-56 ', '5550001234', ''],
    ])('masks %s%s%s', (before, phone, after) => {
        expect(hidePhones(before + phone + after)).toBe(before + HIDDEN_PHONE + after);
    });

    test.each([
        '28 30 32 34 36 38',
        '28-30-32-34-36-38-40-42',
        'tallas 32 28 36 30 40',
        '2 4 6 8 10 12 14 16',
        'cierres de 10 15 18 20 25 30 35 cm',
        'bolsas de 250 500 1000',
        '15000-20000',
        'de 12500 - 14999 pesos',
        '$1,250,000.00',
        '1.250.000,50',
        '$85 $120 $1500 $2000',
        'anchos 1.50 1.60 1.80 2.40',
        'hilo 40/2 20/2 30/1 24/1',
        'Juki DDL-8700-7 2015 220',
        'Siruba 747 757 737 988',
        'Brother S-7200 2018 5000 rpm',
        'No. de serie 4012345678',
        'Cuchilla 1319281050',
        'Garfio 0281-150-124',
        'Bobina 91-262250-915',
        'Hilo 7501234567893',
        'Aguja 40123456789',
        'parte 2290-1234-56',
        'Modelo 2290123456',
        'Ref. B2290123456',
        'No. de parte: 229 012 3456',
        'P/N 229.012.3456',
        'tallas 28 30 32 34',
        'entrega 15/01/2027 10:30',
        '2027-01-15 2027-02-15',
        '150 x 200 x 3000 x 25',
        'informes 2018-2020 y precios',
    ])('leaves %s', (text) => {
        expect(hidePhones(text)).toBe(text);
    });

    test('masks a number in any of the usual groupings', () => {
        const grouping = fc.constantFrom(
            /(..)(....)(....)/,
            /(...)(...)(....)/,
            /(...)(...)(..)(..)/,
            /(...)(.......)/,
        );
        fc.assert(
            fc.property(
                nationalNumber,
                grouping,
                fc.constantFrom('', ' ', '-', '.', '\u00a0', ' - '),
                (digits, shape, gap) => {
                    expect(hidePhones(`Tela, cel ${shape.exec(digits).slice(1).join(gap)}`)).toBe(
                        `Tela, cel ${HIDDEN_PHONE}`,
                    );
                },
            ),
            { numRuns: 1000 },
        );
    });

    test('never lengthens a text, and a second pass changes nothing', () => {
        const piece = fc.constantFrom(
            ...'0123589 -.(+$\n',
            '55',
            '5000',
            'tel ',
            'wa.me/',
            '𝟓',
            '5\ufe0f\u20e3',
            'talla ',
        );
        fc.assert(
            fc.property(fc.string({ unit: piece, maxLength: 60, size: 'max' }), (text) => {
                const once = hidePhones(text);
                expect(once.length).toBeLessThanOrEqual(text.length);
                expect(once.isWellFormed()).toBe(true);
                expect(hidePhones(once)).toBe(once);
            }),
            { numRuns: 1000 },
        );
    });
});

describe('a writer’s own numbers', () => {
    const hide = (text: string) => hideOwnPhones(text, ['+522385002951', '+525550008390']);

    it.each([
        '5002951',
        '500 29 51',
        '5000-8390',
        '238\n500\n2951',
        '2,385,002,951',
        '238|500|2951',
        '238x500x2951',
        '238📞500📞2951',
        '55 5OOO 839O',
        '⁵⁰⁰²⁹⁵¹',
        '𝟓𝟎𝟎𝟐𝟗𝟓𝟏',
        'Cinco cero cero 29 cinco uno',
    ])('are masked when typed as %j', (typed) => {
        expect(hide(`Con Lupita: ${typed}, de 9 a 6`)).toBe(`Con Lupita: ${HIDDEN_PHONE}, de 9 a 6`);
    });

    it.each(['500 metros a $29.51', 'Modelo 5002952', 'Serie 2385002950, ½ rollo de 5 m²'])(
        'leave %j alone',
        (text) => {
            expect(hide(text)).toBe(text);
        },
    );
});

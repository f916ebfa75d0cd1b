import fc from 'fast-check';
import { looksLikeRows, withPercent } from '..';

it('a change by a percentage rounds half up to the centavo, with no error of floats', () => {
    const isExact = fc.property(fc.nat(100_000_000), fc.integer({ min: -90, max: 500 }), (centavos, percent) => {
        expect(withPercent(centavos / 100, percent)).toBe(Math.floor((centavos * (100 + percent) + 50) / 100) / 100);
    });
    fc.assert(isExact);
});

it.each([
    ['Gabardina\tnegro\t1.50\t60\nPopelina\tblanco\t1.45\t38', true],
    ['Producto,Precio,Unidad\nManta,30,m\nLona,60,m\nPana,90,m', true],
    ['Manta;30,5;m\nLona;60;m\nPana;90;m', true],
    [
        'Vendo recta Juki, 2 años de uso, con mesa\nPido $7,500, a tratar, urge\nEstoy en Tehuacán, Puebla, zona 2',
        false,
    ],
    ['Mezclilla 14 oz\t$85 el metro', false],
])('%j is rows of a table: %s', (text, expected) => {
    expect(looksLikeRows(text)).toBe(expected);
});

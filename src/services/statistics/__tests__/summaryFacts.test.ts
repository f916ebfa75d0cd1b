import { withoutContactData } from '../summaryFacts';

it.each([
    '55 5000 1234',
    '500-12-34',
    '50 00 12 34',
    'ana@example.com',
    'ana ＠ example.com',
    'ana arroba example punto com',
    'ana (at) example.org',
    '@telasana',
    'https://example.com/a?b=1',
    'www.example.shop',
    'EXAMPLE.COM.MX',
    'telas24.mx',
    'wa.me/525550001234',
])('takes %s out of a title', (contact) => {
    expect(withoutContactData(`Lona gruesa ${contact} hoy`)).toBe('Lona gruesa ••• hoy');
});

it.each([
    'Mezclilla 14 oz de 1.50 m',
    'Juki DDL-8700 a $12,500.00',
    'Cierre No.5 de 20 cm',
    'Pantalón tallas 28 30 32 34',
])('keeps %s', (title) => {
    expect(withoutContactData(title)).toBe(title);
});

import fc from 'fast-check';
import { findRisks, signalsIn } from '../riskSignals';

// The texts are model-written, and their numbers are made up.
const OWN = 'https://mercado.example.mx';
const signals = (text: string) => signalsIn(text, OWN);

it.each([
    'Pido anticipo del 50% para enviar',
    'ANTICIPO DE $2,000',
    'Aparta con $500',
    'Se aparta la máquina con el 30%',
    'Apártala con solo 1,000 pesos',
    'Deposítame y te la mando hoy',
    'Para apartarla deposita $800',
    'Envío previo depósito',
    'Solo depósito en OXXO',
    'Depósito de $1,500 para el flete',
    'El pago es por adelantado',
    'No se envía sin anticipo',
    '50% para iniciar y 50% a la entrega',
    'Primero transfiere la mitad',
    'Se requiere un adelanto',
    'No la aparto con menos de $1,000',
    'Renta mensual.\nDepósito $1,500',
    'Pido аnticipо',
    'anti\u200dcipo de 40%',
    '50% deposit required',
])('finds the deposit in "%s"', (text) => expect(signals(text)).toEqual(['deposit']));

it.each([
    'CLABE 002010077777777771',
    'Datos: 012180001234567899',
    'a la 002 010 07777777777 1',
    '0020-1007-7777-7777-71 a nombre de Luis',
    'Tarjeta 4152 3130 1234 5678',
    '4111 1111 1111 1111',
    '5555-5555-5555-4444 500 pesos',
    'Cuenta BBVA: 0123456789',
    'No. de cuenta 1523 456 789',
    'clabe:\n０１２ １８０ ００１２３４５６７８９ ９',
])('finds the bank number in "%s"', (text) => expect(signals(text)).toEqual(['bank_number']));

it.each([
    ['Catálogo en https://telas-baratas.example/ofertas?x=1', 'telas-baratas.example'],
    ['visita www.mitienda.com.mx.', 'mitienda.com.mx'],
    ['Paga en bit.ly/3abc', 'bit.ly'],
    ['MITIENDA.COM', 'mitienda.com'],
    ['mitienda punto com', 'mitienda punto com'],
    ['Únete: chat.whatsapp.com/AbC', 'chat.whatsapp.com'],
    ['t.me/remates', 't.me'],
    [`${OWN}.pagos.xyz/anuncio`, 'mercado.example.mx.pagos.xyz'],
    [`${OWN}@pagos.xyz`, 'mercado.example.mx@pagos.xyz'],
])('finds the link in "%s"', (text, evidence) => {
    expect(findRisks(text, OWN)).toMatchObject([{ signal: 'outside_link', evidence }]);
});

it.each([
    'Sin anticipo, pago contra entrega',
    'No pido anticipos ni depósitos',
    'No se requiere anticipo',
    'Busco taller, doy 50% de anticipo',
    'Pedidos con 3 días de anticipación',
    'Acepto efectivo, depósito o transferencia',
    'Depósito de aceite nuevo, depósito de 4 litros',
    'Caldera con depósito de 100 litros',
    'Papel de transferencia para sublimar',
    'Enganche rápido para prensatelas',
    'Se separa con 20 metros de mínimo',
    'Tallas 28 30 32 34 36 38 40 42 44',
    'Cuenta con 2 agujas y 5 hilos, 5500 rpm',
    'Tarjeta electrónica para Juki 40012345',
    'Cuchilla parte 1319281050, EAN 7501234567893',
    'Serie 4123456789012345',
    'Tel 238 500 0101 o 222 500 0102',
    'Es de algodón.Me urge.La entrego hoy.Como nueva',
    'Textiles Ríos S.A. de C.V., ancho 1.50 mts.',
    'Escribe a ventas.net@telas.com.mx',
    'https://wa.me/522385000101',
    `Mira también ${OWN}/anuncio/1`,
])('finds nothing in "%s"', (text) => expect(signals(text)).toEqual([]));

it('quotes whole words as they were written, and marks the cuts', () => {
    const filler = 'Máquina  Juki en MUY buen estado. '.repeat(3);
    const [{ excerpt }] = findRisks(`${filler}Pido ANTICIPO del 50%. ${filler}`, OWN);
    expect(excerpt).toBe(
        '…en MUY buen estado. Máquina Juki en MUY buen estado. Pido ANTICIPO del 50%. Máquina Juki en MUY buen estado. Máquina Juki en…',
    );
});

it('gives short, well-formed excerpts for any text', () => {
    const part = fc.oneof(
        fc.constantFrom(' anticipo ', ' www.a.com ', '002010077777777771', '😀'.repeat(40)),
        fc.string({ unit: 'grapheme' }),
    );
    const property = fc.property(fc.array(part, { maxLength: 30 }), (parts) => {
        for (const { excerpt, evidence } of findRisks(parts.join(''), OWN)) {
            expect(excerpt.length).toBeLessThanOrEqual(182);
            expect(excerpt + evidence).not.toMatch(/\p{Cs}/u);
        }
    });
    fc.assert(property);
});

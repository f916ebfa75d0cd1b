import { namesSameProduct } from '../sameProduct';

it.each([
    ['Mezclilla 14 oz', 'Vendo mezclilla azul de 14 onzas', true],
    ['Botones de pasta negros', 'BOTON NEGRO DE PASTA', true],
    ['Mezclilla 14 oz azul', 'Mezclilla 14 oz negra', false],
    ['Mezclilla 14 oz', 'Mezclilla 12 oz', false],
    ['Overlock', 'Overlock Siruba 747 de 5 hilos', false],
    ['Se vende', 'Se vende', false],
])('"%s" and "%s": %s', (one, other, same) => {
    expect([namesSameProduct(one, other), namesSameProduct(other, one)]).toEqual([same, same]);
});

import { readTitle } from '../readTitle';

test.each([
    ['Máquina de coser Brother de 27 puntadas con pedal', 'familiar'],
    ['Máquina de coser industrial Jack con servomotor', 'recta'],
    ['Máquina de coser de 5 hilos', 'overlock'],
    ['Recta doble aguja', 'dos-agujas'],
    ['Juki 8700, motor nuevo', 'recta'],
    ['Juki motor de 550 W', 'motores'],
    ['Kit de 32 prensatelas para Singer', 'refacciones'],
    ['Zapatilla para Juki 8700', 'refacciones'],
    ['Gancho para Juki DDL-8700', 'refacciones'],
    ['Ganchos para ropa', 'empaque'],
    ['Gancho y presilla para pantalón', 'broches'],
    ['Rivets niquelados', 'remaches-ojillos'],
    ['Tinte directo rojo', 'insumos-estampado'],
    ['Plancha 40x60 para playeras y gorras', 'estampado'],
    ['Diluyente para serigrafía', 'insumos-estampado'],
    ['Cinta de raso 25 mm', 'cintas'],
    ['Cinta elástica de 3 cm', 'elasticos'],
    ['Bolsa con 100 botones', 'botones'],
    ['Saldo de listón', 'cintas'],
    ['Algodón y poliéster en piqué', 'pique'],
    ['Tela para sudadera', 'felpa'],
    ['Estampado de camisetas', 'serigrafia'],
    ['Confección de camisetas', 'maquila-punto'],
    ['Cambio de cierre de chamarra', 'sastreria'],
    ['Escuela portátil en varias medidas', undefined],
])('files "%s" under %s', (title, slug) => expect(readTitle(title).subcategory).toBe(slug));

test.each([
    ['Bahía azul', 'Telas para tapicería', 'hogar'],
    ['Encaje blanco', 'Mercería', 'encajes-pasamaneria'],
    ['Encaje blanco', 'Telas', 'encaje'],
    ['Juki DDL-8700 B1830-127', 'Refacciones', 'refacciones'],
    ['Cierre de nylon', 'Telas', 'cierres'],
])('files "%s" under the heading "%s" as %s', (title, heading, slug) => {
    expect(readTitle(title, heading).subcategory).toBe(slug);
});

test.each([
    [
        'Over siruba 757 usada 220v',
        { condition: 'used', attributes: { brand: 'Siruba', model: '757', voltage: '220' } },
    ],
    ['Gabardina negra, marino y kaki', { attributes: { color: 'Negro, Azul marino, Caqui' } }],
    ['Garfio B1830-127-0A0 para Juki DDL-8700', { attributes: { partNumber: 'B1830-127-0A0', fits: 'Juki DDL-8700' } }],
])('reads the details of "%s"', (title, details) => {
    expect(readTitle(title)).toEqual({ category: expect.any(String), subcategory: expect.any(String), ...details });
});

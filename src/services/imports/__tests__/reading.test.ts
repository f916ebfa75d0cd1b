import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { encode } from 'iconv-lite';
import { type Rows, SMALL_LIST, csv, csvText, fabricList, workbook } from '../../../../tests/support/priceLists';
import { Failure } from '../../../failure';
import { editedWorkbook, read } from './support';

const listingsIn = async (file: Rows | string) => (await read(Array.isArray(file) ? csv(file) : file)).listings;
const refusalOf = (file: Buffer | Uint8Array | string) =>
    read(Buffer.from(file)).then(JSON.stringify, (error) => error.code ?? error);

describe('a list as people save it gives what a clean one gives', () => {
    const [header, ...products] = SMALL_LIST;
    const priced = (...prices: (string | number)[]) => [
        header,
        ...products.map((row, index) => row.with(2, prices[index])),
    ];
    const padded = [
        ['TELAS DE PRUEBA'],
        ['Vigencia:', 'enero 2027'],
        [],
        header,
        products[0],
        [],
        ...products.slice(1),
        [],
        [null, 'Total', 1374, null, 1212],
        ['Precios sujetos a cambio'],
    ];

    it.each<[string, () => Buffer | string | Promise<Buffer>]>([
        ['a workbook', () => workbook({ Hoja1: SMALL_LIST })],
        ['a title, empty rows and a footer', () => csv(padded)],
        [
            'the same from right to left',
            () => csv(padded.map((row) => [...row, null, null, null, null, null].slice(0, 5).reverse())),
        ],
        ['the same in a workbook', () => workbook({ Hoja1: padded })],
        [
            'several sheets and one of notes',
            () =>
                workbook({
                    Notas: [['Envíos', 'desde $150']],
                    A: [header, products[0]],
                    B: [header, ...products.slice(1)],
                }),
        ],
        [
            'a hidden sheet of costs',
            () =>
                editedWorkbook(SMALL_LIST, (xml) => xml.replace('<sheet ', '<sheet state="hidden" '), {
                    path: 'xl/workbook.xml',
                    before: { Costos: priced(1, 2, 3) },
                }),
        ],
        ['a header on every page', () => csv([header, products[0], header, ...products.slice(1)])],
        [
            'two lists side by side',
            () => csv([[...header, null, ...header], [...products[0], null, ...products[2]], products[1]]),
        ],
        [
            'formulas',
            () =>
                editedWorkbook(priced(85.49999999, 1250.5, 38), (sheet) =>
                    sheet.replace('<v>38</v>', '<f>19*2</f><v>38</v>'),
                ),
        ],
        ['semicolons and decimal commas', () => csv(priced('85,5', '1.250,50', 38), ';')],
        ['Excel’s encoding on Windows', () => encode(csvText(SMALL_LIST, ';'), 'windows-1252')],
        ['UTF-16 with tabs', () => encode(csvText(SMALL_LIST, '\t'), 'utf-16')],
        ['a byte-order mark and a sep= line', () => `\ufeffsep=;\n${csvText(SMALL_LIST, ';')}`],
        ['money as it is printed', () => csv(priced('$ 85.50', '$1,250.50', '38 MXN'))],
        [
            'other words for columns and units',
            () =>
                csv([
                    ['CLAVE', 'DESCRIPCIÓN', 'P. UNITARIO', 'U.M.', 'CANT.'],
                    ...products.map((row, index) => row.with(3, ['MTS', 'Rollos', 'CONO.'][index])),
                ]),
        ],
        ['a code under "Artículo"', () => csv([['Artículo', 'Descripción', 'Costo', 'Medida', 'Stock'], ...products])],
        [
            'a Markdown table',
            () => [header, header.map(() => '---'), ...products].map((row) => `| ${row.join(' | ')} |`).join('\n'),
        ],
    ])('%s', async (_, make) => {
        const [clean, saved] = [await read(csv(SMALL_LIST)), await read(await make())];
        expect(clean.listings).toHaveLength(3);
        expect(saved).toEqual(clean);
    });

    it('whatever its separator, line ends, order of columns and empty rows', async () => {
        const clean = await read(csv(SMALL_LIST));
        const orders = fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 });
        const layout = [
            fc.constantFrom(',', ';', '\t', '|'),
            fc.constantFrom('\n', '\r\n', '\r'),
            orders,
            fc.nat(4),
        ] as const;
        const isSame = fc.asyncProperty(...layout, async (separator, lineEnd, order, gap) => {
            const rows = SMALL_LIST.map((row) => order.map((column) => row[column])).toSpliced(gap, 0, []);
            expect(await read(csvText(rows, separator).replaceAll('\r\n', lineEnd))).toEqual(clean);
        });
        await fc.assert(isSame, { numRuns: 40 });
    });

    it('and any cells at all give a preview or a stated refusal', async () => {
        const known = fc.constantFrom(
            ...SMALL_LIST.flat(),
            'Mayoreo',
            'Ancho',
            'Color',
            'Estado',
            '1.500',
            '1e400',
            '-1',
            '$',
            '__proto__',
            '\0',
        );
        const cell = fc.oneof(
            { weight: 3, arbitrary: known },
            fc.string({ unit: 'binary', maxLength: 12 }),
            fc.double(),
        );
        const neverCrashes = fc.asyncProperty(
            fc.boolean(),
            fc.array(fc.array(cell, { maxLength: 6 }), { maxLength: 6 }),
            async (isHeaded, rows) => {
                await read(csv(isHeaded ? [header, ...rows] : rows)).catch((error) =>
                    expect(error).toBeInstanceOf(Failure),
                );
            },
        );
        await fc.assert(neverCrashes, { numRuns: 200 });
    });
});

describe('prices', () => {
    const one = async (labels: string[], cells: Rows[0], note = 'Lista') =>
        read(csv([[note], ['Producto', ...labels], ['Mezclilla rígida', ...cells]]));

    it.each([
        [['Costo', 'Precio'], [50, 80], { price: 80 }],
        [['Precio de compra', 'Precio de venta'], [50, 80], { price: 80 }],
        [['Precio anterior', 'Precio actual'], [70, 80], { price: 80 }],
        [['Precio 2026', 'Precio 2027'], [70, 80], { price: 80 }],
        [['Mayoreo'], [75], { price: 75, priceTiers: [] }],
        [['Precio x kilo'], [120], { price: 120, unit: 'kilo' }],
        [['Precio'], ['$120/kg + IVA'], { price: 120, unit: 'kilo', plusVat: true }],
        [['Precio sin IVA'], [100], { price: 100, plusVat: true }],
        [['Precio sin IVA', 'IVA', 'Precio con IVA'], [100, 16, 116], { price: 116, plusVat: false }],
        [['Precio', 'IVA', 'Total'], [100, 16, 116], { price: 100, plusVat: true }],
        [['Precio'], ['A convenir'], { price: null }],
        [['Mayoreo', 'Menudeo', 'Mínimo mayoreo'], [75, 89, 50], { price: 89, priceTiers: [{ from: 50, price: 75 }] }],
        [['Precio', 'Precio mayoreo', 'A partir de'], [89, 75, '50 m'], { priceTiers: [{ from: 50, price: 75 }] }],
        [
            ['Precio', 'Precio mayoreo', 'Cantidad mínima'],
            [89, 75, 50],
            { priceTiers: [{ from: 50, price: 75 }], attributes: {} },
        ],
        [
            ['Precio', 'Desde 50 m', 'Mayoreo (100+)'],
            [89, 80, 75],
            {
                priceTiers: [
                    { from: 50, price: 80 },
                    { from: 100, price: 75 },
                ],
            },
        ],
        [
            ['1 a 49 m', '50 a 99 m', '100 m o más'],
            [89, 80, 75],
            {
                price: 89,
                priceTiers: [
                    { from: 50, price: 80 },
                    { from: 100, price: 75 },
                ],
            },
        ],
        [['Menudeo', 'Mayoreo'], [89, 75], { priceTiers: [], description: 'Mayoreo: $75' }],
        [['Precio por metro', 'Precio por rollo'], [89, 6800], { price: 89, unit: 'meter' }],
        [['Precio por metro', 'Existencia'], [89, '2 rollos'], { quantity: null, description: 'Existencia: 2 rollos' }],
        [
            ['Precio', 'Ancho (cm)', 'Marca'],
            [89, 150, 'Kaltex'],
            { attributes: { width: 1.5 }, description: 'Marca: Kaltex' },
        ],
    ])('%j of %j', async (labels, cells, expected) => {
        expect(await one(labels, cells)).toMatchObject({ listings: [expected], problems: [] });
    });

    it('follow what a note says of them all', async () => {
        expect((await one(['Precio'], [80], 'Precios por kilo, más IVA')).listings).toMatchObject([
            { unit: 'kilo', plusVat: true },
        ]);
        expect((await one(['Precio'], [80], 'Precios en dólares')).problems).toEqual([
            expect.stringContaining('pesos mexicanos'),
        ]);
    });

    it.each([
        [['Precio'], ['15.000'], 'miles o decimales'],
        [['Precio'], ['12 USD'], 'pesos mexicanos'],
        [['Precio USD'], [12], 'pesos mexicanos'],
        [['Precio'], [-5], 'negativa'],
        [['Precio'], ['#REF!'], 'solo el número'],
        [['Precio', 'Unidad'], [0, 'm'], 'falta el precio'],
        [['Precio', 'Existencia'], [80, 'agotado'], 'no hay existencia'],
        [['Precio', 'Desde 50'], [80, 90], 'menor que $80'],
    ])('%j of %j is skipped', async (labels, cells, cause) => {
        expect(await one(labels, cells)).toMatchObject({ listings: [], problems: [expect.stringContaining(cause)] });
    });

    it('take "1.250" as thousands where the list writes decimals with a comma', async () => {
        expect(
            await listingsIn('Producto;Precio;Existencia\nManta cruda;32,50;1.500\nLona gruesa;1.250;12,375'),
        ).toMatchObject([
            { price: 32.5, quantity: 1500 },
            { price: 1250, quantity: 12.375 },
        ]);
    });

    it('take a stock of "1.500" for a decimal only where every stock has three decimals', async () => {
        const list = (other) => `Producto,Precio,Existencia\nManta cruda,32.50,1.500\nLona gruesa,60.00,${other}`;
        expect(await listingsIn(list('120.000'))).toMatchObject([{ quantity: 1.5 }, { quantity: 120 }]);
        expect(await read(list('120'))).toMatchObject({
            listings: [{ quantity: 120 }],
            problems: [expect.stringContaining('1.500')],
        });
    });

    it('are missing where a formula was saved without its result', async () => {
        const file = await editedWorkbook(SMALL_LIST, (xml) => xml.replace('<v>38</v>', '<f>19*2</f><v></v>'));
        expect(await read(file)).toMatchObject({ listings: [{}, {}], problems: ['Le falta el precio.'] });
    });

    it('by two units make two listings', async () => {
        const listings = await listingsIn('Producto,Precio,Unidad\nManta cruda,30,m\nManta cruda,2500,rollo');
        expect(listings.map(({ title }) => title)).toEqual(['Manta cruda por metro', 'Manta cruda por rollo']);
    });

    it('are found under a header of two rows', async () => {
        const rows = [
            ['Producto', 'Precio', null, 'Color'],
            [null, 'Menudeo', 'Mayoreo 50+', null],
            ['Gabardina', 70, 60, 'Negro'],
        ];
        expect(await listingsIn(rows)).toMatchObject([
            { price: 70, priceTiers: [{ from: 50, price: 60 }], attributes: { color: 'Negro' } },
        ]);
    });
});

describe('filing', () => {
    it('uses the heading above a row', async () => {
        const rows = [
            ['MEZCLILLAS'],
            ['Producto', 'Precio'],
            ['Dallas 14 oz', 90],
            [],
            ['GABARDINA'],
            ['Negro', 60],
            ['Cierres'],
            ['20 cm', 3],
            ['Hilo para mezclilla', 40],
        ];
        expect(
            (await listingsIn([['Lista de precios'], ...rows])).map(({ title, subcategory }) => [title, subcategory]),
        ).toEqual([
            ['Dallas 14 oz', 'mezclilla'],
            ['GABARDINA Negro', 'gabardina'],
            ['Cierres 20 cm', 'cierres'],
            ['Hilo para mezclilla', 'hilos'],
        ]);
    });

    it('lets a heading say what a material or a word of two trades means', async () => {
        const rows =
            'Producto,Precio\nHILOS\nPoliéster 40/2,38\nMezclilla 14 oz,85\nCIERRES\nNylon #3,2\nREFACCIONES\nGancho rotativo,350';
        expect((await listingsIn(rows)).map(({ subcategory }) => subcategory)).toEqual([
            'hilos',
            'mezclilla',
            'cierres',
            'refacciones',
        ]);
    });

    it('names a machine by its kind, brand and model, and finds its condition in its notes', async () => {
        expect(
            await listingsIn('Modelo,Marca,Tipo,Precio,Notas\n747K,Siruba,Overlock,9000,Usada en buen estado'),
        ).toMatchObject([{ title: 'Overlock Siruba 747K', subcategory: 'overlock', condition: 'used' }]);
    });

    it('takes an unknown name among fabrics for one only if it sells by the meter', async () => {
        const result = await read('Producto,Precio,Unidad\nLino,90,m\nBahía,70,m\nLicuadora Oster,700,pza');
        expect(result.listings).toMatchObject([{ title: 'Tela Lino' }, { title: 'Bahía', subcategory: 'otras-telas' }]);
        expect(result).toMatchObject({ problems: ['No supimos en qué categoría va.'], questions: ['category'] });
    });

    it('calls no machine new or used unless the list does', async () => {
        const listings = await listingsIn(
            'Equipo,Precio,Estado\nRecta Juki DDL-8700,9000,Seminueva\nOverlock Siruba nueva,12000,\nCollareta Kansai,15000,',
        );
        expect(listings.map(({ condition }) => condition)).toEqual(['used', 'new', 'na']);
    });
});

describe('pasted text', () => {
    it('needs no header when the values tell the columns apart', async () => {
        expect(await listingsIn('Gabardina\tnegro\t1.50\t60\nPopelina\tblanco\t1.45\t38')).toMatchObject([
            { title: 'Gabardina', price: 60, attributes: { color: 'negro', width: 1.5 } },
            { title: 'Popelina', price: 38, attributes: { color: 'blanco', width: 1.45 } },
        ]);
    });

    it('asks which column is the price when two could be', async () => {
        const rows = 'Gabardina lisa\t200\t60\nPopelina lisa\t150\t38';
        expect(await read(rows)).toMatchObject({ listings: [], questions: ['priceColumn:0'] });
        expect((await read(rows, { 'priceColumn:0': '2' })).listings).toMatchObject([{ price: 60 }, { price: 38 }]);
    });

    it('may be a message, whose commas separate nothing', async () => {
        const message =
            'Buenas tardes, tengo:\nMezclilla 14 oz, $1,250 el rollo\nGabardina stretch, $72 el metro\nBotón de pasta, $45 la gruesa';
        expect(await listingsIn(message)).toMatchObject([
            { price: 1250, unit: 'roll', subcategory: 'mezclilla' },
            { price: 72, unit: 'meter' },
            { price: 45, pack: 'gross' },
        ]);
    });

    it('keeps a line whose goods only its heading tells, and takes no charge for a product', async () => {
        const message =
            '*MEZCLILLAS*\n✅ Dallas 14 oz ..... $90\n✅ Texas a $85 el metro, muy suave\nMayoreo $80 desde 50 m\n\nEnvío $150\nPrecios más IVA';
        expect(await read(message)).toMatchObject({
            listings: [
                { title: 'Dallas 14 oz', subcategory: 'mezclilla', price: 90, plusVat: true },
                { title: 'Texas', price: 85, unit: 'meter', description: 'muy suave' },
            ],
            problems: [],
        });
    });

    it('takes no range for a price', async () => {
        expect(await read('Gabardina $60-70\nBotón de pasta $2 c/u')).toMatchObject({
            listings: [{ price: 2, unit: 'piece' }],
            problems: [expect.stringContaining('no un rango')],
        });
    });

    it('may give each product several lines', async () => {
        const message = 'Mezclilla rígida 14 oz\n$85 el metro\n\nGabardina stretch\nAncho 1.50\n$72 el metro';
        expect(await listingsIn(message)).toMatchObject([
            { subcategory: 'mezclilla', price: 85 },
            { subcategory: 'gabardina', price: 72 },
        ]);
    });

    it('asks whether bare numbers are prices', async () => {
        expect(await read('Gabardina negra 60\nCierre de latón 20')).toMatchObject({
            listings: [],
            questions: ['priceColumn:0'],
        });
    });

    it.each([
        ['in one paragraph', (name, price) => `${name} $${price} el metro, `],
        ['of several lines each', (name, price) => `${name}\nAncho 1.50\n$${price} el metro\n`],
        ['with notes under their prices', (name, price) => `${name}\n$${price} el metro\nSolo en negro\n`],
        [
            'of one fabric by two units',
            (_name, price) => `Felpa tipo A${price}\n$${price} el ${price % 2 ? 'kilo' : 'metro'}\n`,
        ],
    ])('gives a row for each of 200 products %s', async (_layout, write) => {
        const prices = Array.from({ length: 200 }, (_, index) => 100 + index);
        const names = ['Gabardina', 'Popelina', 'Mezclilla'];
        const message = prices.map((price) => write(`${names[price % 3]} tipo A${price}`, price)).join('');
        expect((await listingsIn(message)).map(({ price }) => price)).toEqual(prices);
    });

    it.each([
        'Hombreras $9 el par\nBotón de pasta $2 c/u',
        'Hombreras\nEl par a $9\n\nBotón de pasta\n$2 c/u',
        'Producto,Precio\nHombreras,$9 el par\nBotón de pasta,$2/pza',
        'Producto,Precio,Unidad\nHombreras,9,par\nBotón de pasta,2,pza',
    ])('asks how a pair is sold in %j', async (list) => {
        expect(await read(list)).toMatchObject({ listings: [{ price: 2 }], questions: ['unit:par'] });
        const [answered] = (await read(list, { 'unit:par': 'package' })).listings;
        expect(answered).toMatchObject({
            price: 9,
            pack: 'package',
            description: expect.stringContaining('Unidad: par'),
        });
    });

    it('may be a message of any length', async () => {
        const lines = fabricList(300)
            .slice(1)
            .map(([, name, , , price]) => `${name} $${price} el metro`);
        expect((await listingsIn(lines.join('\n'))).map(({ price }) => price)).toEqual(
            fabricList(300)
                .slice(1)
                .map((row) => row[4]),
        );
    });
});

describe('the exports of online shops', () => {
    it('WooCommerce: variations, sale prices, attributes and HTML', async () => {
        const rows = [
            [
                'ID',
                'Tipo',
                'SKU',
                'Nombre',
                'Publicado',
                'Descripción',
                'Día en que termina el precio rebajado',
                '¿Existencias?',
                'Inventario',
                'Anchura (cm)',
                'Precio rebajado',
                'Precio normal',
                'Categorías',
                'Superior',
                'Nombre del atributo 1',
                'Valor(es) del atributo 1',
            ],
            [
                51,
                'simple',
                'M1',
                'Manta cruda',
                1,
                '<p>Fresca &amp; <b>natural</b></p>',
                null,
                1,
                null,
                20,
                28,
                32,
                'Telas',
                null,
                'Ancho',
                '1.60 metros',
            ],
            [
                52,
                'simple',
                'L1',
                'Lona gruesa',
                1,
                null,
                '2020-01-31 23:59:59',
                1,
                40,
                null,
                50,
                66,
                'Telas',
                null,
                null,
                null,
            ],
            [53, 'simple', 'P1', 'Pana gruesa', 1, null, null, 0, null, null, null, 90, 'Telas', null, null, null],
            [
                54,
                'variable',
                null,
                'Gabardina',
                1,
                'Para uniforme',
                null,
                1,
                null,
                null,
                null,
                null,
                'Telas',
                null,
                'Color',
                'Rojo, Azul',
            ],
            [
                55,
                'variation',
                'G-R',
                'Gabardina - Rojo',
                1,
                null,
                null,
                1,
                9,
                null,
                null,
                60,
                null,
                'id:54',
                'Color',
                'Rojo',
            ],
        ];
        const { listings, problems } = await read(csv(rows));
        expect(listings).toMatchObject([
            { sku: 'M1', price: 28, quantity: null, description: 'Fresca & natural', attributes: { width: 1.6 } },
            { sku: 'L1', price: 66, quantity: 40 },
            { sku: 'G-R', price: 60, description: 'Para uniforme', attributes: { color: 'Rojo' } },
        ]);
        expect(problems).toEqual([expect.stringContaining('no hay existencia')]);
    });

    it('Shopify: a row for each variant and each picture', async () => {
        const rows = [
            [
                'Handle',
                'Title',
                'Body (HTML)',
                'Option1 Name',
                'Option1 Value',
                'Variant SKU',
                'Variant Price',
                'Variant Compare At Price',
                'Image Src',
                'Cost per item',
                'Status',
            ],
            [
                'cierre',
                'Cierre de latón',
                '<p>Fijo</p>',
                'Largo',
                '15 cm',
                'C15',
                '4.50',
                '6.00',
                'https://example.com/1.jpg',
                '2.00',
                'active',
            ],
            ['cierre', null, null, null, '20 cm', 'C20', '5.00', null, null, null, null],
            ['cierre', null, null, null, null, null, null, null, 'https://example.com/2.jpg', null, null],
            ['hilo', 'Hilo de nylon', null, 'Title', 'Default Title', null, '38.00', null, null, null, 'active'],
        ];
        expect(await read(csv(rows))).toMatchObject({
            listings: [
                { title: 'Cierre de latón 15 cm', sku: 'C15', price: 4.5, photos: [] },
                {
                    title: 'Cierre de latón 20 cm',
                    sku: 'C20',
                    price: 5,
                    description: 'Fijo',
                    attributes: { size: '20 cm' },
                },
                { title: 'Hilo de nylon', description: '' },
            ],
            problems: [],
        });
    });

    it('Facebook: a row of instructions above the header', async () => {
        const rows = [
            [
                '# Obligatorio | Identificador',
                '# Obligatorio | Título',
                '# Disponibilidad; in stock',
                '# Estado',
                '# Precio',
                '# Marca',
            ],
            ['id', 'title', 'availability', 'condition', 'price', 'brand'],
            ['R-1', 'Recta industrial', 'in stock', 'used', '7500 MXN', 'Juki'],
        ];
        expect(await listingsIn(rows)).toMatchObject([
            { sku: 'R-1', price: 7500, condition: 'used', attributes: { brand: 'Juki' } },
        ]);
    });
});

describe('what cannot be read is refused with its cause', () => {
    it.each<[string, () => Uint8Array | string | Promise<Buffer>]>([
        ['list_is_pdf', () => '%PDF-1.7\nProducto,Precio\nManta,30'],
        ['list_is_old_workbook', () => Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex')],
        ['list_is_picture', () => Buffer.from('ffd8ffe000104a4649460001', 'hex')],
        ['list_format', () => zipSync({ 'word/document.xml': strToU8('<document/>') })],
        ['list_damaged', async () => (await workbook({ Hoja1: SMALL_LIST })).subarray(0, 900)],
        ['list_bad_quotes', () => 'Producto,Precio\nManta,30\n"Lona,40\nPana,50'],
        ['list_has_no_products', () => 'Producto,Precio\n'],
        ['list_has_no_products', () => 'Hola, buenas tardes a todos'],
        ['list_too_long', () => csv(fabricList(5001))],
        ['list_too_long', () => `Producto,Precio\n${'Lona,40\n'.repeat(1_000_000)}`],
        ['list_unpacks_too_large', () => editedWorkbook(SMALL_LIST, (sheet) => sheet.padEnd(51 * 1024 * 1024))],
        [
            'list_too_long',
            () =>
                editedWorkbook(SMALL_LIST, (sheet) =>
                    sheet.replace(
                        '</sheetData>',
                        '<row r="29999" hidden="1"><c r="A29999"><v>1</v></c></row></sheetData>',
                    ),
                ),
        ],
    ])('%s', async (code, make) => {
        expect(await refusalOf(await make())).toBe(code);
    });
});

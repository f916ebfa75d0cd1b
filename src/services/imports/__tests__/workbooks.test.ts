import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { encode } from 'iconv-lite';
import { SMALL_LIST, csv, csvText, workbook } from '../../../../tests/support/priceLists';
import { readWorkbook, writeWorkbook } from '../files/workbook';
import { editedWorkbook, read } from './support';

const shown = (value: number | Date, format: string) => ({ value, format });
const sheetOf = (...rows) => workbook({ Hoja1: rows });

describe('a workbook is read as the seller sees it', () => {
    it('codes keep their zeros and all their digits', async () => {
        const codes = [
            [shown(7, '000'), '007'],
            [shown(12345, '00\\-000'), '12-345'],
            [shown(15, '"T-"0000'), 'T-0015'],
            [shown(1.1, '0.00'), '1.10'],
            [shown(1234, '#,##0'), '1234'],
            [7501234567890, '7501234567890'],
            [shown(7501234567891, '0.00E+00'), '7501234567891'],
        ];
        const file = await sheetOf(
            ['Código', 'Producto', 'Precio'],
            ...codes.map(([code], at) => [code, `Manta ${at}`, 30]),
        );
        expect((await read(file)).listings.map(({ sku }) => sku)).toEqual(codes.map(([, sku]) => sku));
    });

    it('amounts keep their centavos, and the unit or currency that their format names', async () => {
        const accounting = '_-[$$-80A]* #,##0.00_-;\\-[$$-80A]* #,##0.00_-;_-[$$-80A]* "-"??_-;_-@_-';
        const file = await sheetOf(
            ['Producto', 'Precio', 'Existencia'],
            ['Manta cruda', shown(85.5, '"$"#,##0'), shown(1.25, '0.000')],
            ['Lona gruesa', shown(1250.5, accounting), shown(1500, '#,##0')],
            ['Felpa gruesa', shown(120, '"$"0.00"/kg"'), shown(1200, '#,##0" kg"')],
            ['Pana gruesa', shown(85.5, '0.00\\ [$MXN]'), null],
            ['Lino crudo', shown(12, '[$USD]\\ #,##0.00'), 5],
            ['Popelina lisa', 40, shown(0, accounting)],
        );
        expect(await read(file)).toMatchObject({
            listings: [
                { price: 85.5, quantity: 1.25 },
                { price: 1250.5, quantity: 1500 },
                { price: 120, unit: 'kilo', quantity: 1200 },
                { price: 85.5 },
            ],
            problems: [expect.stringContaining('pesos mexicanos'), expect.stringContaining('no hay existencia')],
        });
    });

    it('a percentage and a fraction stay what they are, and a discount is not taken for a price', async () => {
        const file = await sheetOf(
            ['Producto', 'Precio', 'Composición', 'Medida', 'Mayoreo'],
            ['Manta cruda', 30, shown(1, '0%'), null, null],
            ['Elástico plano', 4, null, shown(0.75, '# ?/?'), null],
            ['Lona gruesa', 60, null, null, shown(0.1, '0%')],
        );
        expect(await read(file)).toMatchObject({
            listings: [{ attributes: { composition: '100%' } }, { attributes: { size: '3/4' } }],
            problems: [expect.stringContaining('“10%”')],
        });
    });

    it('hidden rows and columns are left out', async () => {
        const rows = SMALL_LIST.map((row, index) => [index ? 1 : 'Precio de venta', ...row]);
        const file = await editedWorkbook([...rows, [1, 'X-9', 'Lona descontinuada', 50, 'metro', 3]], (xml) =>
            xml
                .replace('<sheetData>', '<cols><col min="1" max="1" hidden="1"/></cols><sheetData>')
                .replace('<row r="5"', '<row r="5" hidden="1"'),
        );
        expect(await read(file)).toEqual(await read(csv(SMALL_LIST)));
    });

    it('a stray cell in the farthest corner does no harm', async () => {
        const corner = '<row r="1048576"><c r="Z1048576"/><c r="XFD1048576"><v>1</v></c></row>';
        const file = await editedWorkbook(SMALL_LIST, (xml) => xml.replace('</sheetData>', `${corner}</sheetData>`));
        expect(await read(file)).toEqual(await read(csv(SMALL_LIST)));
    });

    it('a tab that holds only a chart is passed over', async () => {
        const file = await editedWorkbook(
            SMALL_LIST,
            (xml) => xml.replace('/relationships/worksheet', '/relationships/chartsheet'),
            { path: 'xl/_rels/workbook.xml.rels', before: { Gráfica: [[null]] } },
        );
        expect(await read(file)).toEqual(await read(csv(SMALL_LIST)));
    });

    it('a merged cell applies to each of its rows, but its code and stock to the first', async () => {
        const tall = (value: string | number) => ({ value, rowSpan: 2 });
        const file = await sheetOf(
            [{ value: 'TELAS DE PRUEBA', columnSpan: 5 }, null, null, null, null],
            [tall('Código'), tall('Producto'), tall('Color'), 'Precio', tall('Existencia')],
            [null, null, null, 'Menudeo', null],
            [tall('G-1'), tall('Gabardina'), 'Negro', tall(60), tall(300)],
            [null, null, 'Azul', null, null],
            ['M-1', 'Manta cruda', null, tall(30), null],
            ['M-2', 'Manta blanca', null, null, null],
        );
        expect(await read(file)).toMatchObject({
            listings: [
                { title: 'Gabardina Negro', sku: 'G-1', price: 60, quantity: 300 },
                { title: 'Gabardina Azul', sku: null, price: 60, quantity: null },
                { title: 'Manta cruda', price: 30 },
                { title: 'Manta blanca', price: 30 },
            ],
            problems: [],
        });
    });
});

describe('a value that Excel changed on its own is a problem in its row', () => {
    it('in a workbook', async () => {
        const file = await sheetOf(
            ['Producto', 'Medida', 'Precio', 'Notas'],
            ['Elástico plano', shown(new Date('2027-04-03'), 'd-mmm'), 4, null],
            ['Hilo de algodón', shown(new Date('1940-02-01'), 'mmm-yy'), 38, null],
            ['Cierre de latón', '20 cm', 5, shown(new Date('2027-01-31'), 'dd/mm/yyyy')],
        );
        expect(await read(file)).toMatchObject({
            listings: [{ description: '2027-01-31' }],
            problems: [/“03-abr”.*fecha/, /“feb-40”.*fecha/].map((cause) => expect.stringMatching(cause)),
        });
    });

    it('in a CSV file', async () => {
        const file = 'Código,Producto,Precio\n7.50123E+12,Manta cruda,30\n03-abr,Lona gruesa,60\nMAR-01,Pana marino,90';
        expect(await read(file)).toMatchObject({
            listings: [{ sku: 'MAR-01' }],
            problems: [expect.stringContaining('dígitos'), expect.stringContaining('fecha')],
        });
    });
});

it.each(['macintosh', 'cp850'])('a CSV file that Excel saved as %s keeps its accents', async (encoding) => {
    const names = [
        'Máquina de coser eléctrica',
        'Botón de nácar para camisa',
        'Paño de lana marrón',
        'Elástico de algodón',
        'Satín para decoración',
    ];
    const text = csvText([['Descripción', 'Precio'], ...names.map((name) => [name, 30])]);
    expect((await read(encode(text, encoding))).listings.map(({ title }) => title)).toEqual(names);
});

it('any text that is written reads back the same', async () => {
    const pieces = fc.constantFrom(
        '_',
        'x',
        '_x000D_',
        '_x005F_',
        '0041',
        '&amp;',
        '<',
        '"',
        '=',
        "'",
        ' ',
        '\n',
        '🧵',
    );
    const texts = fc.sample(fc.string({ unit: pieces, minLength: 1 }), 500);
    const file = await writeWorkbook(
        'Hoja1',
        [{ label: 'Texto', width: 9 }],
        texts.map((text) => [`${text}.`]),
    );
    const [{ lines }] = await readWorkbook(file, { maxLines: 501, maxColumns: 1 });
    expect(lines.slice(1).map(({ values }) => values[0])).toEqual(texts.map((text) => `${text}.`));
});

it('a part that is larger than the archive declares is not unpacked', async () => {
    const sheet = 'xl/worksheets/sheet1.xml';
    const { [sheet]: xml, ...others } = unzipSync(await workbook({ Hoja1: SMALL_LIST }));
    const file = Buffer.from(zipSync({ ...others, [sheet]: xml }));
    const UNPACKED_SIZE_OFFSET = 24;
    file.writeUInt32LE(0, file.lastIndexOf('PK\x01\x02') + UNPACKED_SIZE_OFFSET);
    await expect(read(file)).rejects.toMatchObject({ code: expect.stringMatching(/^list_(damaged|has_no_products)$/) });
});

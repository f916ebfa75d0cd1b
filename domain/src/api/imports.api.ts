import { z } from 'zod';
import { QUANTITY_PLACES } from '../amounts';
import { BULK_IDS_MAX, COLUMN_ROLES, IMPORT_LIMITS, PRICE_PERCENT } from '../priceLists';
import { CATEGORIES, PACKS, STATUSES, TITLE_LENGTH, UNITS } from '../listing';
import {
    amountField,
    idField,
    instantField,
    listParam,
    optionalParam,
    pageOf,
    pageQuery,
    priceField,
    textField,
} from './fields';
import { type FailureTable, contracts } from './route';
import { SEARCH_TEXT_MAX } from './searchLimits';
import { complain } from './validate';

/** `ignored` is a heading, a note or a total. `paused` is a listing that the list no longer names. */
const rowOutcome = z.enum(['created', 'updated', 'unchanged', 'skipped', 'paused', 'ignored']);
export type RowOutcome = z.output<typeof rowOutcome>;

const position = z.int().min(0).max(1_000_000);
const columnRole = z.enum(COLUMN_ROLES).nullable();
const searchText = textField({ max: SEARCH_TEXT_MAX });

const importRow = z.object({
    id: z.number(),
    sheet: z.string(),
    /** Its number in the sheet. A listing that the list no longer names has none. */
    line: z.number().nullable(),
    outcome: rowOutcome,
    listingId: idField.nullable(),
    title: z.string(),
    sku: z.string().nullable(),
    price: z.number().nullable(),
    unit: z.enum(UNITS).nullable(),
    pack: z.enum(PACKS).nullable(),
    quantity: z.number().nullable(),
    category: z.enum(CATEGORIES).nullable(),
    subcategory: z.string().nullable(),
    thumbnail: z.string().nullable(),
    /** The photos that this import gives it. */
    photos: z.array(z.string()),
    /** What an update changes, a line each. */
    changes: z.array(z.string()),
    /** Why it is skipped. */
    problem: z.string().nullable(),
    /** The seller left it out. */
    leftOut: z.boolean(),
});
export type ImportRow = z.output<typeof importRow>;

/** An ambiguity in the list. One answer settles it for all the rows that have it. */
const importQuestion = z.object({
    id: z.string(),
    text: z.string(),
    rows: z.number(),
    /** The first row that raised it. */
    example: z.string(),
    /** The answer is one of `choices`, or else a quantity, or `category/subcategory`. */
    input: z.enum(['choice', 'quantity', 'subcategory']),
    choices: z.array(z.object({ value: z.string(), label: z.string() })),
    /** The seller's answer or the default. While it is null, its rows are skipped. */
    answer: z.string().nullable(),
});
export type ImportQuestion = z.output<typeof importQuestion>;

const importTable = z.object({
    sheet: z.string(),
    rows: z.number(),
    included: z.boolean(),
    /** Only the columns that have values. */
    columns: z.array(z.object({ index: z.number(), label: z.string(), role: columnRole, example: z.string() })),
});
export type ImportTable = z.output<typeof importTable>;

const importSummary = z.object({
    id: idField,
    status: z.enum(['preview', 'publishing', 'done']),
    fileName: z.string(),
    /** In a preview, what publishing would do. */
    counts: z.record(rowOutcome, z.number()),
    createdAt: instantField,
});
export type ImportSummary = z.output<typeof importSummary>;

const importDetail = importSummary.extend({
    /** How many listings have been written, and how many will be. */
    progress: z.object({ done: z.number(), total: z.number() }),
    tables: z.array(importTable),
    questions: z.array(importQuestion),
    /** The first skipped rows. `GET /imports/:id/rows` has them all. */
    problems: z.array(importRow),
    photos: z.object({ placed: z.number(), unplaced: z.array(z.object({ url: z.string(), name: z.string() })) }),
});
export type ImportDetail = z.output<typeof importDetail>;

const rowCorrection = z
    .object({
        title: textField(TITLE_LENGTH),
        price: priceField.nullable(),
        unit: z.enum(UNITS),
        pack: z.enum(PACKS).nullable(),
        quantity: amountField(QUANTITY_PLACES).nullable(),
        category: z.enum(CATEGORIES),
        subcategory: textField({ max: 60 }),
        leftOut: z.boolean(),
    })
    .partial();
export type RowCorrection = z.output<typeof rowCorrection>;

const photoAddress = z.string().max(500);
const importChanges = z
    .object({
        tables: z.array(z.object({ table: position, included: z.boolean() })),
        columns: z.array(z.object({ table: position, column: position, role: columnRole })),
        answers: z.array(z.object({ id: textField({ max: 100 }), answer: textField({ max: 100 }) })),
        rows: z.array(rowCorrection.extend({ id: position })),
        /** Uploads to add. Each finds its row by its file's name, unless `row` says which. */
        photos: z.array(z.object({ url: photoAddress, name: textField({ max: 255 }), row: position.optional() })),
        removePhotos: z.array(photoAddress),
    })
    .partial();
export type ImportChanges = z.output<typeof importChanges>;

const bulkChange = z
    .object({
        ids: z.array(idField).min(1).max(BULK_IDS_MAX),
        /** In place of `ids`: all that `GET /me/listings` would give for this filter, but for those in `except`. */
        matching: z
            .object({
                status: z.array(z.enum(STATUSES).exclude(['removed'])),
                q: searchText,
                except: z.array(idField).max(BULK_IDS_MAX),
            })
            .partial(),
        pricePercent: z.number().min(PRICE_PERCENT.min).max(PRICE_PERCENT.max),
        status: z.enum(['active', 'paused', 'sold', 'removed']),
        featured: z.boolean(),
        /** Says that they are still available, and changes nothing else. */
        confirm: z.literal(true),
        /** Answers what would happen, and writes nothing. */
        preview: z.boolean(),
    })
    .partial()
    .superRefine(({ ids, matching, preview, ...changes }, context) => {
        if (!ids === !matching) {
            complain(context, { es: 'Elige los anuncios.', en: 'Send either ids or matching.' }, ['ids']);
        }
        if (Object.values(changes).every((value) => value === undefined)) {
            complain(context, { es: 'Elige qué cambiar.', en: 'Choose what to change.' });
        }
    });
export type BulkChange = z.output<typeof bulkChange>;

const bulkResult = z.object({
    updated: z.number(),
    unchanged: z.number(),
    skipped: z.number(),
    /** The first few whose price changed. */
    examples: z.array(z.object({ id: idField, title: z.string(), from: z.number(), to: z.number() })),
    /** How many of the changed prices are requests' budgets. Absent when none is. */
    budgets: z.number().optional(),
    /** How many listings still state an old price in their text, and the title of the first. Absent when none does. */
    oldPriceInText: z.object({ count: z.number(), title: z.string() }).optional(),
    /** The first of those skipped, each with its cause. */
    problems: z.array(z.object({ id: idField, title: z.string(), message: z.string() })),
});
export type BulkResult = z.output<typeof bulkResult>;

export const importRoutes = contracts({
    createImport: {
        summary: 'Read a price list (.xlsx, .csv or pasted text) into a preview. Publishes nothing',
        upload: true,
        accepts: 'priceList',
        created: true,
        response: importDetail,
    },
    myImports: {
        summary: 'My recent imports, newest first',
        response: pageOf(importSummary),
    },
    getImport: { summary: 'An import’s counts, progress, columns and questions', response: importDetail },
    importRows: {
        summary: 'An import’s rows, in the list’s order',
        query: pageQuery.extend({ outcome: listParam(rowOutcome), q: optionalParam(searchText) }),
        response: pageOf(importRow),
    },
    correctImport: {
        summary: 'Correct columns or rows of a preview, answer its questions, or add photos',
        body: importChanges,
        response: importDetail,
    },
    publishImport: { summary: 'Start publishing, once however often it is called', response: importDetail },
    deleteImport: { summary: 'Discard a preview, or the report of a finished import' },
    exportListings: {
        summary: 'My active and paused listings, as an .xlsx that POST /imports reads back',
    },
    changeListings: {
        summary: 'Reprice, pause, resume, feature, confirm or delete many of my listings at once',
        body: bulkChange,
        idempotent: true,
        response: bulkResult,
    },
});

const SPLIT_IT = { es: 'Divídela en varios archivos.', en: 'Split it into several files.' };

export const importFailures = {
    list_missing: {
        status: 400,
        es: 'Falta el archivo, o está vacío. Guárdalo de nuevo y vuelve a elegirlo.',
        en: 'The file is missing or empty. Save it again and choose it once more.',
    },
    list_has_no_products: {
        status: 400,
        es: 'No encontramos productos. La lista necesita un renglón por producto, con su nombre y su precio.',
        en: 'We found no products. The list needs a row for each product, with its name and its price.',
    },
    list_damaged: {
        status: 400,
        es: 'El archivo está dañado o incompleto. Ábrelo en Excel y guárdalo de nuevo como .xlsx.',
        en: 'The file is damaged or cut short. Open it in Excel and save it again as .xlsx.',
    },
    list_bad_quotes: {
        status: 400,
        es: 'Hay unas comillas que no cierran después del renglón {line}. Quítalas y vuelve a intentarlo.',
        en: 'A quotation mark after row {line} is never closed. Remove it and try again.',
    },
    list_too_large: {
        status: 413,
        es: 'El archivo pasa de 10 MB. Quítale las fotos o divídelo en varios.',
        en: 'The file is over 10 MB. Remove its pictures or split it into several.',
    },
    list_unpacks_too_large: {
        status: 413,
        es: 'El libro es demasiado grande al abrirlo. Copia solo la lista a un libro nuevo, o guárdala como .csv.',
        en: 'The workbook is too large once opened. Copy just the list into a new workbook, or save it as .csv.',
    },
    list_too_long: {
        status: 413,
        es: `La lista pasa de 5,000 renglones. ${SPLIT_IT.es}`,
        en: `The list has over 5,000 rows. ${SPLIT_IT.en}`,
    },
    list_is_pdf: {
        status: 415,
        es: 'No podemos leer un PDF. Usa el Excel (.xlsx) del que salió, o copia sus renglones y pégalos.',
        en: 'We cannot read a PDF. Use the Excel file (.xlsx) that it came from, or copy its rows and paste them.',
    },
    list_is_picture: {
        status: 415,
        es: 'No podemos leer la foto de una lista. Usa su archivo .xlsx o .csv, o pega sus renglones.',
        en: 'We cannot read a picture of a list. Use its .xlsx or .csv file, or paste its rows.',
    },
    list_is_old_workbook: {
        status: 415,
        es: 'Es un archivo de Office antiguo (.xls) o con contraseña. En Excel, guárdalo como .xlsx sin contraseña.',
        en: 'This is an old Office file (.xls), or one with a password. In Excel, save it as .xlsx with no password.',
    },
    list_format: {
        status: 415,
        es: 'El archivo no es un libro de Excel ni un CSV. Guárdalo como .xlsx o .csv, o pega sus renglones.',
        en: 'The file is neither an Excel workbook nor a CSV. Save it as .xlsx or .csv, or paste its rows.',
    },
    import_not_found: {
        status: 404,
        es: 'Esta lista ya no está guardada. Súbela de nuevo.',
        en: 'This list is no longer kept. Load it again.',
    },
    import_started: {
        status: 409,
        es: 'Esta lista ya se mandó a publicar.',
        en: 'This list has already been sent for publishing.',
    },
    import_photos_full: {
        status: 409,
        es: `Una lista lleva hasta ${IMPORT_LIMITS.photos} fotos.`,
        en: `A list takes up to ${IMPORT_LIMITS.photos} photos.`,
    },
    too_many_chosen: {
        status: 413,
        es: 'Puedes cambiar hasta 10,000 anuncios a la vez. Usa la búsqueda para elegir menos.',
        en: 'You can change up to 10,000 listings at once. Use the search to choose fewer.',
    },
    too_many_large_changes: {
        status: 429,
        es: 'Ya hiciste muchos cambios que afectan a más de 1,000 anuncios. Inténtalo en {minutes} min.',
        en: 'You have made many changes that affect over 1,000 listings. Try again in {minutes} min.',
    },
} satisfies FailureTable;

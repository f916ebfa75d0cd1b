import {
    IMPORT_LIMITS,
    type ImportQuestion,
    type ImportRow,
    type ImportTable,
    type Language,
    type RowOutcome,
    type StateCode,
    cutText,
    isEditable,
    listingChanges,
    newListing,
} from '@mercado-textil/domain';
import { Failure } from '../../../failure';
import { validOrFail } from '../../../validation';
import { type MemberPhones, asWritten } from '../../accounts/ownPhones';
import { type Changes, type NewListing, editedRow } from '../../listings/listingRules';
import type { ListingRow } from '../../listings/listings.tables';
import { withPublicTexts } from '../../listings/publicTexts';
import { mapPaced } from '../../pacing';
import { type Product, isForSale, readProducts } from '../rows/products';
import type { Place, Remark } from '../rows/sourceRows';
import type { Corrections, ImportPhoto, Table } from '../types';
import { describeChanges, differences } from './changes';
import { combineColors } from './colors';
import { newFields, statedChanges } from './fields';
import { type Filing, fileProducts } from './filing';
import { type Match, indexCatalogue, matchProducts } from './matching';
import { placePhotos } from './photos';
import { PROBLEMS, RowProblem, describeFailure } from './problems';
import { QUESTIONS, RaisedQuestions } from './questions';
import { tellNamesakesApart } from './titles';

const LONGEST_SHOWN = 160;

/** What publishing a row does. Photos are keys. */
export type Write =
    /** `takesCodeOf` is a sold listing, which gives up its code. */
    { create: NewListing; takesCodeOf?: string } | { listingId: string; changes: Changes };

/** Photos are keys. */
export type RowSummary = Omit<ImportRow, 'outcome' | 'thumbnail'> & { cover: string | null };

export interface PlannedRow {
    outcome: RowOutcome;
    summary: RowSummary;
    write?: Write;
}

/** What the preview shows above its rows. */
export interface Overview {
    tables: ImportTable[];
    questions: ImportQuestion[];
    placedPhotos: number;
    unplacedPhotos: ImportPhoto[];
}

export interface PlanInput {
    tables: Table[];
    corrections: Corrections;
    seller: MemberPhones & { state: StateCode; municipality: string };
    /** All but the removed, as the seller wrote them. */
    listings: ListingRow[];
    /** When the list was loaded. A listing posted since then is not missing from it. */
    loadedAt: Date;
    language: Language;
}

type Planning = PlanInput & { questions: RaisedQuestions };
type Shown = Pick<ListingRow, 'title' | 'sku' | 'price' | 'unit' | 'pack' | 'category' | 'subcategory' | 'photos'>;

function summaryOf(
    { id, sheet, line }: Omit<Place, 'line'> & { line: number | null },
    known: Partial<RowSummary>,
): RowSummary {
    const unknown = { listingId: null, sku: null, price: null, unit: null, pack: null, quantity: null, cover: null };
    const filing = { category: null, subcategory: null };
    const title = cutText(known.title ?? '', LONGEST_SHOWN);
    return {
        id,
        sheet,
        line,
        ...unknown,
        ...filing,
        photos: [],
        changes: [],
        problem: null,
        leftOut: false,
        ...known,
        title,
    };
}

function shownOf({ title, sku, price, unit, pack, category, subcategory, photos }: Shown, quantity: number | null) {
    return { title, sku, price, unit, pack, quantity, category, subcategory, cover: photos[0] ?? null };
}

function planCreation(
    product: Product,
    filing: Filing,
    photos: string[],
    sold: ListingRow | undefined,
    planning: Planning,
): PlannedRow {
    const { seller, questions, language } = planning;
    const { state, municipality } = seller;
    const fields = newFields(product, filing, { state, municipality }, questions);
    const create = {
        ...validOrFail(newListing, fields, language),
        photos: photos.length > 0 ? photos : (sold?.photos ?? []),
    };
    // This refuses a title that is little more than a phone number.
    withPublicTexts(seller, { title: create.title });
    const write = { create, takesCodeOf: product.sku && sold?.id };
    return { outcome: 'created', summary: summaryOf(product, shownOf(create, create.quantity)), write };
}

function statusFor(product: Product, listing: ListingRow, questions: RaisedQuestions): Changes['status'] {
    if (listing.status === 'draft') return isForSale(product) ? 'active' : undefined;
    // Running out pauses it, which the next list can undo. Marking it sold could not be undone.
    if (!isForSale(product)) return 'paused';
    if (listing.status !== 'paused') return undefined;
    const isResumed =
        (product.listingId && product.available) || questions.ask(QUESTIONS.paused, listing.title) === 'resume';
    return isResumed ? 'active' : undefined;
}

function planChanges(
    place: Parameters<typeof summaryOf>[0],
    listing: ListingRow,
    changes: Changes,
    planning: Planning,
): PlannedRow {
    const { seller, language } = planning;
    const isChanged = Object.keys(changes).length > 0;
    const after = isChanged ? asWritten(editedRow(seller, listing, changes, language)) : listing;
    return {
        outcome: isChanged ? 'updated' : 'unchanged',
        summary: summaryOf(place, {
            ...shownOf(after, after.quantityLeft),
            listingId: listing.id,
            changes: isChanged ? describeChanges(listing, after, language) : [],
        }),
        write: isChanged ? { listingId: listing.id, changes } : undefined,
    };
}

function planUpdate(product: Product, listing: ListingRow, photos: string[], planning: Planning): PlannedRow {
    const stated = {
        ...statedChanges(product, listing, planning.questions),
        status: statusFor(product, listing, planning.questions),
    };
    const valid = validOrFail(listingChanges, differences(stated, listing), planning.language);
    const changes = differences({ ...valid, photos: photos.length > 0 ? photos : undefined }, listing);
    return planChanges(product, listing, changes, planning);
}

/** Throws for a row that will not be written, whether or not it can be filed. */
function checkWanted(product: Product, { listing, repeats }: Match, questions: RaisedQuestions): void {
    if (product.problem) throw product.problem;
    if (repeats) throw new RowProblem(PROBLEMS.repeated(repeats.line));
    if (listing && isEditable(listing.status)) return;
    if (listing?.status === 'hidden') throw new RowProblem(PROBLEMS.hidden);
    if (!product.name) throw new RowProblem(PROBLEMS.noName);
    if (!isForSale(product)) throw new RowProblem(PROBLEMS.notForSale);
    if (listing && questions.ask(QUESTIONS.sold, listing.title) !== 'repost') throw new RowProblem(PROBLEMS.sold);
}

/** What `attempt` gives, or else the row as skipped, with the cause. */
function orSkipped<Result>(product: Product, language: Language, attempt: () => Result): Result | PlannedRow {
    try {
        return attempt();
    } catch (error) {
        if (!(error instanceof RowProblem || error instanceof Failure)) throw error;
        const { title, sku = null, terms, correction } = product;
        const { price = null, unit = null, pack = null, quantity = null } = terms;
        const problem = error instanceof Failure ? describeFailure(error, language) : error.text[language];
        const known = { title, sku: sku && cutText(sku, LONGEST_SHOWN), price, unit, pack, quantity, problem };
        return { outcome: 'skipped', summary: summaryOf(product, { ...known, leftOut: Boolean(correction.leftOut) }) };
    }
}

/** A list that names none of the seller's listings is another list, not a new edition, and pauses nothing. */
function planMissing(named: Set<ListingRow | undefined>, firstId: number, planning: Planning): PlannedRow[] {
    const { listings, loadedAt, questions } = planning;
    if (!listings.some((listing) => named.has(listing))) return [];
    const missing = listings.filter(
        (listing) =>
            listing.status === 'active' &&
            listing.kind === 'offer' &&
            listing.createdAt <= loadedAt &&
            !named.has(listing),
    );
    if (!missing[0] || questions.ask(QUESTIONS.missing, missing[0].title, missing.length) !== 'pause') return [];
    return missing.map((listing, index) => ({
        ...planChanges({ id: firstId + index, sheet: '', line: null }, listing, { status: 'paused' }, planning),
        outcome: 'paused',
    }));
}

function overviewOf({ sheet, columns, rows }: Table, products: number, included: boolean): ImportTable {
    const filledRows = rows.filter(({ cells }) => cells.filter((cell) => cell !== null).length > 1);
    const shown = columns.flatMap(({ label, role }, index) => {
        const example = filledRows.find(({ cells }) => (cells[index] ?? null) !== null)?.cells[index];
        return example === undefined
            ? []
            : [{ index, role, label: cutText(label, 60), example: cutText(`${example}`, 60) }];
    });
    return { sheet, rows: products, included, columns: shown };
}

async function readTables({ tables, corrections, questions }: Planning) {
    const read = { products: [] as Product[], remarks: [] as Remark[], overviews: [] as ImportTable[], nextId: 0 };
    for (const [index, source] of tables.entries()) {
        const columns = source.columns.map((column, at) => {
            const role = corrections.roles[`${index}:${at}`];
            return role === undefined ? column : { ...column, role };
        });
        const table = { ...source, columns };
        const included = !corrections.excludedTables.includes(index);
        const { products, remarks } = included
            ? await readProducts(
                  table,
                  { index, firstId: read.nextId, room: IMPORT_LIMITS.rows - read.products.length },
                  corrections,
                  questions,
              )
            : { products: [], remarks: [] };
        read.products.push(...products);
        read.remarks.push(...remarks);
        read.overviews.push(overviewOf(table, included ? products.length : table.rows.length, included));
        read.nextId += table.rows.length;
    }
    return read;
}

/** Works out what publishing a list would do to the seller's listings. It writes nothing. */
export async function planImport(input: PlanInput): Promise<{ rows: PlannedRow[]; overview: Overview }> {
    const { language, corrections } = input;
    const questions = new RaisedQuestions(corrections.answers, language);
    const planning = { ...input, questions };
    const read = await readTables(planning);

    const catalogue = indexCatalogue(input.listings);
    tellNamesakesApart(read.products);
    const products = combineColors(read.products, catalogue, questions);
    const matches = matchProducts(products, catalogue);
    const matchOf = (product: Product) => matches.get(product) ?? {};
    const skipped = new Map(
        products.map((product) => [
            product,
            orSkipped(product, language, () => checkWanted(product, matchOf(product), questions)),
        ]),
    );

    const wanted = products.filter((product) => !skipped.get(product));
    const isNew = (product: Product) => !isEditable(matchOf(product).listing?.status ?? 'sold');
    const filings = await fileProducts(
        wanted.filter(isNew),
        wanted.filter((product) => !isNew(product)).length,
        questions,
    );
    const { placed, unplaced } = await placePhotos(corrections.photos, products);

    const planned = await mapPaced(products, (product) => {
        const [{ listing }, photos] = [matchOf(product), placed.get(product) ?? []];
        const plan = () =>
            listing && !isNew(product)
                ? planUpdate(product, listing, photos, planning)
                : planCreation(product, filings.get(product) ?? {}, photos, listing, planning);
        const row = skipped.get(product) || orSkipped(product, language, plan);
        return { ...row, summary: { ...row.summary, photos, cover: photos[0] ?? row.summary.cover } };
    });
    const ignored = read.remarks.map((remark): PlannedRow => ({
        outcome: 'ignored',
        summary: summaryOf(remark, { title: remark.text }),
    }));
    const missing = planMissing(new Set([...matches.values()].map(({ listing }) => listing)), read.nextId, planning);

    return {
        rows: [...planned, ...ignored, ...missing],
        overview: {
            tables: read.overviews,
            questions: questions.list(),
            placedPhotos: corrections.photos.length - unplaced.length,
            unplacedPhotos: unplaced,
        },
    };
}

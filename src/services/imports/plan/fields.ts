import {
    ATTRIBUTES,
    type Attribute,
    type AttributeValue,
    type Attributes,
    type Category,
    DESCRIPTION_MAX,
    type Kind,
    type ListingChanges,
    type NewListing,
    type PriceTier,
    type StateCode,
    type Subcategory,
    TITLE_LENGTH,
    attributeTextMax,
    attributesFor,
    cleanLine,
    countCharacters,
    formatMoney,
    formatQuantity,
    soldBy,
} from '@mercado-textil/domain';
import type { ListingRow } from '../../listings/listings.tables';
import { readAmount, readWidth, splitAmount } from '../rows/amounts';
import type { Product } from '../rows/products';
import type { Value } from '../rows/sourceRows';
import { type Note, soldByOf } from '../rows/terms';
import { type SoldBy, readYesNo } from '../rows/words';
import { type Filing, statedSubcategory } from './filing';
import { isSameCode } from './matching';
import { PROBLEMS, RowProblem } from './problems';
import { QUESTIONS, type RaisedQuestions } from './questions';
import { fitText, fitTitle, titleForms, titleKey } from './titles';

function attributeValue(attribute: Attribute, { cell, label }: Value): AttributeValue | undefined {
    switch (attribute.type) {
        case 'text': {
            const text = cleanLine(String(cell));
            return countCharacters(text) <= attributeTextMax(attribute) ? text : undefined;
        }
        case 'choice':
            return attribute.options.find(({ value }) => value === String(cell).replace(/ ?v(?:olts?)?$/i, ''))?.value;
        case 'flag':
            return readYesNo(cell);
        case 'number': {
            const width = attribute.key === 'width' ? readWidth(cell, label) : undefined;
            const parsed = width ? { value: width } : readAmount(splitAmount(cell).amount, attribute.places);
            return 'value' in parsed && parsed.value <= attribute.max ? parsed.value : undefined;
        }
    }
}

/** A detail that the category has no field for, or that does not fit its field, goes in the description. */
function detailsOf({ details, variants, terms }: Product, category: Category, kind: Kind) {
    const allowed = attributesFor(category, kind);
    const attributes: Attributes = {};
    const notes: Note[] = [];
    for (const attribute of ATTRIBUTES) {
        const given = details[attribute.key];
        if (!given) continue;
        const value = allowed.includes(attribute) ? attributeValue(attribute, given) : undefined;
        if (value === undefined) notes.push([attribute.label.es, String(given.cell)]);
        else attributes[attribute.key] = value;
    }
    return {
        attributes,
        notes: [...notes, ...variants.map(({ label, cell }): Note => [label, `${cell}`]), ...terms.notes],
    };
}

/** A note takes the place of an earlier one with its label, so loading a list again does not pile them up. */
function withNotes(description: string, notes: Note[]): string {
    const lines = description ? description.split('\n') : [];
    const added: string[] = [];
    for (const [label, text] of notes) {
        const line = cleanLine(label ? `${label}: ${text}` : text);
        const at = lines.findIndex((old) => old === line || (label && old.startsWith(`${cleanLine(label)}: `)));
        if (at < 0) added.push(line);
        else lines[at] = line;
    }
    const tail = added.join('\n');
    const room = Math.max(0, DESCRIPTION_MAX - countCharacters(tail) - (tail ? 1 : 0));
    return fitText([fitText(lines.join('\n'), room), tail].filter(Boolean).join('\n'), DESCRIPTION_MAX);
}

/** Stock that is counted in rolls says nothing exact about the meters that are priced, so it becomes a note. */
function stockOf({ terms: { quantity, stockUnit } }: Product, unit: SoldBy): { quantity?: number; notes: Note[] } {
    if (!quantity) return { notes: [] };
    const fits = !stockUnit || soldBy(stockUnit) === soldBy(unit);
    return fits
        ? { quantity, notes: [] }
        : { notes: [['Existencia', formatQuantity(quantity, soldBy(stockUnit), 'es')]] };
}

/** A volume price with no quantity keeps the one that its listing has. Failing that, the seller is asked. */
function tiersOf({ title, terms: { wholesale } }: Product, current: PriceTier[], questions: RaisedQuestions) {
    const tiers: PriceTier[] = [];
    const notes: Note[] = [];
    const descending = wholesale?.toSorted((a, b) => b.price - a.price) ?? [];
    descending.forEach(({ label, price, from: stated }, index) => {
        const kept = current.length === descending.length ? current[index]?.from : undefined;
        const from = stated ?? kept ?? Number(questions.ask(QUESTIONS.wholesaleFrom(label), title));
        if (from > 0) tiers.push({ from, price });
        else notes.push([label, formatMoney(price)]);
    });
    return { priceTiers: wholesale && tiers.sort((a, b) => a.from - b.from), notes };
}

function statedFields(
    product: Product,
    { category, description, priceTiers: current }: Pick<ListingRow, 'category' | 'description' | 'priceTiers'>,
    unit: SoldBy,
    questions: RaisedQuestions,
) {
    const { attributes, notes } = detailsOf(product, category, product.kind);
    const stock = stockOf(product, unit);
    const { priceTiers, notes: tierNotes } = tiersOf(product, current, questions);
    const { price, plusVat } = product.terms;
    const fullName: Note[] = countCharacters(product.name) > TITLE_LENGTH.max ? [['', product.name]] : [];
    return {
        sku: product.sku,
        title: fitTitle(product.title, category),
        description: withNotes(product.description ?? description, [
            ...fullName,
            ...notes,
            ...tierNotes,
            ...stock.notes,
        ]),
        price,
        priceTiers,
        plusVat,
        ...unit,
        quantity: stock.quantity,
        condition: category === 'services' ? 'na' : product.condition,
        state: product.state,
        municipality: product.municipality,
        attributes,
    } as const;
}

function unitOf(product: Product, subcategory: Subcategory, questions: RaisedQuestions): SoldBy {
    const { unit, pack = null, stockUnit } = product.terms;
    if (unit) return { unit, pack };
    // Fabric is often counted in rolls and priced by the meter.
    if (stockUnit && stockUnit.unit !== 'roll' && !stockUnit.pack) return stockUnit;
    const usual = { unit: subcategory.unit, pack: null };
    if (subcategory.category === 'machinery' || subcategory.category === 'services') return usual;
    return soldByOf(questions.ask(QUESTIONS.missingUnit, product.title)) ?? usual;
}

/** What `POST /listings` would be sent for a row. */
export function newFields(
    product: Product,
    { subcategory, ...read }: Filing,
    home: { state: StateCode; municipality: string },
    questions: RaisedQuestions,
): Omit<NewListing, 'condition'> & { condition: string | null } {
    if (!subcategory) throw new RowProblem(PROBLEMS.noCategory);
    const { category } = subcategory;
    if (product.terms.price === undefined && questions.ask(QUESTIONS.noPrice, product.title) !== 'agree') {
        throw new RowProblem(PROBLEMS.noPrice);
    }
    const stated = statedFields(
        product,
        { category, description: '', priceTiers: [] },
        unitOf(product, subcategory, questions),
        questions,
    );
    const allowed: string[] = attributesFor(category, product.kind).map(({ key }) => key);
    const inTitle = Object.entries(product.listingId ? {} : (read.attributes ?? {})).filter(([key]) =>
        allowed.includes(key),
    );
    // Most machines on the market are used, but a dealer's list is as likely to be of new ones.
    const usualCondition = () =>
        subcategory.condition === 'used' ? questions.ask(QUESTIONS.condition, product.title) : subcategory.condition;
    return {
        ...stated,
        kind: product.kind,
        category,
        subcategory: subcategory.slug,
        condition: stated.condition ?? (product.kind === 'request' ? 'na' : (read.condition ?? usualCondition())),
        ...(stated.state && stated.municipality ? { state: stated.state, municipality: stated.municipality } : home),
        attributes: { ...Object.fromEntries(inTitle), ...stated.attributes },
    };
}

/** Capitals and accents do not rename a listing, and it keeps what its title gained to stand apart from namesakes. */
const isSameTitle = ({ title, category }: ListingRow, product: Product) =>
    titleForms(product).some((form) => titleKey(fitTitle(form, category)) === titleKey(title));

/** What a row says of a listing that the seller has. An empty cell, or a column that the list lacks, changes nothing. */
export function statedChanges(product: Product, listing: ListingRow, questions: RaisedQuestions): ListingChanges {
    const filed = statedSubcategory(product);
    const category = filed?.category ?? listing.category;
    const { unit = listing.unit, pack = product.terms.unit ? null : listing.pack } = product.terms;
    const stated = statedFields(
        { ...product, kind: listing.kind },
        { ...listing, category },
        { unit, pack },
        questions,
    );
    const allowed: string[] = attributesFor(category, listing.kind).map(({ key }) => key);
    const kept = Object.entries(listing.attributes).filter(([key]) => allowed.includes(key));
    const isRenamed = product.name && (product.listingId || product.correction.title || !isSameTitle(listing, product));
    return {
        ...stated,
        sku:
            product.sku && listing.sku && isSameCode(product.sku, listing.sku) && !product.listingId
                ? undefined
                : product.sku,
        title: isRenamed ? stated.title : undefined,
        category,
        subcategory: filed?.slug,
        ...(!(stated.state && stated.municipality) && { state: undefined, municipality: undefined }),
        attributes: { ...Object.fromEntries(kept), ...stated.attributes },
    };
}

import { type Subcategory, findSubcategory, isCatchAll, isMachinePart, isWholeMachine } from '../catalog';
import type { Category } from '../listing/terms';
import { type Mention, type Sense, type Strength, findMentions, hasStrength, mayMean, namesGoods } from './mentions';
import { type Word, splitWords } from './words';

/** What a title or a search is about: the blades of "cuchillas para over", and not the overlock. */
export interface HeadNoun {
    /** The noun as written, folded. Empty when only a brand or a model tells what the thing is. */
    noun: string;
    /** A part is a spare part, a needle, a motor or a table for a machine. */
    role: 'thing' | 'part' | 'service';
    subcategory: Subcategory;
    /** The words give the category, but no more than a guess at the subcategory: "máquina", "tela", "juki". */
    isGeneral: boolean;
    /** What the part is for, or what the service is done on, when the words say. */
    target?: Subcategory;
}

/** The mention that names the goods, and where the words around it file them. */
export interface Head {
    mention: Mention;
    subcategory: Subcategory;
    isGeneral: boolean;
}

const WEIGHTS: Record<Strength, number> = {
    nouns: 4,
    hints: 1.5,
    broad: 1.3,
    brands: 0.8,
    leanings: 0.3,
    general: 0.1,
};
/** A broad head gives way to any other name or hint beside it, but not to a brand. */
const BROAD_HEAD = 1.2;
/** The garment in "estampado de playeras" does not outweigh the process. */
const GARMENT = 1.1;
/** The share of its weight that a mention keeps after a link or in another clause, and again for each such name. */
const DISTANT = 0.25;
/** A list's heading counts for more than a brand, and less than a word of the title. */
const HEADING = 0.96;
const SURE_ENOUGH = 1;
const NAMING: Strength[] = ['nouns', 'broad', 'general'];
const PRINTING = ['serigrafia', 'sublimacion-dtf'];

const isName = (mention: Mention) => hasStrength(mention, 'nouns', 'broad', 'general');
const isAccessory = (subcategory: Subcategory) => subcategory.category === 'machinery' && !isWholeMachine(subcategory);
const weightOf = ({ subcategory, strength }: Sense) =>
    strength === 'broad' && subcategory.category === 'services' ? GARMENT : WEIGHTS[strength];
const unlinked = (mention: Mention) => ({ ...mention, link: undefined });

/** Files a head that is not a sure noun, by weighing every mention of the categories that it may belong to. */
function weigh(head: Mention, mentions: readonly Mention[], section?: Subcategory): Head | undefined {
    const isNamed = isName(head);
    const own = head.senses.filter((sense) => !isNamed || NAMING.includes(sense.strength));
    const categories = new Set(own.map(({ subcategory }) => subcategory.category));
    // The motor and the scissors that come with a machine are not what is sold.
    const takesAccessories = own.some(({ subcategory }) => isAccessory(subcategory));
    const scores = new Map<Subcategory, number>();
    const add = (subcategory: Subcategory, score: number) => {
        const before = scores.get(subcategory) ?? 0;
        // Further words add little, so that a list of uses cannot outvote the name.
        scores.set(subcategory, Math.max(before, score) + Math.min(before, score) / 10);
    };

    for (const { subcategory, strength } of own) {
        const score = strength === 'broad' ? BROAD_HEAD : WEIGHTS[strength];
        add(subcategory, isCatchAll(subcategory.slug) ? score / 10 : score);
    }
    let distant = DISTANT;
    for (const mention of mentions.filter((other) => other !== head)) {
        const senses = mention.senses.filter(
            ({ subcategory }) =>
                categories.has(subcategory.category) && (takesAccessories || !isAccessory(subcategory)),
        );
        if (senses.length === 0) continue;
        const share = mention.clause === head.clause && !mention.link ? 1 : distant;
        for (const sense of senses) add(sense.subcategory, weightOf(sense) * share);
        if (share < 1 && namesGoods({ ...mention, senses })) distant *= DISTANT;
    }
    for (const subcategory of scores.keys())
        if (subcategory.category === section?.category) add(subcategory, WEIGHTS.general);
    if (section && categories.has(section.category) && !isCatchAll(section.slug)) add(section, HEADING);

    const [best] = [...scores].sort((one, other) => other[1] - one[1]);
    return best && { mention: head, subcategory: best[0], isGeneral: best[1] < SURE_ENOUGH };
}

const filedAlone = new WeakMap<readonly Sense[], { section?: Subcategory; head?: Head }>();

/** Most rows of a price list hold one name, which is weighed once for all the rows of a section. */
function weighAlone(mention: Mention, section?: Subcategory): Head | undefined {
    let filed = filedAlone.get(mention.senses);
    if (!filed || filed.section !== section) {
        filed = { section, head: weigh(mention, [], section) };
        filedAlone.set(mention.senses, filed);
    }
    return filed.head && { mention, subcategory: filed.head.subcategory, isGeneral: filed.head.isGeneral };
}

/** "Juki 8700, motor nuevo" is a machine, but "Juki motor" is a motor. */
function leadingBrand(words: readonly Word[], free: Mention[], name: Mention): Mention | undefined {
    const brand = free.find(
        (mention) =>
            (hasStrength(mention, 'brands') || isModel(words, mention)) &&
            mention.senses.every(({ subcategory }) => isWholeMachine(subcategory)),
    );
    const isApart = brand && brand.at < name.at && (brand.next < name.at || brand.clause !== name.clause);
    return isApart && !mayMean(name, isWholeMachine) ? brand : undefined;
}

function headNamed(name: Mention, mentions: readonly Mention[], section?: Subcategory): Head | undefined {
    // A "gancho" is a hanger, unless it is for a machine.
    const fitsMachine = mentions.some(
        (mention) => mention.clause === name.clause && mention.link === 'purpose' && mayMean(mention, isWholeMachine),
    );
    const asPart = fitsMachine && name.senses.find(({ subcategory }) => subcategory.slug === 'refacciones');
    const sure = asPart || name.senses.find(({ strength }) => strength === 'nouns');
    if (sure) return { mention: name, subcategory: sure.subcategory, isGeneral: false };

    const head = mentions.length === 1 ? weighAlone(name, section) : weigh(name, mentions, section);
    const later = mentions.find((mention) => mention.at > name.at && !mention.link && hasStrength(mention, 'nouns'));
    if (!head || !later) return head;
    // "Saldo de listón" and "Mercería Lupita. Tul" name their goods later, and in another category.
    const isLeftover = mayMean(name, ({ slug }) => slug === 'saldos');
    const isShopName = ['otras-telas', 'otros-avios'].includes(head.subcategory.slug) && later.clause > name.clause;
    return isLeftover || isShopName ? headNamed(later, mentions, section) : head;
}

/** "Zapatilla para Juki 8700": a thing that the vocabulary lacks, for a machine or for printing. */
function unknownSupply(words: readonly Word[], purpose: Mention): Head | undefined {
    const at = words.findIndex(({ clause }) => clause === purpose.clause);
    const isNamed = purpose.at - at > 1 && !/^(ideal|especial|buen|excelente)/.test(words[at]?.text ?? '');
    if (purpose.link !== 'purpose' || !isNamed) return undefined;
    const supply = mayMean(purpose, ({ slug }) => PRINTING.includes(slug))
        ? findSubcategory('trims', 'insumos-estampado')
        : isWholeMachine(purpose.senses[0]?.subcategory) && findSubcategory('machinery', 'refacciones');
    return supply ? { mention: { ...purpose, at, next: at + 1 }, subcategory: supply, isGeneral: false } : undefined;
}

/** "5 hilos" and "DDL" tell a machine by themselves, but "portátil" and "40 x 60" do not. */
function isModel(words: readonly Word[], mention: Mention): boolean {
    const texts = words.slice(mention.at, mention.next).map(({ text }) => text);
    const isCoded = !texts.includes('x') && texts.some((text) => !/[aeiou]/.test(text));
    return (
        isCoded &&
        hasStrength(mention, 'hints') &&
        mention.senses.every(({ subcategory }) => isWholeMachine(subcategory))
    );
}

/**
 * The first name that hangs on no other decides what the goods are. Without one, a brand or a model does. `section` is
 * what the heading of a price list names, and settles what the words leave open.
 */
export function findHead(
    words: readonly Word[],
    mentions: readonly Mention[],
    section?: Subcategory,
): Head | undefined {
    const free = mentions.filter(({ link }) => !link);
    const name = free.find(isName);
    // In a list of parts, a brand only says which machine the part fits.
    const listsParts = section !== undefined && isMachinePart(section);
    if (name) {
        const brand = listsParts || name === free[0] ? undefined : leadingBrand(words, free, name);
        return brand ? weigh(brand, mentions) : headNamed(name, mentions, section);
    }

    const supply = mentions[0] && unknownSupply(words, mentions[0]);
    if (supply || listsParts) return supply;
    if (mentions.some(isName)) return findHead(words, mentions.map(unlinked), section);
    const clue =
        mentions.find((mention) => hasStrength(mention, 'brands')) ?? free.find((mention) => isModel(words, mention));
    return clue && weigh(clue, mentions, section);
}

export function headNoun(text: string): HeadNoun | undefined {
    const words = splitWords(text);
    const mentions = findMentions(words);
    const head = findHead(words, mentions);
    if (!head) return undefined;

    const { mention, subcategory, isGeneral } = head;
    const noun = isName(mention)
        ? words
              .slice(mention.at, mention.next)
              .map((word) => word.text)
              .join(' ')
        : '';
    if (subcategory.category !== 'services' && !isMachinePart(subcategory))
        return { noun, role: 'thing', subcategory, isGeneral };

    const role = subcategory.category === 'services' ? 'service' : 'part';
    const isTarget = role === 'part' ? isWholeMachine : ({ category }: Subcategory) => category !== 'services';
    const rest = mentions.filter((other) => other.at >= mention.next && mayMean(other, isTarget));
    return { noun, role, subcategory, isGeneral, target: findHead(words, rest.map(unlinked))?.subcategory };
}

/** The subcategory that a text is about, if its words tell. With a category, only that one's words are read. */
export function guessSubcategory(text: string, category?: Category): Subcategory | undefined {
    const isWanted = (subcategory?: Subcategory) => !category || subcategory?.category === category;
    const words = splitWords(text);
    const mentions = findMentions(words)
        .map((mention) => ({ ...mention, senses: mention.senses.filter(({ subcategory }) => isWanted(subcategory)) }))
        .filter(({ senses }) => senses.length > 0);
    const found = findHead(words, mentions)?.subcategory;
    return isWanted(found) ? found : undefined;
}

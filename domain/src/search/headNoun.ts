import { type Subcategory, findSubcategory, isCatchAll, isMachinePart } from '../catalog';
import type { Category } from '../listing/terms';
import { type Mention, type Sense, type Strength, findMentions } from './mentions';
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
/** The share of its weight that a mention keeps after a link or in another clause, and again for each such name. */
const DISTANT = 0.25;
/** What an unknown thing is when it is "para" one of these. */
const SUPPLIES_FOR: Record<string, [Category, string]> = {
    serigrafia: ['trims', 'insumos-estampado'],
    'sublimacion-dtf': ['trims', 'insumos-estampado'],
};

const has = ({ senses }: Mention, ...strengths: Strength[]) =>
    senses.some(({ strength }) => strengths.includes(strength));
const isName = (mention: Mention) => has(mention, 'nouns', 'broad', 'general');
const isMachine = ({ subcategory }: Sense) => subcategory.category === 'machinery' && !isMachinePart(subcategory);
const isAccessory = ({ subcategory }: Sense) => isMachinePart(subcategory) || subcategory.slug === 'equipo-taller';

/** "5 hilos" and "DDL" tell a machine by themselves, but "portátil" and "40 x 60" do not. */
const isModelLike = (words: Word[]) =>
    !words.some(({ text }) => text === 'x') && words.some(({ text }) => !/[aeiou]/.test(text));

/** Files a head that is not a sure noun, by weighing every mention of the categories that it may belong to. */
function weigh(head: Mention, mentions: readonly Mention[], context?: Subcategory): Head | undefined {
    const named = head.senses.filter(({ strength }) => !isName(head) || /nouns|broad|general/.test(strength));
    const categories = new Set(named.map(({ subcategory }) => subcategory.category));
    // The motor and the scissors that come with a machine are not what is sold.
    const isWholeMachine = !named.some(isAccessory);
    const scores = new Map<Subcategory, number>();
    const add = (subcategory: Subcategory, score: number) => {
        const before = scores.get(subcategory) ?? 0;
        // Further words add little, so that a list of uses cannot outvote the name.
        scores.set(subcategory, Math.max(before, score) + Math.min(before, score) / 10);
    };

    for (const { subcategory, strength } of named) {
        add(
            subcategory,
            (strength === 'broad' ? BROAD_HEAD : WEIGHTS[strength]) / (isCatchAll(subcategory.slug) ? 9 : 1),
        );
    }
    let distantShare = DISTANT;
    for (const mention of mentions.filter((other) => other !== head)) {
        const senses = mention.senses.filter(
            (sense) => categories.has(sense.subcategory.category) && !(isWholeMachine && isAccessory(sense)),
        );
        const isNear = mention.clause === head.clause && !mention.link;
        for (const { subcategory, strength } of senses)
            add(subcategory, WEIGHTS[strength] * (isNear ? 1 : distantShare));
        if (!isNear && has({ ...mention, senses }, 'nouns', 'broad')) distantShare *= DISTANT;
    }
    for (const subcategory of [...scores.keys()].filter(({ category }) => category === context?.category)) {
        add(subcategory, WEIGHTS.general);
    }
    if (context && categories.has(context.category) && !isCatchAll(context.slug)) add(context, WEIGHTS.brands * 1.2);

    const [best] = [...scores].sort((one, other) => other[1] - one[1]);
    return best && { mention: head, subcategory: best[0], isGeneral: best[1] < 1 };
}

/** "Zapatilla para Juki 8700": a thing that the vocabulary lacks, for something that it knows. */
function unknownSupply(words: readonly Word[], first: Mention): Head | undefined {
    const opening = words.slice(0, first.at).filter(({ clause }) => clause === first.clause);
    if (
        first.link !== 'purpose' ||
        opening.length < 2 ||
        /^(ideal|especial|buen|excelente)/.test(opening[0]?.text ?? '')
    ) {
        return undefined;
    }
    const [sense] = first.senses;
    const filing = first.senses.map(({ subcategory }) => SUPPLIES_FOR[subcategory.slug]).find(Boolean);
    const subcategory = filing
        ? findSubcategory(...filing)
        : sense && isMachine(sense) && findSubcategory('machinery', 'refacciones');
    return subcategory
        ? {
              mention: { ...first, at: first.at - opening.length, next: first.at - opening.length + 1 },
              subcategory,
              isGeneral: false,
          }
        : undefined;
}

/**
 * The first name that hangs on no other decides what the goods are. `context` is what the section of a price list
 * holds, and settles what the words leave open.
 */
export function findHead(
    words: readonly Word[],
    mentions: readonly Mention[],
    context?: Subcategory,
): Head | undefined {
    const free = mentions.filter(({ link }) => !link);
    const name = free.find(isName);
    // "Juki 8700, motor nuevo" is a machine, but "Juki motor" is a motor.
    const model = free.find(
        (mention) => has(mention, 'brands', 'hints') && !isName(mention) && mention.senses.every(isMachine),
    );
    if (model && name && model.next < name.at + (model.clause === name.clause ? 0 : 1)) {
        const isOtherMachine = name.senses.some(isMachine);
        if (!isOtherMachine && has(model, 'brands') && !(context && isMachinePart(context)))
            return weigh(model, mentions);
    }
    if (name) {
        const sure = name.senses.find(({ strength }) => strength === 'nouns');
        if (sure) return { mention: name, subcategory: sure.subcategory, isGeneral: false };
        const head = weigh(name, mentions, context);
        // "Mercería Lupita. Tul" and "saldo de listón" name their goods later, and in another category.
        const later = free.find((mention) => mention.at > name.at && has(mention, 'nouns'));
        const isVague = head?.isGeneral && !name.senses.some(isMachine) && head.subcategory.category !== 'services';
        const isLeftover = name.senses[0]?.subcategory.slug === 'saldos';
        const givesWay =
            later && (isLeftover || (isVague && later.clause > name.clause && isCatchAll(head.subcategory.slug)));
        return givesWay ? findHead(words, mentions.slice(mentions.indexOf(later)), context) : head;
    }

    const [first] = mentions;
    if (!first) return undefined;
    const supply = unknownSupply(words, first);
    if (supply || (context && isMachinePart(context))) return supply;
    const clue =
        mentions.find(isName) ??
        mentions.find((mention) => has(mention, 'brands')) ??
        (model && isModelLike(words.slice(model.at, model.next)) ? model : undefined);
    if (!clue) return undefined;
    return isName(clue)
        ? findHead(
              words,
              mentions.map((mention) => ({ ...mention, link: undefined })),
              context,
          )
        : weigh(clue, mentions, context);
}

export function headNoun(text: string): HeadNoun | undefined {
    const words = splitWords(text);
    const mentions = findMentions(words);
    const head = findHead(words, mentions);
    if (!head) return undefined;
    const { mention, subcategory, isGeneral } = head;
    const role = subcategory.category === 'services' ? 'service' : isMachinePart(subcategory) ? 'part' : 'thing';
    const named = isName(mention) ? words.slice(mention.at, mention.next) : [];
    const rest = mentions
        .filter(
            ({ at, senses }) =>
                at >= mention.next &&
                senses.some((sense) =>
                    role === 'service' ? sense.subcategory.category !== 'services' : isMachine(sense),
                ),
        )
        .map((other) => ({ ...other, link: undefined }));
    const target = role === 'thing' ? undefined : findHead(words, rest)?.subcategory;
    return { noun: named.map((word) => word.text).join(' '), role, subcategory, isGeneral, target };
}

/** The subcategory that a text is about, if its words tell. With a category, only that one's words are read. */
export function guessSubcategory(text: string, category?: Category): Subcategory | undefined {
    const words = splitWords(text);
    const mentions = findMentions(words)
        .map((mention) => ({
            ...mention,
            senses: mention.senses.filter((sense) => !category || sense.subcategory.category === category),
        }))
        .filter(({ senses }) => senses.length > 0);
    const found = findHead(words, mentions)?.subcategory;
    return !category || found?.category === category ? found : undefined;
}

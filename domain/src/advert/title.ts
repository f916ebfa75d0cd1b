import { TITLE_LENGTH } from '../listing/terms';
import { memoize } from '../search/memoize';
import { hasStrength } from '../search/mentions';
import { namedPhrases } from '../search/phrases';
import { brandNames } from '../search/vocabulary';
import { FILLER_WORDS, lazy } from '../search/wordLists';
import type { Word } from '../search/words';
import { capitalized, cleanLine, countCharacters, cutText } from '../text';
import { kindCues } from './cues/kind';
import { stateNames } from './cues/place';
import { type Passage, type Span, byWord, leadUpTo, oneOf, restAfter, sameClause, textOf } from './passage';

const COMFORTABLE_LENGTH = 64;
const LONGEST_LEAD = 3;

/** Where the name of the goods ends and the terms of sale begin. */
const endings = namedPhrases({
    terms: `precio(s), a tratar, informes, inf, info, interesados, tel, cel, whats, whatsapp, inbox, llama, llame, envío(s), entrego, entrega(s),
        ubicad@, estoy, estamos, desde, pido, pago, presupuesto, antes, ahora, por cierre|cambio|falta|favor|mayoreo|no, porque, porfa,
        gracias, urge(n), me urge(n), ocupo, necesito, tengo, tenemos, disponible(s), mayoreo, menudeo, mínimo, en venta, se vende, vendo, remato,
        la|lo|las|los doy|dejo|vendo|remato, busca, buscamos, zona`,
});
const isLooseEnd = oneOf(
    'a al en de del el la los las por x y o con para que solo tan us entre mas cada hasta me es son sale cuesta esta un una / + #',
);
const isOpener = oneOf(
    'atencion gran super promocion oportunidad remato remate liquido llego llegar llegaron quedan hacemos realizamos fabricamos manejamos somos soy lote',
);
const isPause = oneOf('con para que en y');

const SERVICE_VERB = /^(bord|estamp|maquil|repar|confeccion|sublim)(?:o|amos|ar|an|en?)\b( (?:de|en|a|con|por|y)\b)?/i;
const SERVICE_NOUNS: Record<string, string> = {
    bord: 'Bordado',
    estamp: 'Estampado',
    maquil: 'Maquila',
    repar: 'Reparación',
    confeccion: 'Confección',
    sublim: 'Sublimación',
};
const TOO_VAGUE = /^(?:maquila|taller|m[aá]quina|servicio|tela)(?:e?s)?$/i;

const properNames = lazy(() => {
    const names = [...brandNames().filter((name) => !name.includes(' ')), 'DTF', 'DTG', 'SMS', 'DDL'];
    return new Map(names.map((name) => [name.toLowerCase(), name]));
});

/** A word as a title spells it. Codes go in capitals, brands as their makers write them, and shouting is calmed. */
const spelled = memoize((word) => {
    const isCode = (/^[a-z]{1,4}-?\d/i.test(word) && !/^D[A-Z]x/.test(word)) || /^\d+[A-Z]$/.test(word);
    const proper = isCode ? word.toUpperCase() : properNames().get(word.toLowerCase());
    const calm = proper ?? word.toLowerCase();
    return { calm, usual: proper ?? (/^\p{Lu}{5,}$/u.test(word) ? calm : word) };
});

function inSentenceCase(text: string): string {
    const capitals = text.match(/\p{Lu}/gu)?.length ?? 0;
    const isShouted = capitals > 0 && capitals > (text.match(/\p{Ll}/gu)?.length ?? 0);
    return capitalized(text.replace(/[\p{L}\d-]+/gu, (word) => spelled(word)[isShouted ? 'calm' : 'usual']));
}

/** "En Toluca": a capital after "en" starts a place, unless it is a brand or the whole advert is in capitals. */
const startsPlace = (passage: Passage, at: number) =>
    passage.words[at]?.text === 'en' &&
    !passage.mentionAt[at + 1] &&
    (stateNames.startingAt(passage.words, at + 1) ??
        /^\p{Lu}\p{Ll}/u.test(textOf(passage, { at: at + 1, next: at + 2 })));

const isBeforeName = (word?: Word) => FILLER_WORDS.has(word?.text ?? '') || isOpener(word);

/** The words around the head noun, without greeting, verb, stock, price and terms. `figures` are left out. */
function namingWords(passage: Passage, head: Span, figures: Span[]): string {
    const { words } = passage;
    const figureAt = byWord(words, figures);
    const earliest = head.at && Math.max(leadUpTo(words, head.at).at, head.at - LONGEST_LEAD);
    const opening = earliest < head.at && words.slice(0, restAfter(words, head).next);
    const verbAt = opening ? byWord(opening, kindCues.findAll(opening)) : [];
    let at = head.at;
    while (at > earliest && !figureAt[at - 1] && !verbAt[at - 1] && !isBeforeName(words[at - 1])) at--;

    let next = head.next;
    let pause = next;
    while (
        sameClause(words, next, head.at) &&
        !figureAt[next] &&
        !endings.startingAt(words, next) &&
        !startsPlace(passage, next)
    ) {
        if (isPause(words[next])) pause = next;
        if (textOf(passage, { at, next: next + 1 }).length > COMFORTABLE_LENGTH) {
            if (pause - at > 2) next = pause;
            break;
        }
        next++;
    }
    while (next > head.next && isLooseEnd(words[next - 1])) next--;
    return textOf(passage, { at, next });
}

/** Empty if the words are too few. Kept, since the rows of a list often repeat a name. */
const asTitle = memoize((naming) => {
    const named = inSentenceCase(cleanLine(naming))
        .replace(SERVICE_VERB, (_verb, stem: string, link = ' de') => `${SERVICE_NOUNS[stem.toLowerCase()]}${link}`)
        .replace(/ de$/, '')
        .replace(TOO_VAGUE, '');
    const title = cutText(named, TITLE_LENGTH.max).trim();
    return countCharacters(title) >= TITLE_LENGTH.min ? title : '';
});

/** A title from the naming words, or from the subcategory where those are too few. */
export function titleOf(passage: Passage, figures: Span[]): string | undefined {
    if (!passage.head) return undefined;
    const naming = namingWords(passage, passage.head.mention, figures);
    // In a workshop's advert, "playeras" is the sewing of them.
    const isGarment =
        passage.goods?.slug.startsWith('maquila-') &&
        hasStrength(passage.head.mention, 'broad') &&
        !/maquila/i.test(naming);
    return asTitle(isGarment ? `maquila de ${naming.toLowerCase()}` : naming) || passage.goods?.name.es;
}

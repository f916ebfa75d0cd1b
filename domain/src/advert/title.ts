import { SUBCATEGORIES } from '../catalog';
import { TITLE_LENGTH } from '../listing';
import { lazy } from '../search';
import { hidePhones } from '../input';
import { cleanLine, countCharacters, cutText } from '../text';
import { MEASURE_NAME } from './measures';
import { type Passage, type Span, everyMatch, slicePassage, textAfter, words } from './passage';
import { PLACE_NAME } from './place';
import { type Subject, namesGoods, readSubject } from './subject';

/** A price or a quantity. The 800 of "taller para 800 blusas" is part of the name. */
type LeftOut = Span & { isPartOfName?: boolean };

const CLAUSE = /(?:[^\n;!?|,.:(]|[,.:](?=\d)|(?<=\b(?:no|num|cal|mod|oz))\.)+/;
const OPENER = words`hola|buen[oa]s? (?:dias?|tardes?|noches?)|buenas|que tal|a todos|grupo|amigos|compañeros|disculpen?|oigan|atencion|aproveche?a?n?|gran|super|oferta|promocion|oportunidad
    |urgente|urgen?|me|nos|les|le|te|se|ya|solo|por (?:cierre|cambio|mudanza)(?: de [a-z]+)?|[vb]end(?:o|emos|en?|er|an?)|(?:en |a la )?venta|remat(?:o+|amos|e|an?)|liquid(?:o|amos|acion)|traspaso
    |ofre(?:[zs]co|cemos|cen?)|[bv]us[ck](?:o|amos|an?|ando|as)|ando|estoy|estamos|compr(?:o|amos|an?|ar)|ne[cs]e[cs]it(?:o|amos|an?|as)|ocup(?:o|amos|an?)|solicit(?:o|amos|an?)|requier(?:o|en?)|requerimos
    |teng(?:o|an?)|tenemos|tienen?|hay|quedan?|manej(?:o|amos|an?|en?)|contamos con|cuento con|llego|llegaron|acaba de llegar|disponibles?|hacemos|hago|hacen?|hagan?|realiz(?:o|amos|an?)|pongo
    |al[gq]ui?en|quien|sabe|conoce|conocen|recomiendan?|donde|puedo|puedan?|consigo|conseguir|encuentro|quiero|interesan?|interesad[oa]s? en|tendran?|sobraron|sobran|cotizar|cotizacion|en busca|si|no|casualidad|falta|a quien le interese|mandar|hacer|somos [a-zñ ]{1,40} y(?= (?:busc|neces|ocup|solic|requ))|somos|soy|fabricamos(?= (?:etiq|bot|cier|res|el|cint|hil|tela))|que|de|un|una|unos|unas|algun|alguna|mi|mis|el|la|los|las|esta|estas|este|y`;
const LEAD_IN = words`^(?:[^a-zñ\d]+|\d\d?[.)-]+ |${OPENER}(?![a-zñ\d]))*`;
const TAIL = words`\$|\b(?:precios?|a tratar|informes|inf|info|interesados|tel|cel|whats[a-z]*|inbox|llam[ae][a-z]*|envios?|entrego|entregas?|ubicad[oa]s?|estoy|estamos|desde|pido|pago|presupuesto|antes|ahora
    |por (?:cierre|cambio|falta|favor|mayoreo|no )|porque|porfa|gracias|urgen?|me urge|ocupo|necesito|tengo|tenemos|disponibles?|mayoreo|menudeo|minimo|en venta|se vende|vendo|remato|l[ao]s? (?:doy|dejo|vendo|remato)
    |(?:en|de|zona) ${PLACE_NAME})\b`;
const LOOSE_END = words`(?:[^a-zñ\d%"]|(?<![a-zñ\d-])(?:a|al|en|de|del|el|la|los|las|por|x|y|o|con|para|que|solo|tan|us|entre|mas|cada|desde|hasta|me|es|son|sale|cuesta|esta|un|una)|\b(?:el|la|por|x) ${MEASURE_NAME})$`;
const SERVICE_VERB =
    /^(bord|estamp|maquil|repar|confeccion|sublim|fabric|tiñ)(?:o|amos|ar|an?|en?)\b(?<!^maquila|^fabrica)( (?:de|en|a|con|por|y)\b)?/i;
const SERVICE_NOUNS: Record<string, string> = {
    bord: 'Bordado',
    estamp: 'Estampado',
    maquil: 'Maquila',
    repar: 'Reparación',
    confeccion: 'Confección',
    sublim: 'Sublimación',
    tiñ: 'Teñido',
    fabric: 'Fabricación',
};
const TOO_VAGUE = /^(?:maquila|taller|m[aá]quina|servicio|capacidad|trabajo|proveedor|tela)(?:e?s)?$/i;
const COMFORTABLE_LENGTH = 64;

/** Brands and acronyms as the catalog spells them. */
export const properNames = lazy(() => {
    const names = SUBCATEGORIES.flatMap(({ terms }) => terms.flatMap((term) => term.split(' ')));
    return new Map(names.filter((name) => /^[A-Z]/.test(name)).map((name) => [name.toLowerCase(), name]));
});

function inSentenceCase(text: string): string {
    const isShouted = text.replace(/\P{Lu}/gu, '').length > text.replace(/\P{Ll}/gu, '').length;
    const spelled = text.replace(/[\p{L}\d-]+/gu, (word) => {
        const isCode = (/^[a-z]{1,4}-?\d/i.test(word) && !/^D[A-Z]x/.test(word)) || /^\d+[A-Z]$/.test(word);
        const calm = isShouted || /^\p{Lu}{5,}$/u.test(word) ? word.toLowerCase() : word;
        return isCode ? word.toUpperCase() : (properNames().get(word.toLowerCase()) ?? calm);
    });
    return spelled.replace(/^\p{L}/u, (letter) => letter.toUpperCase());
}

/** A clause without its greeting, verb, quantity, price and terms. */
function coreOf(passage: Passage, clause: Span, figures: LeftOut[]): Passage {
    const { folded } = passage;
    const skipLeadIn = (from: number) => from + (LEAD_IN.exec(passage.folded.slice(from, clause.end))?.[0].length ?? 0);
    let start = skipLeadIn(clause.start);
    let end = clause.end;
    for (const figure of figures.filter((span) => span.end > clause.start && span.start < clause.end)) {
        const namesLater = () =>
            !readSubject(folded.slice(start, Math.min(figure.start, start + COMFORTABLE_LENGTH))).category &&
            namesGoods(textAfter(folded, figure.end).slice(0, end - figure.end));
        if (figure.start <= start || (figure.start < end && namesLater()))
            start = skipLeadIn(Math.max(start, figure.end));
        else if (!figure.isPartOfName) end = Math.min(end, figure.start);
    }
    const tail = passage.folded.slice(start, end).search(TAIL);
    if (tail >= 0) end = start + tail;
    if (end - start > COMFORTABLE_LENGTH) {
        const room = passage.folded.slice(start, start + COMFORTABLE_LENGTH);
        const pause = everyMatch(room, / (?:con|para|que|en|y) /).pop()?.index ?? 0;
        end = start + Math.max(0, pause > 20 ? pause : room.lastIndexOf(' '));
    }
    for (let loose; (loose = LOOSE_END.exec(passage.folded.slice(start, end)));) end -= loose[0].length;
    return slicePassage(passage, { start, end });
}

/** The words that name the goods. `figures` are the prices and quantities, in order, which a title leaves out. */
export function namingWords(passage: Passage, figures: LeftOut[], subject: Subject): string {
    const cores = everyMatch(passage.folded, CLAUSE)
        .slice(0, 20)
        .map(({ 0: text, index }) => coreOf(passage, { start: index, end: index + text.length }, figures))
        .filter(({ folded }) => /[a-z]/.test(folded));
    const subjects = cores.map(({ folded }) => readSubject(folded));
    const exact = subjects.findIndex(({ subcategory }) => subcategory && subcategory === subject.subcategory);
    const near = subjects.findIndex(({ category }) => category && category === subject.category);
    return (
        cores[exact >= 0 ? exact : Math.max(near, 0)]?.written.replace(/[¡¿"“”#~)]+(?<!\d")/g, (sign) =>
            sign === '#' ? sign : '',
        ) ?? ''
    );
}

/** A title from the naming words, or from the subcategory where those are too few. */
export function titleOf(naming: string, { subcategory }: Subject): string | undefined {
    const named = inSentenceCase(cleanLine(naming))
        .replace(
            SERVICE_VERB,
            (_verb, stem: string, link?: string) => `${SERVICE_NOUNS[stem.toLowerCase()]}${link ?? ' de'}`,
        )
        .replace(/ de$/, '')
        .replace(subcategory ? TOO_VAGUE : /^$/, '');
    const title = hidePhones(cutText(named, TITLE_LENGTH.max)).trim();
    return [title, subcategory?.name.es].find((text = '') => countCharacters(text) >= TITLE_LENGTH.min);
}

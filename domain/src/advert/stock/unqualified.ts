import { type Passage, type Span, leadUpTo, oneOf, restAfter, sameSentence, wordsOf } from '../passage';
import { speaksOfOthers, tellsOfPast } from '../understood';

/** In words. */
const NEAR = 5;

const isFlawed =
    oneOf(`falla fallas defecto defectos detalle detalles mancha manchas manchados manchadas mojados mojadas dañados dañadas
    apartados apartadas vendidos vendidas comprometidos comprometidas camino sucios sucias rotos rotas picados picadas
    hoyos hoyitos manchitas detallitos humedad oxido oxidados oxidadas decolorados asoleados barrados defectuosos defectuosas`);
const leadsAway =
    oneOf(`si no cada cuando minimo minima maximo desde hasta por entre a al tardamos tarda multiplos tramo tramos
    corte cortes lleva llevan lleve lleven cabe caben carga cargan aguanta aguantan soporta acepta rinde rinden sale salen saca sacas
    sacamos alcanza alcanzan gasta gastas gasto gastamos consume produce producen hacemos fabricamos tejemos llegan vienen viene
    regalo regalamos apartados aparto semana mes dia para uso usamos mando mandamos enviamos envio flete guia vendido vendidos
    produccion capacidad primeros primeras ultimos ultimas`);
const goesAway =
    oneOf(`por te le alcanza alcanzan rinde rinden sale salen sacas haces armas dan es son cada diarios semanales
    mensuales minimo gratis llegan vienen $`);
const tellsOfOrder =
    oneOf(`pedido pedidos especial especiales precio descuento cerrado cerrados tiempo arrancas empiezas apartala apartalo
    apartas vendimos surtimos entregamos fabricacion programacion`);
const tellsOfRate = oneOf(
    'cada hasta entre maximo consumo consumimos gasto gastamos uso usamos semana mes dia año pasada pasado ofrezcan pueda puedan',
);
const qualifiesCount = oneOf('si no para por cada cuando minimo menos pedido rollo caja calle avenida estacion');
const tellsUse = oneOf('para por te le alcanza alcanzan rinde rinden sale salen dan es son cada');
const picksPart = oneOf('ultimos ultimas primeros primeras');
const opensPredicate = oneOf(
    'traen tienen vienen estan son salieron quedaron llegaron presentan van se ya no los las me',
);
const isDepleted = oneOf('vendi vendieron ocupe use mitad resto apartados apartadas');
const isArticle = oneOf('los las');
const denies = oneOf('sin no ni cero');
const keepsBack = oneOf('una uno otra otro');
/** These tell of the past, but only of how the goods were counted. */
const isMeasuring = oneOf('dio dieron peso pesaron midio midieron resultaron');

/** Whether the few words before "tengo 95 metros" leave it the goods' stock, as "para un vestido son 3 metros" do not. */
export function isOwnStock(passage: Passage, { at }: Span): boolean {
    const start = Math.max(leadUpTo(passage.words, at).at, at - NEAR);
    const afterAnd = wordsOf(passage, { at: start, next: at - 1 }).findIndex(({ text }) => text === 'y') + 1;
    const near = { at: start + afterAnd, next: at };
    return !wordsOf(passage, near).some(qualifiesCount) && !speaksOfOthers(passage, near, at);
}

/** Whether the words after a count make it a part of the stock or a use of it: "40 m con fallas", "3 m alcanzan". */
export function isQualified(passage: Passage, next: number, mayBeUse: boolean): boolean {
    const rest = restAfter(passage.words, { next });
    const near = wordsOf(passage, rest).slice(0, NEAR);
    return near.some(isFlawed) || (mayBeUse && (near.some(tellsUse) || tellsOfPast(passage, rest)));
}

/** Whether a count is the subject of a remark on some of the goods: "los últimos 10 m son de otro tono", "8 m traen falla". */
export function isPart(passage: Passage, count: Span): boolean {
    const { words } = passage;
    const after = wordsOf(passage, restAfter(words, count)).slice(0, NEAR + 2);
    const verbAt = after.findIndex(opensPredicate);
    const isPicked = picksPart(words[count.at - 1]);
    if (isPicked && verbAt >= 0 && isArticle(words[count.at - 2]) && !after.some(({ text }) => text === '$'))
        return true;
    return (isPicked || verbAt >= 0) && after.some(isFlawed) && !after.some(denies);
}

/** Whether nothing near a count makes it a part of the stock, a use of it, an order's size or a thing of the past. */
export function isUnqualified(passage: Passage, { at, next }: Span): boolean {
    const lead = leadUpTo(passage.words, at);
    const rest = restAfter(passage.words, { next });
    const before = wordsOf(passage, lead);
    const after = wordsOf(passage, rest).slice(0, NEAR);
    // "Surtiendo 25 rollos, $41"
    const isPriced = passage.words[rest.next]?.text === '$' && sameSentence(passage.words, rest.next, at);
    if (isPriced || before.some(leadsAway) || after.some(goesAway) || [...before, ...after].some(isFlawed))
        return false;
    return before.some(isMeasuring) || !(speaksOfOthers(passage, lead) || tellsOfPast(passage, rest));
}

/** Whether a seller's count stands in a sentence about what may be ordered: "color especial sobre 500 metros". */
export function isOrderSize(passage: Passage, { at }: Span): boolean {
    const lead = leadUpTo(passage.words, at, 'sentence');
    const before = wordsOf(passage, lead);
    return before.some(tellsOfOrder) && !before.some(({ type }) => type === 'number') && !tellsOfPast(passage, lead);
}

/** A buyer has few counts to tell, so one is doubted only if it is a rate or belongs to the past. */
export function mayBeWanted(passage: Passage, { at }: Span): boolean {
    const lead = leadUpTo(passage.words, at);
    return (
        passage.words[at - 1]?.text !== 'a' &&
        !wordsOf(passage, lead).some(tellsOfRate) &&
        !speaksOfOthers(passage, lead)
    );
}

/** Whether the words after a count show that it is not all for sale: "llegaron 500 m, vendí 160", "tengo 3 y vendo una". */
export function isKeptBack(passage: Passage, next: number): boolean {
    const sequel = passage.words
        .slice(next, next + NEAR * 2)
        .filter(({ sentence }) => sentence === passage.words[next - 1]?.sentence);
    if (sequel.some(isDepleted)) return true;
    if (passage.goods?.category !== 'machinery') return false;
    const [first, ...rest] = wordsOf(passage, restAfter(passage.words, { next }));
    return first?.text === 'y' && (rest.slice(0, NEAR).some(keepsBack) || rest[1]?.text === 'no');
}

import { type Passage, type Span, leadUpTo, oneOf, restAfter, sameSentence, wordsOf } from '../passage';
import { speaksOfOthers, tellsOfPast } from '../understood';

/** In words. */
const NEAR = 5;

export const isFlawed =
    oneOf(`falla fallas defecto defectos detalle detalles mancha manchas manchados manchadas mojados mojadas dañados dañadas
    apartados apartadas vendidos vendidas comprometidos comprometidas camino`);
const leadsAway =
    oneOf(`si no cada cuando minimo minima maximo desde hasta por entre a al tardamos tarda multiplos tramo tramos
    corte cortes lleva llevan lleve lleven cabe caben carga cargan aguanta aguantan soporta acepta rinde rinden sale salen saca sacas
    sacamos alcanza alcanzan gasta gastas gasto gastamos consume produce producen hacemos fabricamos tejemos llegan vienen viene
    regalo regalamos apartados aparto semana mes dia para uso usamos mando mandamos enviamos envio flete guia vendido vendidos`);
const goesAway =
    oneOf(`por te le alcanza alcanzan rinde rinden sale salen sacas haces armas dan es son cada diarios semanales
    mensuales minimo gratis llegan vienen $`);
const tellsOfOrder =
    oneOf(`pedido pedidos especial especiales precio descuento cerrado cerrados tiempo arrancas empiezas apartala apartalo
    apartas vendimos surtimos entregamos fabricacion programacion`);
const tellsOfRate = oneOf('cada hasta entre maximo consumo consumimos gasto gastamos uso usamos semana mes dia año');
const isDepleted = oneOf('vendi vendieron ocupe use mitad resto apartados apartadas');
const keepsBack = oneOf('una uno otra otro');
/** These tell of the past, but only of how the goods were counted. */
const isMeasuring = oneOf('dio dieron peso pesaron midio midieron resultaron');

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

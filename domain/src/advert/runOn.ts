import { namedPhrases } from '../search/phrases';
import type { Word } from '../search/words';

/** In words. A longer clause was dictated, or typed with no punctuation. */
const LONGEST_CLAUSE = 18;
const SHORTEST_SENTENCE = 3;

const SPEAKER =
    'estoy|estamos|ando|andamos|vivo|vivimos|soy|somos|tengo|tenemos|vendo|vendemos|busco|buscamos|necesito|necesitamos';

const openers = namedPhrases({
    sentence: `${SPEAKER}, yo, nosotros, pero, porque, ya que, entonces, así que, por eso, lo que pasa, y|o? si, y? también, además, ojo,
        ahorita, todavía, por el momento, dispongo|disponemos de, cuento|contamos con, mi|nuestro domicilio, el precio, en total, me|nos queda(n), se vende(n)|remata(n), hay que, informes, interesad@, cualquier duda,
        me|nos encuentra(n)|encuentras|ubico|ubicamos, el|mi|nuestro taller|local está, la|mi|nuestra bodega|tienda|planta está`,
    none: `la|lo|las|los|le|les|me|te|que|no|ni|si|ya|cuando|donde ${SPEAKER}, como|por|que si, que|si yo|nosotros,
        lunes|martes|miércoles|jueves|viernes|sábado(s)|domingo(s) ${SPEAKER}`,
});

/** Divides run-on clauses into sentences, before the words with which people usually start one. */
export function punctuate(words: Word[]): Word[] {
    const starts = new Set<Word | undefined>();
    for (let first = 0, next = 0; first < words.length; first = next) {
        while (words[next]?.clause === words[first]?.clause) next++;
        if (next - first <= LONGEST_CLAUSE) continue;
        const clause = words.slice(first, next);
        let last = 0;
        for (const { at, value } of openers.findAll(clause)) {
            if (value === 'sentence' && at - last >= SHORTEST_SENTENCE) starts.add(clause[(last = at)]);
        }
    }

    let added = 0;
    for (const word of starts.size > 0 ? words : []) {
        if (starts.has(word)) added++;
        word.clause += added;
        word.sentence += added;
    }
    return words;
}

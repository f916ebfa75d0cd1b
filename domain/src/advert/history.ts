import { isMachinePart, isWholeMachine } from '../catalog';
import { mayMean } from '../search/mentions';
import {
    type Passage,
    type Span,
    holdsHead,
    leadUpTo,
    oneOf,
    restAfter,
    wordAfter,
    wordBefore,
    wordsOf,
} from './passage';
import { tellsOfPast } from './understood';

/** A shop may still hold new machines of the years after this one. */
const LAST_OLD_YEAR = 2022;
const FIRST_YEAR = 1900;

const isIt = oneOf('la las');
/** Past tenses that are spelled like a noun or a present. */
const isGetting = oneOf('traje trajimos compre compramos adquiri adquirimos consegui herede');
const hasOtherYears =
    oneOf(`garantia garantizada garantizado poliza experiencia mercado ramo oficio respaldan respaldo avalan
    trayectoria cumple cumplimos aniversario llevamos llevo tenemos somos vendiendo distribuyendo fabricando atendiendo sirviendo
    surtiendo equipando credito pagar plazo financiamiento hasta dura duran vida niños niñas edad partir
    pagos`);
const isOfItsKind = oneOf('modelo diseño sistema tipo');
const leadsToPart = oneOf('tiene el la las los');
const leadsToYear = oneOf('año años fabricacion');

/** "Cuchillas nuevas" on a line of its own: only an old machine has new parts. */
function isReplacedPart(passage: Passage, cue: Span): boolean {
    if (!passage.words[cue.at]?.text.startsWith('nuev') || isOfItsKind(wordAfter(passage.words, cue))) return false;
    const lead = leadUpTo(passage.words, cue.at);
    return (
        isWholeMachine(passage.goods) &&
        !holdsHead(passage, lead) &&
        mayMean(passage.mentionAt[lead.at + Number(leadsToPart(passage.words[lead.at]))], isMachinePart)
    );
}

/** "Cinco años de batalla", but not the years of a guarantee or of a shop. */
function isAge(passage: Passage, at: number): boolean {
    const { words, head } = passage;
    if (words[at]?.text !== 'años' || words[at - 1]?.type !== 'number' || at < (head?.mention.at ?? 0)) return false;
    const statement = { at: leadUpTo(words, at, 'sentence').at, next: restAfter(words, { next: at + 1 }).next };
    return !wordsOf(passage, statement).some(hasOtherYears);
}

/** Whether a machine has a past: an old year, something done to it ("la tuvimos"), or parts that are `calledNew`. */
export function hasHistory(passage: Passage, calledNew: Span[]): boolean {
    const { words } = passage;
    const isTold = words.some((word, at) => {
        if (word.type !== 'number' && word.text !== 'años' && !isIt(word)) return false;
        const isDate = leadsToYear(words[at - 1]) || !(wordBefore(words, { at }) ?? wordAfter(words, { next: at + 1 }));
        const year = isDate ? Number(word.text) : 0;
        const isDoneToIt =
            isIt(word) && (isGetting(words[at + 1]) || tellsOfPast(passage, { at: at + 1, next: at + 2 }));
        return isDoneToIt || isAge(passage, at) || (year >= FIRST_YEAR && year <= LAST_OLD_YEAR);
    });
    return isTold || calledNew.some((cue) => isReplacedPart(passage, cue));
}

import type { Kind } from '../listing/terms';
import { kindCues } from './cues/kind';
import { type Passage, type Span, wordAfter } from './passage';

/** "¿Felpa en Moroleón?" */
const BARE_QUESTION = /^[^$.!?]{1,80}\?[^\p{L}\d]*$/u;

export interface StatedKind {
    kind: Kind;
    /** The verb that says so, after which the goods are usually named. */
    verb?: Span;
}

/** Whether a message offers or asks, if it says. Where it has words of both, the first decides. */
export function statedKind({ text, words }: Passage): StatedKind | undefined {
    // A bare "me urge" says only that the writer is in a hurry.
    const cues = kindCues.findAll(words).filter((cue) => words[cue.next - 1]?.text !== 'urge' || wordAfter(words, cue));
    const first = (...names: string[]) => cues.find(({ value }) => names.includes(value));
    const verb = first('request', 'offer', 'seeksWork', 'seeksSewing', 'offersWork');
    const introduction = first('introduction');

    if (!verb) return BARE_QUESTION.test(text) ? { kind: 'request' } : undefined;
    if (verb.value === 'seeksWork' || (verb.value === 'seeksSewing' && first('ownWorkshop'))) return { kind: 'offer' };
    if (verb.value === 'offer') return { kind: 'offer', verb };
    // A request that comes after a price is an aside: "Recta $6,000, necesito que vengan por ella".
    const isPricedFirst = words.slice(0, verb.at).some((word) => word.text === '$');
    const isAside = isPricedFirst || (introduction && introduction.at < verb.at && words[verb.next]?.text === 'que');
    return isAside ? { kind: 'offer' } : { kind: 'request', verb };
}

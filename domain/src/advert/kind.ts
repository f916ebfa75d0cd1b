import type { Kind } from '../listing/terms';
import { kindCues } from './cues/kind';
import type { Passage, Span } from './passage';

/** "¿Felpa en Moroleón?" */
const BARE_QUESTION = /^[^$.!?]{1,80}\?[^\p{L}\d]*$/u;

export interface StatedKind {
    kind: Kind;
    /** The verb that says so, after which the goods are usually named. */
    verb?: Span;
}

/** Whether a message offers or asks, if it says. Where it has words of both, the first decides. */
export function statedKind({ text, words }: Passage): StatedKind | undefined {
    const cues = kindCues.findAll(words);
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

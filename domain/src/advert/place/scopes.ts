import type { Kind } from '../../listing/terms';
import type { Found } from '../../search/phrases';
import { type Passage, leadUpTo, oneOf, restAfter, sameClause, wordsOf } from '../passage';
import { tellsOfPast } from '../understood';
import type { Name } from './names';

/** Whether the places named at some point are the seller's or someone else's. */
export type Scope = 'here' | 'own' | 'elsewhere' | undefined;

const PIN = '📍';
const leadsToOthers = oneOf('un una otro otra procedencia origen');
const isDirection = oneOf('en a de');
const isSpeaker = oneOf('estoy estamos soy somos vivo vivimos aqui aca me nos se solo');
const isSending = oneOf(`envio envios envia enviamos mando manda mandamos surtimos sale salen entrego entregamos
    despachamos embarcamos atiendo atendemos trabajo trabajamos operamos vendo vendemos saludo saluda dia dias tardes noches hola`);
const isTowards = oneOf('a hasta hacia');

function scopeAfter(passage: Passage, { value: cue, at }: Found<string>, scope: Scope, kind?: Kind): Scope {
    // "Enviamos desde León", but not "llegó desde León".
    if (cue === 'origin') {
        const lead = wordsOf(passage, leadUpTo(passage.words, at, 'sentence'));
        const isSent =
            lead.length > 0 ? lead.some(isSending) : !tellsOfPast(passage, restAfter(passage.words, { next: at + 1 }));
        return isSent ? 'here' : 'elsewhere';
    }
    if (cue === 'collection')
        return kind === 'request' || passage.head?.subcategory?.category === 'services' ? 'elsewhere' : 'here';
    if (cue === 'destination') return kind === 'request' ? 'own' : 'elsewhere';
    if (cue === 'own') return scope ?? cue;
    if (cue === 'here' || cue === 'elsewhere') return cue;
    if (cue === 'aside' || cue === 'away' || cue === 'remote') return 'elsewhere';
    if (cue === 'area') return scope === 'elsewhere' ? scope : 'here';
    return cue === 'none' ? undefined : scope;
}

/** The scope of each word. A cue holds until the next one, or to the end of its sentence or its list of places. */
export function findScopes(
    passage: Passage,
    cueAt: (Found<string> | undefined)[],
    nameAt: (Name | undefined)[],
    kind?: Kind,
): Scope[] {
    const { words } = passage;
    let scope: Scope;
    let isList = false;
    let hasDestination = false;
    let isAside = false;
    const isRemote = (at: number) =>
        (cueAt[at - 1] ?? cueAt[at - 2])?.value === 'remote' && sameClause(words, at - 1, at) && !isSpeaker(words[at]);
    return words.map((word, at) => {
        const before = words[at - 1];
        if (word.sentence !== before?.sentence) {
            // The lines under "Entregas en:" list delivery points.
            const isAnnounced = isDirection(before) || /:|👇|⬇/u.test(word.gap);
            isList = (isList || isAnnounced) && (nameAt[at] !== undefined || word.text === PIN);
            if (!isList && before?.text !== PIN) scope = undefined;
        } else if (scope === 'elsewhere' && !hasDestination && word.gap.includes(',')) {
            // "No hago envíos, Toluca"
            scope = undefined;
        }
        if (isAside && scope === 'elsewhere' && word.clause !== before?.clause && !nameAt[at - 1]) scope = undefined;
        hasDestination ||= isDirection(word) || nameAt[at] !== undefined;

        const cue = cueAt[at];
        const isBullet = isList && scope && word.text === PIN;
        // In "podemos ir a verla" it is the writer who travels.
        const isErrand = before?.text === 'a' && cueAt[at - 2]?.value === 'elsewhere' && cue?.value === 'here';
        // "Viene de una planta en Puebla"
        const isAnothers = scope === 'elsewhere' && (leadsToOthers(before) || isRemote(at));
        if (cue?.at === at && !isBullet && !isErrand && !isAnothers && cue.next >= (nameAt[at]?.next ?? 0)) {
            const isIdle = cue.value === 'origin' && !nameAt[cue.next];
            const next: Scope = isIdle ? scope : scopeAfter(passage, cue, scope, kind);
            hasDestination &&= next === scope;
            isAside = (cue.value === 'aside' || cue.value === 'remote') && (isAside || scope !== 'elsewhere');
            scope = next;
        } else if (!cue && !scope && nameAt[at + 1] && isTowards(word) && before?.text !== 'frente') {
            // Whatever the verb, one goes or sends to a place where one is not.
            scope = 'elsewhere';
            isAside = true;
        }
        return scope;
    });
}

import type { Kind } from '../../listing/terms';
import type { Found } from '../../search/phrases';
import type { Word } from '../../search/words';
import { oneOf } from '../passage';
import type { Name } from './names';

/** Whether the places named at some point are the seller's or someone else's. */
export type Scope = 'here' | 'own' | 'elsewhere' | undefined;

const PIN = '📍';
const leadsToOthers = oneOf('un una otro otra procedencia origen');
const isDirection = oneOf('en a de');

function scopeAfter(cue: string, scope: Scope, isBeforeName: boolean, kind?: Kind): Scope {
    if (cue === 'collection') return kind === 'request' ? 'elsewhere' : 'here';
    if (cue === 'destination') return kind === 'request' ? 'own' : 'elsewhere';
    if (cue === 'own') return scope ?? cue;
    if (cue === 'here' || cue === 'elsewhere') return cue;
    if (cue === 'aside') return 'elsewhere';
    if (cue === 'area') return scope === 'elsewhere' ? scope : 'here';
    if (cue === 'origin' && isBeforeName) return 'here';
    return cue === 'none' ? undefined : scope;
}

/** The scope of each word. A cue holds until the next one, or to the end of its sentence or its list of places. */
export function findScopes(
    words: Word[],
    cueAt: (Found<string> | undefined)[],
    nameAt: (Name | undefined)[],
    kind?: Kind,
): Scope[] {
    let scope: Scope;
    let isList = false;
    let hasDestination = false;
    let isAside = false;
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
        const isAnothers = scope === 'elsewhere' && leadsToOthers(before);
        if (cue?.at === at && !isBullet && !isErrand && !isAnothers && cue.next >= (nameAt[at]?.next ?? 0)) {
            const next = scopeAfter(cue.value, scope, nameAt[cue.next] !== undefined, kind);
            hasDestination &&= next === scope;
            isAside = cue.value === 'aside' && (isAside || scope !== 'elsewhere');
            scope = next;
        }
        return scope;
    });
}

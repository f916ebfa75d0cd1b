import { hidePhones } from '../input/hidePhones';
import { DESCRIPTION_MAX } from '../listing/terms';
import { cleanParagraphs } from '../text';

const CHAT_HEADER = /^(?:\[[\d/:.,\sapm-]{8,32}\]|\d\d?\/\d\d?\/\d{2,4},? [\d:.\sapm]{4,14}-) ?(?:[^:\n]{1,40}: )?/gim;
const FORWARDED = /^\W{0,4}(?:reenviado(?: muchas veces)?|forwarded(?: many times)?)\W{0,3}$/gim;
const STRUCK_OUT = /~(?=\S)[^~\n]{1,80}~/g;
const SPACED_OUT = /(?:\p{Lu} ){3,30}\p{Lu}(?![\p{L}\d])/gu;
const MARKUP = /[*`]+|^> /gm;
const ITALICS = /(^|[^\p{L}\d_])_+|_+(?![\p{L}\d_])/gu;

const LONGEST_MESSAGE = DESCRIPTION_MAX * 2;

/** A longer paste is cut between sentences, so that no price loses its last digits or its "la gruesa". */
function readablePart(pasted: string): string {
    if (pasted.length <= LONGEST_MESSAGE) return pasted;
    const pause = Math.max(pasted.lastIndexOf('\n', LONGEST_MESSAGE), pasted.lastIndexOf('. ', LONGEST_MESSAGE));
    return pasted.slice(0, pause > DESCRIPTION_MAX ? pause : LONGEST_MESSAGE);
}

/** "F O R R O" is a word, where "S M L X" and the end of "TIPO A B C" are not. */
const closedUp = (letters: string, at: number, text: string) =>
    /.[AEIOU]/.test(letters) && !/\p{L}/u.test(text[at - 1] ?? '') ? letters.replace(/ /g, '') : letters;

/** The message as its readers saw it: no chat headers, no markup, no struck-out text and no phones. */
export function cleanMessage(pasted: string): string {
    const text = cleanParagraphs(readablePart(pasted))
        .replace(SPACED_OUT, closedUp)
        .replace(/[^\S\n]{2,}|[^\S\n ]/g, ' ')
        .replace(CHAT_HEADER, '')
        .replace(FORWARDED, '')
        .replace(STRUCK_OUT, '')
        .replace(MARKUP, '')
        .replace(/_+/g, '_')
        .replace(ITALICS, '$1');
    return hidePhones(text)
        .replace(/ {2,}/g, ' ')
        .replace(/ \n ?|\n /g, '\n')
        .replace(/\n{3,}/g, '\n\n')
        .trim();
}

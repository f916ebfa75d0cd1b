import { hidePhones } from '../input';
import { DESCRIPTION_MAX } from '../listing';
import { cleanParagraphs, cutText } from '../text';

const CHAT_HEADER =
    /^(?:\[[\d/:.,\sapm-]{8,32}\]|\d\d?\/\d\d?\/\d{2,4},? [\d:.\sapm]{4,14}-) ?(?:[^:\n]{1,40}: )?|^\W{0,4}(?:reenviado(?: muchas veces)?|forwarded(?: many times)?)\W{0,3}$/gim;
const STRUCK_OUT = /~(?=\S)([^~\n]{1,80})~/g;
const MARKUP = /[*`]+|(?<![\p{L}\d])_+|_+(?![\p{L}\d])|^> /gmu;

/** The message as its readers saw it: no chat headers, no markup, no struck-out text and no phones. */
export function cleanMessage(pasted: string): string {
    const text = cleanParagraphs(cutText(pasted.slice(0, DESCRIPTION_MAX * 4), DESCRIPTION_MAX * 2))
        .replace(/[^\S\n]+/g, ' ')
        .replace(CHAT_HEADER, '')
        .replace(STRUCK_OUT, '')
        .replace(MARKUP, '');
    return hidePhones(text)
        .replace(/ +/g, ' ')
        .replace(/ ?\n ?/g, '\n')
        .replace(/\n{3,}/g, '\n\n')
        .trim();
}

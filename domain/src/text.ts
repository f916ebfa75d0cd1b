/** Lower case without accents. The ñ stays, since paño is not pano. */
export function foldText(text: string): string {
    if (!/[^ -~]/.test(text)) return text.toLowerCase();
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/n\u0303/g, 'ñ')
        .replace(/[\u0300-\u036f]/g, '');
}

export const countCharacters = (text: string) => Array.from(text).length;

/** Cuts by code point, so that no emoji is left in halves. */
export function cutText(text: string, max: number): string {
    if (text.length <= max) return text;
    let end = 0;
    for (let count = 0; count < max && end < text.length; count++)
        end += Number(text.codePointAt(end)) > 0xffff ? 2 : 1;
    return text.slice(0, end);
}

// Controls, lone surrogates, and the invisible marks that chat apps add to copied text.
const UNPRINTABLE = /(?![\t\n])[\p{Cc}\p{Cs}\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/gu;

// Word processors and note apps have line breaks of their own.
const LINE_BREAK = /\r\n?|[\f\v\u0085\u2028\u2029]/g;

export function cleanParagraphs(text: string): string {
    return text.replace(LINE_BREAK, '\n').replace(UNPRINTABLE, '').normalize('NFC').trim();
}

export const cleanLine = (text: string) => cleanParagraphs(text).replace(/\s+/g, ' ');

export const capitalized = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** The words of a list's filter, each of which a row must contain. */
export const foldedWords = (text: string) => foldText(text).split(' ').filter(Boolean);

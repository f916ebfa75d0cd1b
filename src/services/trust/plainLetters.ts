import { remove as replaceConfusables } from 'confusables';

/** Lower case without accents or invisible marks, and with letters of other alphabets turned into the Latin ones that they look like. */
export const plainLetters = (text: string) =>
    text
        .normalize('NFKD')
        .replace(/[\p{M}\p{Cf}]/gu, '')
        .replace(/(?![a-z])\p{L}/giu, (letter) => replaceConfusables(letter))
        .toLowerCase();

import { hidePhones, parseAmount, parseEmail, parsePhone, parseRfc, readAdvert } from '@mercado-textil/domain';

const READERS = { parseAmount, parsePhone, parseEmail, parseRfc, hidePhones, readAdvert };

/** What each of the domain's readers makes of each text. */
export const readTexts = (texts: string[]) =>
    texts.map((text) => ({
        text,
        ...Object.fromEntries(Object.entries(READERS).map(([name, read]) => [name, read(text)])),
    }));

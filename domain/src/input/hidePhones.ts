export const HIDDEN_PHONE = '•••';

// Each pass marks characters as hidden or kept on a same-length copy of the text, called its shadow.
const HIDDEN = '\ue000';
const KEPT = '\ue001';
const mark = (text: string, as: string) => as.repeat(text.length);

const GAP = '[ ()./_*·~-]';
const COUNTRY = `(?:\\(?(?:\\+ ?|00)?52${GAP}{0,3}(?:1${GAP}{0,3})?|(?:\\+1|\\(?04[45]|\\(?01)${GAP}{0,3})?`;
const pattern = (source: string) => new RegExp(source, 'gi');

const CHAT_LINK =
    /(?:https?:\/\/)?(?:(?:www\.)?wa\.me\/(?:c\/)?|(?:\w{3}\.)?whatsapp(?:\.com|:\/)\/send\/?\?phone=)\S+/gi;
const CODE_WORD =
    '(?:c[oó]d(?:igo)?|clave|folio|sku|ean|upc|gu[ií]a|pedimento|serial|[sp]/n|n/p|part (?:number|no)|(?:no|n[uú]m(?:ero)?|n[°º])\\.? (?:de )?(?:parte|serie|pieza|modelo))';
// These also end ordinary phrases, such as "último modelo", so they mark only a number without spaces as a code.
const LOOSE_CODE_WORD = '(?:serie|parte|mod(?:elo?)?|ref(?:erencia)?|art(?:[ií]culo)?)';
const CODE = pattern(
    `\\b(?:${CODE_WORD}[ .:#]{0,4}(?:\\d ?){9}\\d(?! ?\\d)|(?:${CODE_WORD}|${LOOSE_CODE_WORD})[ .:#]{0,4}(?:[a-z]{1,4}-?)?\\d[\\d./-]{7,24})`,
);
const NOT_A_LABEL = /(?:cualquier|toda|otra|[uú]ltimo|\ben) $/i;
const CALL_WORD =
    '(?:tel|tel[eé]fono|cel|celular|wh?ats?(?: ?app?)?|[gw]uat?sapp?|wasap|wsp|wpp|informes|inf|info|ll[aá]m[ae][a-z]{0,4}|m[aá]rca(?:me|nos|r)|contacto)s?';
const LOCAL =
    '(?!20[0-3]\\d-20[0-3]\\d)(?:\\d{7,8}|\\d{3,4}[ .-]\\d{4}|\\d{2,4}[ .-]\\d\\d[ .-]\\d\\d|\\d\\d?(?:[ .-]\\d\\d){3})(?![ .-]{0,3}\\d)';
const LOCAL_AFTER_CALL_WORD = pattern(
    `${CALL_WORD}[ .:]{0,4}(?:(?:al|el|en el|es|fijo)[ :]{1,2})?${LOCAL}(?:(?: [oyó/] |, )${LOCAL}){0,3}`,
);
const MONEY = /\$ ?\d{1,7}(?:[.,]\d{3}){0,2}(?:\.\d\d)?(?!\d)/g;
const DATE =
    /(?:[0-3]?\d([./-])[01]?\d\1(?:19|20)\d\d|(?:19|20)\d\d([./-])[01]\d\2[0-3]\d|[0-3]?\d\/[01]?\d\/\d\d)(?![./-]?\d)/g;
const USUAL_SHAPE = pattern(
    `${COUNTRY}\\(?(?:[2-9]\\d{9}|(?:5[56]|33|81)[\\s,()./_-]{0,5}\\d{4}[\\s,./_-]{0,5}\\d{4}|[2-9]\\d\\d${GAP}{0,3}\\d{3}${GAP}{0,3}\\d{4})(?!\\d)`,
);
const FIGURE = /(?:\d{1,3}(?:[.,]\d{3}){1,2}(?:[.,]\d\d)?|\d{1,5}[.,/:]\d\d?)(?![.,/:]?\d)/g;
const MEASURE =
    /\d{1,6} ?(?:%|(?:m|mts?|metros|cms?|mm|kgs?|kilos|grs?|oz|pzas?|piezas|rollos|pesos|mil|rpm|v|hilos|x(?= ?\d))\b)|\d{3,5}[a-z]/gi;
const MODEL = /[a-z]-?\d{3,5}(?!\d)/gi;
const DIGIT_RUN = pattern(`\\+?\\(?\\d+(?:${GAP}{1,5}\\d+)*`);
const LIST_LABEL =
    /(?:tallas?|medidas?|calibres?|n[uú]meros|anchos?|largos?|colores|tonos)(?: [a-z]{1,12})?[ :(]{0,3}$/i;
const CALL_LABEL = new RegExp(`\\b${CALL_WORD}[ .:]{0,4}(?:al )?$`, 'i');
const LARGEST_SIZE = 54;
/** Ten digits that could be dialled, with any of the prefixes in use now or until 2019. */
const DIALLABLE = /^(?:(?:00)?521?|04[45]|01)?[2-9]\d{9}$/;
const CONTEXT_LENGTH = 30;
const MOST_PASSES = 4;

const keep = (match: string) => mark(match, KEPT);
const hide = (match: string) => mark(match, HIDDEN);
const contextBefore = (text: string, at: number) => text.slice(Math.max(0, at - CONTEXT_LENGTH), at);

/** `replace` with a negative lookbehind, which Safari before 16.4 cannot parse. */
function replaceUnlessAfter(text: string, before: RegExp, wanted: RegExp, change: (match: string) => string): string {
    let changed = '';
    let copied = 0;
    for (let match = wanted.exec(text); match; match = wanted.exec(text)) {
        if (before.test(contextBefore(text, match.index))) {
            wanted.lastIndex = match.index + 1;
        } else {
            changed += text.slice(copied, match.index) + change(match[0]);
            copied = wanted.lastIndex;
        }
    }
    return changed + text.slice(copied);
}

function shadowOf(text: string): string {
    return text
        .replace(/[\ue000\ue001]/g, '#')
        .replace(/[\uff01-\uff5e\u{1d7ce}-\u{1d7ff}\u2460-\u2468\u24ea]/gu, (sign) =>
            sign.normalize('NFKC').padEnd(sign.length, '_'),
        )
        .replace(/[\u2010-\u2015\u2212]/g, '-')
        .replace(/(\d)(\ufe0f?\u20e3)/g, (_match, digit: string, keycap: string) => digit + mark(keycap, '_'))
        .replace(/[^\S\n]|[\u200b-\u200d]|\ufe0f/g, ' ');
}

/** Sizes, a range, round amounts or codes of one width: numbers that stand in a row without being one number. */
function isList(groups: string[]): boolean {
    const values = groups.map(Number);
    const steps = values.slice(1).map((value, index) => value - (values[index] ?? 0));
    const irregular = (largest: number) => steps.filter((step) => step < 1 || step > largest).length;
    const isOrdered = steps.every((step) => step > 0) || steps.every((step) => step < 0);
    const widths = new Set(groups.map((group) => group.length));
    const isOneWidth = (width: number) => widths.size === 1 && widths.has(width);
    if (groups.length < 2 || groups.some((group) => /^0\d{2}|^00|\d{7}/.test(group))) return false;
    if (isOrdered && groups.every((group) => /[05]$|99$/.test(group))) return true;
    if (isOneWidth(3) || isOneWidth(4)) return true;
    if (groups.length < 4) return false;
    return (isOrdered && steps.every((step) => Math.abs(step) <= 12)) || (!isOneWidth(1) && irregular(4) <= 1);
}

/** Hides a run that is one phone, or each phone within a longer run. */
function hideInRun(run: string, before: string): string {
    const found = [...run.matchAll(/\d+/g)];
    const groups = found.map(([digits]) => digits);
    const isSizes = (part: string[]) => LIST_LABEL.test(before) && part.every((group) => Number(group) <= LARGEST_SIZE);
    const isPhone = (part: string[]) => CALL_LABEL.test(before) || !(isList(part) || isSizes(part));
    const whole = groups.join('');
    if (whole.length < 10) return run;
    if (whole.length <= 13) {
        if (run.startsWith('+') || CALL_LABEL.test(before)) return hide(run);
        if (!isPhone(groups)) return run;
        if (DIALLABLE.test(whole)) return hide(run);
    }

    const shadow = run.split('');
    for (let end = groups.length; end > 0; end--) {
        let start = end;
        let digits = '';
        while (start > 0 && digits.length < 10) digits = `${groups[--start]}${digits}`;
        if (!/^(?:[2-9]\d{9}){1,2}$/.test(digits) || !isPhone(groups.slice(start, end))) continue;
        const last = found[end - 1];
        shadow.fill(HIDDEN, found[start]?.index, last && last.index + last[0].length);
        end = start + 1;
    }
    return shadow.join('');
}

function markPhones(text: string): string {
    let shadow = shadowOf(text).replace(CHAT_LINK, hide);
    shadow = replaceUnlessAfter(shadow, /[a-z]$/i, LOCAL_AFTER_CALL_WORD, (call) => call.replace(/\d.*/, hide));
    shadow = replaceUnlessAfter(shadow, NOT_A_LABEL, CODE, keep).replace(MONEY, keep);
    shadow = replaceUnlessAfter(shadow, /\d[./-]?$/, DATE, keep);
    shadow = replaceUnlessAfter(shadow, /\d$/, USUAL_SHAPE, (number) =>
        /^\d\d0 +\d\d0 +\d\d00$/.test(number) ? number : hide(number),
    );
    shadow = replaceUnlessAfter(shadow, /\d[.,/:]?$/, FIGURE, keep);
    shadow = replaceUnlessAfter(shadow, /\d$/, MEASURE, keep).replace(MODEL, keep);
    return shadow.replace(DIGIT_RUN, (run, at: number, whole: string) => hideInRun(run, contextBefore(whole, at)));
}

function hideOnce(text: string): string {
    let masked = '';
    let copied = 0;
    for (const phone of markPhones(text).matchAll(/\ue000+/g)) {
        const end = phone.index + phone[0].length;
        const bracket = /^\([^)]*$/.test(text.slice(phone.index, end)) ? '(' : '';
        masked += text.slice(copied, phone.index) + bracket + HIDDEN_PHONE;
        copied = end + (/^(?:\ufe0f?\u20e3|[\udc00-\udfff])/.exec(text.slice(end, end + 2))?.[0].length ?? 0);
    }
    return masked + text.slice(copied);
}

/** Masks the phone numbers in a text that others will read, in time proportional to its length. */
export function hidePhones(text: string): string {
    // Masking changes what stands next to the numbers that remain, so they are looked at again.
    for (let pass = 0; pass < MOST_PASSES; pass++) {
        const masked = hideOnce(text);
        if (masked === text) break;
        text = masked;
    }
    return text;
}

const CODE_LABEL = 'SKU ';

/** The same for a field that holds a code, such as a model: the field's name is the code's label. */
export const hidePhonesInCode = (text: string) => hidePhones(CODE_LABEL + text).slice(CODE_LABEL.length);

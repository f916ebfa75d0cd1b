import { fitsPlaces } from '../amounts';
import { parseAmount } from '../input';
import {
    type AttributeKey,
    type AttributeValue,
    type Attributes,
    type Category,
    type Kind,
    attributesFor,
} from '../listing';
import { type Passage, everyMatch, words } from './passage';
import { properNames } from './title';

const BRAND = words`\b(?:juki|jack|brother|zoje|typical|singer|futura|siruba|pegasus|yamato|rimoldi|kansai|reece|pfaff|adler|consew|janome|bernina
    |tajima|barudan|swf|ricoma|melco|feiya|eastman|gerber|lectra|epson|mimaki|roland|stoll|lonati|picanol|tonello)\b`;
const MODEL = words`(?:(?<!para )${BRAND} (?:mod(?:elo)?\.? )?|\bmodelo:? )((?:[a-z]{1,4}-?|(?:ddl|mo|lh|lk|lbh) )?\d{1,4}[a-z\d-]{0,10})(?![\d.,]\d| ?(?:hilos|agujas|cabez|mil\b|pesos|pulg|v\b|volt))`;
const COLOR = words`\b(?:azul (?:marino|rey|cielo)|verde (?:militar|botella|bandera)|gris (?:oxford|jaspe|perla)|negr[oa]|blanc[oa]|roj[oa]|azul|marino|verde|gris|beige|caqui|kaki|cafe|rosa|vino|amarill[oa]|naranja|morad[oa])(?=s?\b)`;
const FIBER =
    /\d{1,3} ?% ?(?:de )?(?:algodon|poliester|elastano|spandex|l[iy]cra|nylon|lino|lana|rayon|viscosa|acrilico|seda)/;
const NUMBER = /\d[\d,.]{0,9}(?<![,.])(?: mil)?/;

/** The one thing that a pattern finds, as it was written. Two different finds leave it unsure. */
function only({ written, folded }: Passage, pattern: RegExp): string | undefined {
    const finds = everyMatch(folded, pattern).map(({ 0: whole, index, ...groups }) => {
        const part = groups[1] ?? groups[2] ?? whole;
        const start = index + whole.lastIndexOf(part);
        return written.slice(start, start + part.length).toLowerCase();
    });
    return new Set(finds).size === 1 ? finds[0] : undefined;
}

function amountIn(passage: Passage, pattern: RegExp): number | undefined {
    const parsed = parseAmount(only(passage, pattern) ?? '');
    return 'value' in parsed && parsed.value > 0 ? parsed.value : undefined;
}

function readWidth(passage: Passage): number | undefined {
    const width = amountIn(
        passage,
        /\bancho(?: de|:)? (\d{1,3}(?:[.,]\d\d?)?)(?!\d| ?(?:"|pulg))|(?<![\d$.,])(\d{1,3}(?:[.,]\d\d?)?) ?(?:m|mts?|metros|cms?)?\.? de ancho/,
    );
    if (width === undefined || width < 4) return width;
    return width >= 80 && Number.isInteger(width) ? width / 100 : undefined;
}

const capitalized = (text?: string) => text?.replace(/^./, (letter) => letter.toUpperCase());

const READERS: Partial<Record<AttributeKey, (passage: Passage) => AttributeValue | undefined>> = {
    brand: (passage) => properNames().get(only(passage, words`(?<!para )${BRAND}`) ?? ''),
    model: (passage) =>
        only(passage, MODEL)
            ?.toUpperCase()
            .replace(/^(?:\d\d?|20[0-3]\d|110|220)$/, ''),
    voltage: (passage) =>
        only(passage, /\b(110|220|440) ?(?:v|volts?|voltios)\b|\b(?:luz|corriente|voltaje):? (110|220|440)\b/),
    composition: (passage) => only(passage, words`${FIBER}(?:[ ,/y]{1,3}${FIBER})?`),
    width: readWidth,
    weight: (passage) => only(passage, /(?<![\d.])\d{1,3}(?:\.\d\d?)? ?(?:oz|onzas|g|grs?|gramos|gsm)\b/),
    color: (passage) => capitalized(only(passage, COLOR)),
    size: (passage) => only(passage, /(?<![\d./]|\d(?:,| y| a) )\d{1,3}(?:\.\d)? ?(?:cm|mm)\b(?! de ancho)/),
    weeklyCapacity: (passage) =>
        amountIn(passage, words`(?<![$\d,.]|\d a )(${NUMBER}) (?:(?!mil )[a-z]+ )?(?:(?:por|a la|x) semana|semanales)`),
    minimumOrder: (passage) =>
        amountIn(
            passage,
            words`\bminim[oa](?: de compra)?(?: de|:)? (${NUMBER})(?![\d,.]*(?: mil)? (?:pesos|docenas|gruesas|millares|cajas|rollos?))`,
        ),
    shipsNationwide: ({ folded }) =>
        /(?<!\bno (?:hago |hay |hacemos )?|sin )\benvi[a-z]+ (?:gratis )?(?:a tod[oa] (?:mexico|el pais|la republica)|nacional)/.test(
            folded,
        ),
    givesInvoice: ({ folded }) =>
        /\bfactur/.test(folded) && !/\b(?:no|sin) (?:[a-z]+ ){0,2}factur|factura original/.test(folded),
};

/** The attributes of the category that a message states plainly. */
export function readAttributes(passage: Passage, category: Category, kind: Kind): Attributes | undefined {
    const stated = attributesFor(category, kind).flatMap((attribute) => {
        const value = READERS[attribute.key]?.(passage);
        const fits =
            attribute.type !== 'number' ||
            (Number(value) <= attribute.max && fitsPlaces(Number(value), attribute.places));
        return value && fits ? [[attribute.key, value] as const] : [];
    });
    return stated.length > 0 ? Object.fromEntries(stated) : undefined;
}

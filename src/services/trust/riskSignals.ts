import { RISK_SIGNALS, type RiskSignal } from '@mercado-textil/domain';
import { asWritten } from '../accounts/ownPhones';
import { excerptsOf, searchable } from './excerpts';

export interface Finding {
    signal: RiskSignal;
    /** What makes two findings the same: the account's digits, the link's host, or the words that ask. */
    evidence: string;
    /** The words around it, as they were written. Phone numbers are not masked in it yet. */
    excerpt: string;
}

interface Match {
    evidence: string;
    start: number;
    end: number;
}

const CONTEXT_LENGTH = 60;
const before = (text: string, at: number) => text.slice(Math.max(0, at - CONTEXT_LENGTH), at);
const after = (text: string, at: number) => text.slice(at, at + CONTEXT_LENGTH);
const matchesOf = (text: string, pattern: RegExp): Match[] =>
    Array.from(text.matchAll(pattern), ({ 0: evidence, index }) => ({
        evidence,
        start: index,
        end: index + evidence.length,
    }));

const DIGIT_RUN = /\d+(?:[ ._*/-]{1,3}\d+)*/g;
const BANK_LABEL =
    /\b(?:clabe|interbancaria|cuenta|cta|tarjeta|spei|bbva|bancomer|banamex|banorte|santander|hsbc|scotiabank|azteca|(?:ban)?coppel|inbursa|saldazo|spin|account|card)\b(?:[ .:#\n-]{1,4}(?:no|num|numero|number|es|de|debito|bancaria))*[ .:#\n-]{0,5}$/;
const CODE_LABEL = /\b(?:serie|serial|sku|codigo|parte|pedimento|guia|folio|lote|modelo)\b[ .:#]{0,4}$/;

const checksum = (digits: string, weigh: (digit: number, at: number) => number) =>
    Array.from(digits, Number).reduce((sum, digit, at) => sum + weigh(digit, at), 0) % 10;
const isClabe = (digits: string) =>
    digits.length === 18 && checksum(digits, (digit, at) => digit * (at === 17 ? 1 : ([3, 7, 1][at % 3] ?? 0))) === 0;
const isCard = (digits: string) =>
    /^[2-5]\d{15}$/.test(digits) &&
    checksum(digits, (digit, at) => (at % 2 ? digit : digit * 2 - (digit > 4 ? 9 : 0))) === 0;

/** Sizes, gauges and colour codes stand in rising rows, and one row in ten passes a check digit by chance. */
const isRisingRow = (groups: string[]) =>
    groups.length >= 4 && groups.every((group, at) => at === 0 || Number(group) > Number(groups[at - 1]));

/** An account may be followed or preceded by another number, such as the amount. */
function accountIn(groups: string[]): string | undefined {
    const candidates = [groups, groups.slice(1), groups.slice(0, -1)].filter((part) => !isRisingRow(part));
    return (
        groups.find((group) => /^(?:\d{18}|[45]\d{15})$/.test(group)) ??
        candidates.map((part) => part.join('')).find((digits) => isClabe(digits) || isCard(digits))
    );
}

function findBankNumbers(text: string): Match[] {
    return matchesOf(text, DIGIT_RUN).flatMap((run) => {
        const groups = run.evidence.split(/\D+/);
        const digits = groups.join('');
        if (digits.length < 10) return [];
        const label = before(text, run.start);
        if (BANK_LABEL.test(label) && !isRisingRow(groups)) return { ...run, evidence: digits.slice(0, 18) };
        const account = accountIn(groups);
        const isCode = CODE_LABEL.test(label) && !isClabe(digits);
        return account && !isCode ? { ...run, evidence: account } : [];
    });
}

const AMOUNT = String.raw`(?:\$ ?\d|\d{1,3} ?%|\d[\d,]{2,8}(?![\d,]| ?(?:ml|l|lts?|litros|m2?|mts?|metros|kg|kilos|rollos|piezas)\b)|la mitad)`;
const ASKS_IN_ADVANCE = new RegExp(
    String.raw`\b(?:${[
        String.raw`anticipos?\b|enganche\b(?! (?:de|para) (?!\d|\$)| rapido| metalico)`,
        String.raw`(?:por|pago|pagos) (?:adelantado|anticipado)s?\b|(?:un|de|con|pido|requiere) adelanto\b|adelanto del? ${AMOUNT}`,
        String.raw`(?:se )?(?:apart|separ|reserv)[a-z]{1,6} (?:[a-z]{1,8} ){0,3}?(?:con|desde) (?:solo |tan solo |el |un )?(?:${AMOUNT}|deposito|transferencia)`,
        String.raw`(?:deposit(?:a|e|as|es|en|ar|ando)|transfier[ea]s?)(?:me|nos)\b|deposit(?:a|e|as|es|en|ar|ando)\b(?! (?:el|la|los|las) (?!\d|mitad|dinero|pago|total))`,
        String.raw`(?:transfier[ea]s?|transferir) (?:el )?(?:${AMOUNT}|primero|antes)`,
        String.raw`(?:previo|previa|solo|unicamente|primero|requiere|pido|pide|pedimos|tras|confirmar|recibir) (?:con |por |el |la |un |su |tu )?deposito\b`,
        String.raw`(?:previo|previa|primero) (?:el |la )?(?:pago|transferencia)\b|(?:pago|transferencia) previ[oa]\b`,
        String.raw`deposito (?:del? ${AMOUNT}|previo|inicial|(?:en|de) garantia|(?:en|al?|por) (?:el )?oxxo|a (?:la|mi) (?:cuenta|tarjeta)|para (?:apartar|separar|reservar|enviar|el envio))`,
        String.raw`(?:pag[ao]s?|pagar) (?:primero|antes del? (?:envio|enviar))|\d{1,3} ?% (?:de deposito|para (?:apartar|iniciar|empezar|arrancar))`,
        String.raw`apart[a-z]{1,4} con menos de|(?<=^|\n|[.,] )deposito:? \$ ?\d`,
        String.raw`deposits?\b|down payment|(?:pay|paid|payment) (?:in advance|up ?front|first)|advance payment`,
    ].join('|')})`,
    'g',
);
/** "Sin anticipo" and "no pido ningún depósito" ask for nothing, and neither does a buyer's "doy anticipo". */
const NOT_ASKING =
    /\b(?:sin|ni|cero|nunca|jamas|nada de|without|never|no(?! (?:se )?(?:envi|entreg|apart|trabaj|surt)\w* sin)|doy|damos|ofrezco|ofrecemos|pagamos)(?: (?:se|te|le|les|hay|de|el|un|ningun|dar|des|hacer|hagas|necesidad|pid\w+|ped\w+|requ\w+|cobr\w+|manej\w+|solicit\w+|necesit\w+|acept\w+|pag\w+|\d{1,3} ?%)){0,4} ?$/;
/** "No se envía sin anticipo" does ask. */
const DOUBLE_NEGATIVE = /\bno [a-z ]{1,30} sin (?:el |un )?$/;
const NEGATED_AFTER = /^ (?:no (?:se |es )?(?:req|neces|pid)|not (?:required|needed))/;

function findDeposits(text: string): Match[] {
    return matchesOf(text, ASKS_IN_ADVANCE)
        .filter(({ start, end }) => {
            const lead = before(text, start);
            return DOUBLE_NEGATIVE.test(lead) || !(NOT_ASKING.test(lead) || NEGATED_AFTER.test(after(text, end)));
        })
        .map((match) => ({ ...match, evidence: match.evidence.replace(/[\d,]+/g, '#') }));
}

const LABEL = '[a-z0-9][a-z0-9-]{0,62}';
const HOST = String.raw`(?:${LABEL}\.){1,5}`;
// People leave out the space after a full stop, so an ending that is also a word counts only with a path after it.
const LINK = new RegExp(
    String.raw`(?<=https?://)[^\s/?#]{1,200}|(?<![\w@.-])(?:${[
        String.raw`www\.${HOST}[a-z]{2,12}\b`,
        String.raw`${HOST}(?:com|net|org|mx|shop|store|site|online|xyz|biz)\b(?![\w.-]{0,30}@)`,
        String.raw`${HOST}(?:ly|me|ee|gl|gd|la|co|io|to|cc|app|link|page|info|top|club|vip)(?=/[\w@+])`,
        String.raw`${LABEL} ?(?: punto |\(punto\)|\[\.\]|\(\.\)| \. ?) ?(?:com|mx)\b`,
    ].join('|')})`,
    'g',
);
/** Links to a chat with one number, which are masked as the number is. */
const CHAT_HOSTS = ['wa.me', 'api.whatsapp.com', 'web.whatsapp.com'];

function findOutsideLinks(text: string, ownHost: string): Match[] {
    const bare = (host: string) => host.replace(/^www\.|[.,;)]$/g, '');
    return matchesOf(text, LINK)
        .map((match) => ({ ...match, evidence: bare(match.evidence) }))
        .filter(({ evidence }) => evidence !== bare(ownHost) && !CHAT_HOSTS.includes(evidence));
}

const FINDERS = { bank_number: findBankNumbers, deposit: findDeposits, outside_link: findOutsideLinks };

function findMatches(written: string, publicUrl: string) {
    const text = searchable(written);
    const { host } = new URL(publicUrl);
    return RISK_SIGNALS.flatMap((signal) => FINDERS[signal](text, host).map((match) => ({ ...match, signal })));
}

/** The requests for a deposit, bank numbers and links to sites other than `publicUrl` that a text holds. */
export function findRisks(written: string, publicUrl: string): Finding[] {
    const matches = findMatches(written, publicUrl);
    if (matches.length === 0) return [];
    const excerptAt = excerptsOf(written);
    return matches.map(({ signal, evidence, ...range }) => ({ signal, evidence, excerpt: excerptAt(range) }));
}

export const signalsIn = (text: string, publicUrl: string): RiskSignal[] => [
    ...new Set(findMatches(text, publicUrl).map(({ signal }) => signal)),
];

interface ListingTexts {
    title: string;
    description: string;
    municipality: string;
    sku?: string | null;
    attributes: object;
    written: object;
}

/** Every text of a listing as its owner wrote it, since masking a phone can cut a bank number in two. */
export function textOfListing(listing: ListingTexts): string {
    const { title, description, municipality, sku, attributes } = asWritten(listing);
    const codes = [sku, ...Object.values(attributes)].filter((value) => typeof value === 'string');
    return [title, description, municipality, ...codes.map((code) => `codigo: ${code}`)].join('\n');
}

/** The same for a profile. */
export function textOfProfile(profile: { businessName: string | null; about: string; written: object }) {
    const { businessName, about } = asWritten(profile);
    return [businessName, about].join('\n');
}

import { type Category, type Term, readTerms, termKey } from '@mercado-textil/domain';
import { FILING } from './filingTable';

/** General words that people put around the thing they want: "taller de bordado", "máquina recta industrial". */
const SETTING: Record<Category, string> = {
    machinery: 'máquina, equipo, industrial, coser, costura',
    fabrics: 'tela',
    trims: '',
    services: 'maquila, taller, ropa, prenda, confección',
};
/** True of all that is filed in a category. */
const ALWAYS: Record<Category, string> = { machinery: '', fabrics: '', trims: 'avíos', services: 'servicio' };

/** These are for machines without being any, so "agujas para máquina" finds them and "máquina recta" does not. */
const PARTS = ['motores', 'refacciones', 'agujas', 'equipo-taller'];

interface Filing {
    always: Term[];
    byDefault: Term[];
    /** Keys of all the products that a title can name. */
    products: Set<string>;
    /** Keys that are true of it, but too general to find it alone. */
    setting: string[];
    /** Keys of what it is used for. */
    uses: string[];
}

const termsIn = (list: string) => list.split(',').flatMap(readTerms);
const termKeysIn = (list: string) => termsIn(list).map(termKey);

function readFiling(category: Category, slug: string, line: string): Filing {
    const [always = '', byDefault = '', others = '', uses = ''] = line.split('|');
    const setting = termKeysIn(slug === 'familiar' ? SETTING[category].replace('industrial', '') : SETTING[category]);
    return {
        always: termsIn(`${always},${ALWAYS[category]}`),
        byDefault: termsIn(byDefault),
        products: new Set(termKeysIn(`${byDefault},${others}`)),
        setting: PARTS.includes(slug) ? [] : setting,
        uses: [...termKeysIn(uses), ...(PARTS.includes(slug) ? setting : [])],
    };
}

const filings = new Map<string, Filing>();
for (const [category, lines] of Object.entries(FILING) as [Category, Record<string, string>][]) {
    for (const [slug, line] of Object.entries(lines)) {
        filings.set(`${category}/${slug}`, readFiling(category, slug, line));
    }
}

export const filingOf = (category: Category, slug: string): Filing =>
    filings.get(`${category}/${slug}`) ?? readFiling(category, slug, '');

/** Keys of the words that a listing's setting can answer for, the most telling first. */
export const SETTING_KEYS = termKeysIn(
    'maquila, coser, máquina, costura, tela, taller, ropa, prenda, equipo, industrial, kilo, metro',
);
export const USE_KEYS: ReadonlySet<string> = new Set([...filings.values()].flatMap((filing) => filing.uses));

import {
    type Bilingual,
    CATEGORIES,
    CATEGORY_NAMES,
    CONDITION_NAMES,
    type ImportQuestion,
    type Language,
    PACKS,
    type SellingUnit,
    UNITS,
    capitalized,
    cutText,
    perUnit,
} from '@mercado-textil/domain';

export interface Question {
    id: string;
    text: Bilingual;
    choices: Record<string, Bilingual>;
    input?: ImportQuestion['input'];
    /** What holds until the seller answers. Without one, the rows wait. */
    byDefault?: string;
}

const unitChoices = (units: readonly SellingUnit[]) =>
    Object.fromEntries(
        units.map((unit) => [unit, { es: capitalized(perUnit(unit, 'es')), en: capitalized(perUnit(unit, 'en')) }]),
    );

const NO = { es: 'No', en: 'No' };

export const QUESTIONS = {
    priceColumn: (table: number, columns: Record<string, Bilingual>): Question => ({
        id: `priceColumn:${table}`,
        text: { es: '¿Qué columna es el precio?', en: 'Which column is the price?' },
        choices: columns,
    }),
    decimalMark: {
        id: 'decimalMark',
        text: { es: '¿Cuánto es 1.250 en tu lista?', en: 'How much is 1.250 in your list?' },
        choices: {
            ',': { es: 'Mil doscientos cincuenta', en: 'Twelve hundred and fifty' },
            '.': { es: 'Uno punto veinticinco', en: 'One and a quarter' },
        },
    },
    noPrice: {
        id: 'noPrice',
        text: { es: 'No tienen precio. ¿Los publicamos?', en: 'These have no price. Publish them?' },
        choices: { agree: { es: 'Sí, con precio a convenir', en: 'Yes, as negotiable' }, skip: NO },
    },
    category: {
        id: 'category',
        text: { es: 'No supimos qué son. ¿Dónde van?', en: 'We could not tell what these are. Where do they go?' },
        input: 'subcategory',
        choices: Object.fromEntries(CATEGORIES.map((category) => [category, CATEGORY_NAMES[category].short])),
    },
    unknownUnit: (words: string): Question => ({
        id: `unit:${words}`,
        text: {
            es: `No conocemos la unidad “${words}”. ¿Por cuál la cambiamos? El precio queda igual.`,
            en: `We do not know the unit “${words}”. Which should replace it? The price stays the same.`,
        },
        choices: unitChoices([...UNITS, ...PACKS]),
    }),
    missingUnit: {
        id: 'unit',
        text: { es: 'La lista no dice la unidad. ¿Cómo se venden?', en: 'The list gives no unit. How are these sold?' },
        choices: {
            usual: { es: 'Como se acostumbra', en: 'As each usually is' },
            ...unitChoices(['meter', 'kilo', 'piece', 'roll']),
        },
        byDefault: 'usual',
    },
    condition: {
        id: 'condition',
        text: { es: '¿Este equipo es nuevo o usado?', en: 'Is this equipment new or used?' },
        choices: { ...CONDITION_NAMES, na: { es: 'No decirlo', en: 'Leave it unsaid' } },
        byDefault: 'na',
    },
    wholesaleFrom: (label: string): Question => ({
        id: cutText(`wholesaleFrom:${label}`, 90).trim(),
        text: { es: `¿Desde qué cantidad aplica “${label}”?`, en: `From what quantity does “${label}” apply?` },
        input: 'quantity',
        choices: { note: { es: 'Solo mencionarlo en la descripción', en: 'Just mention it in the description' } },
        byDefault: 'note',
    }),
    mergeColors: {
        id: 'mergeColors',
        text: { es: 'Solo cambian de color. ¿Los juntamos?', en: 'These differ only in color. Combine them?' },
        choices: {
            separate: { es: 'Un anuncio por color', en: 'A listing for each color' },
            merge: { es: 'Un anuncio con todos', en: 'One listing with them all' },
        },
        byDefault: 'separate',
    },
    paused: {
        id: 'paused',
        text: { es: 'Los tienes en pausa y vienen en la lista.', en: 'These are paused, and are on the list.' },
        choices: {
            keep: { es: 'Dejarlos en pausa', en: 'Leave them paused' },
            resume: { es: 'Reactivarlos', en: 'Resume them' },
        },
        byDefault: 'keep',
    },
    sold: {
        id: 'sold',
        text: { es: 'Ya los vendiste. ¿Los publicamos de nuevo?', en: 'You sold these. Publish them again?' },
        choices: { repost: { es: 'Sí, tengo más', en: 'Yes, I have more' }, skip: NO },
    },
    missing: {
        id: 'missing',
        text: {
            es: 'Tienes anuncios que no vienen en esta lista.',
            en: 'You have listings that are not on this list.',
        },
        choices: {
            keep: { es: 'Dejarlos activos', en: 'Leave them active' },
            pause: { es: 'Pausarlos', en: 'Pause them' },
        },
        byDefault: 'keep',
    },
} satisfies Record<string, Question | ((...details: never[]) => Question)>;

const MOST_QUESTIONS = 20;

/** Collects the questions that rows raise, and gives each the seller's answer. */
export class RaisedQuestions {
    private readonly raised = new Map<string, { question: Question; example: string; rows: number }>();

    constructor(
        private readonly answers: Record<string, string>,
        readonly language: Language,
    ) {}

    /** The answer so far, without raising the question. */
    answerTo({ id, choices, input, byDefault }: Question): string | null {
        const given = this.answers[id];
        return given && (input || Object.hasOwn(choices, given)) ? given : (byDefault ?? null);
    }

    ask(question: Question, example: string, rows = 1): string | null {
        const raised = this.raised.get(question.id) ?? { question, example, rows: 0 };
        raised.rows += rows;
        this.raised.set(question.id, raised);
        return this.answerTo(question);
    }

    /** Those with no default come first. */
    list(): ImportQuestion[] {
        const { language } = this;
        return [...this.raised.values()]
            .sort((a, b) => Number('byDefault' in a.question) - Number('byDefault' in b.question) || b.rows - a.rows)
            .slice(0, MOST_QUESTIONS)
            .map(({ question, example, rows }) => ({
                id: question.id,
                text: question.text[language],
                rows,
                example,
                input: question.input ?? 'choice',
                choices: Object.entries(question.choices).map(([value, label]) => ({ value, label: label[language] })),
                answer: this.answerTo(question),
            }));
    }
}

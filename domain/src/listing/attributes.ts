import { formatNumber } from '../amounts';
import type { Bilingual, Language } from '../language';
import { CATEGORIES, type Category, type Kind } from './terms';

type AttributeType =
    | { type: 'text'; example: string; maxLength?: number }
    | { type: 'choice'; options: readonly { value: string; label: Bilingual }[] }
    | { type: 'number'; places: number; max: number; unit?: Bilingual; filter: 'atLeast' | 'atMost' }
    | { type: 'flag' };

type Declaration = AttributeType & { label: Bilingual; categories: readonly Category[]; offersOnly?: true };

const volts = (value: string) => ({ value, label: { es: `${value} V`, en: `${value} V` } });

/** The one declaration behind the form, validation, the detail screen, filters and search. */
const DECLARATIONS = {
    brand: { type: 'text', example: 'Juki', label: { es: 'Marca', en: 'Brand' }, categories: ['machinery'] },
    model: { type: 'text', example: 'DDL-8700', label: { es: 'Modelo', en: 'Model' }, categories: ['machinery'] },
    partNumber: {
        type: 'text',
        example: 'B1837-012-000',
        label: { es: 'Número de parte', en: 'Part number' },
        categories: ['machinery', 'trims'],
    },
    fits: {
        type: 'text',
        example: 'Juki DDL-8700, Jack F4',
        maxLength: 300,
        label: { es: 'Compatible con', en: 'Fits' },
        categories: ['machinery', 'trims'],
    },
    voltage: {
        type: 'choice',
        options: ['110', '220', '440'].map(volts),
        label: { es: 'Voltaje', en: 'Voltage' },
        categories: ['machinery'],
    },
    composition: {
        type: 'text',
        example: '100% algodón',
        label: { es: 'Composición', en: 'Composition' },
        categories: ['fabrics'],
    },
    width: {
        type: 'number',
        places: 2,
        max: 10,
        unit: { es: 'm', en: 'm' },
        filter: 'atLeast',
        label: { es: 'Ancho', en: 'Width' },
        categories: ['fabrics'],
    },
    // Text, because denim is weighed in ounces and knits in grams.
    weight: { type: 'text', example: '14 oz', label: { es: 'Peso', en: 'Weight' }, categories: ['fabrics'] },
    material: { type: 'text', example: 'Latón', label: { es: 'Material', en: 'Material' }, categories: ['trims'] },
    size: { type: 'text', example: '15 cm', label: { es: 'Medida', en: 'Size' }, categories: ['trims'] },
    // One or several, separated by commas.
    color: {
        type: 'text',
        example: 'Azul marino',
        maxLength: 400,
        label: { es: 'Color', en: 'Color' },
        categories: ['fabrics', 'trims'],
    },
    weeklyCapacity: {
        type: 'number',
        places: 0,
        max: 10_000_000,
        unit: { es: 'piezas', en: 'pieces' },
        filter: 'atLeast',
        label: { es: 'Capacidad por semana', en: 'Weekly capacity' },
        categories: ['services'],
    },
    leadTime: {
        type: 'number',
        places: 0,
        max: 365,
        unit: { es: 'días', en: 'days' },
        filter: 'atMost',
        label: { es: 'Tiempo de entrega', en: 'Lead time' },
        categories: ['services'],
    },
    // Counted in the listing's own unit.
    minimumOrder: {
        type: 'number',
        places: 3,
        max: 10_000_000,
        filter: 'atMost',
        label: { es: 'Pedido mínimo', en: 'Minimum order' },
        categories: CATEGORIES,
        offersOnly: true,
    },
    shipsNationwide: {
        type: 'flag',
        label: { es: 'Envío a todo México', en: 'Ships nationwide' },
        categories: CATEGORIES,
        offersOnly: true,
    },
    givesInvoice: {
        type: 'flag',
        label: { es: 'Da factura', en: 'Gives invoice' },
        categories: CATEGORIES,
        offersOnly: true,
    },
} as const satisfies Record<string, Declaration>;

export type AttributeKey = keyof typeof DECLARATIONS;
export type Attribute = Declaration & { key: AttributeKey };
export type AttributeValue = string | number | boolean;
export type Attributes = Partial<Record<AttributeKey, AttributeValue>>;

export const ATTRIBUTE_TEXT_MAX = 60;

/** The longest value that a listing may give a text attribute. */
export const attributeTextMax = ({ maxLength }: { type: 'text'; maxLength?: number }) =>
    maxLength ?? ATTRIBUTE_TEXT_MAX;

export const ATTRIBUTES: readonly Attribute[] = (Object.keys(DECLARATIONS) as AttributeKey[]).map((key) => ({
    key,
    ...DECLARATIONS[key],
}));

export const attributesFor = (category: Category, kind: Kind) =>
    ATTRIBUTES.filter(
        ({ categories, offersOnly }) => categories.includes(category) && (kind === 'offer' || !offersOnly),
    );

/** A value as people read it. A flag reads as its label. */
export function formatAttribute(attribute: Attribute, value: AttributeValue, language: Language): string {
    switch (attribute.type) {
        case 'text':
            return String(value);
        case 'choice':
            return attribute.options.find((option) => option.value === value)?.label[language] ?? String(value);
        case 'number':
            return `${formatNumber(Number(value))} ${attribute.unit?.[language] ?? ''}`.trim();
        case 'flag':
            return attribute.label[language];
    }
}

import Big from 'big.js';
import type { Bilingual, Language } from './language';
import type { SellingUnit } from './listing/terms';

export const AMOUNT_CEILING = 1_000_000_000;
export const PRICE_PLACES = 2;
export const QUANTITY_PLACES = 3;

export const quantityPlaces = (unit: SellingUnit) => (unit === 'meter' || unit === 'kilo' ? QUANTITY_PLACES : 0);

export const fitsPlaces = (amount: number, places: number) => Big(amount).round(places).eq(amount);

const UNIT_NAMES: Record<SellingUnit, { one: Bilingual; many: Bilingual }> = {
    piece: { one: { es: 'pieza', en: 'piece' }, many: { es: 'piezas', en: 'pieces' } },
    meter: { one: { es: 'metro', en: 'meter' }, many: { es: 'metros', en: 'meters' } },
    kilo: { one: { es: 'kilo', en: 'kilo' }, many: { es: 'kilos', en: 'kilos' } },
    roll: { one: { es: 'rollo', en: 'roll' }, many: { es: 'rollos', en: 'rolls' } },
    service: { one: { es: 'servicio', en: 'service' }, many: { es: 'servicios', en: 'services' } },
    dozen: { one: { es: 'docena', en: 'dozen' }, many: { es: 'docenas', en: 'dozen' } },
    gross: { one: { es: 'gruesa', en: 'gross' }, many: { es: 'gruesas', en: 'gross' } },
    thousand: { one: { es: 'millar', en: 'thousand' }, many: { es: 'millares', en: 'thousand' } },
    box: { one: { es: 'caja', en: 'box' }, many: { es: 'cajas', en: 'boxes' } },
    package: { one: { es: 'paquete', en: 'package' }, many: { es: 'paquetes', en: 'packages' } },
    cone: { one: { es: 'cono', en: 'cone' }, many: { es: 'conos', en: 'cones' } },
    lot: { one: { es: 'lote', en: 'lot' }, many: { es: 'lotes', en: 'lots' } },
};

/** Units that the trade prices by, but that a listing cannot have. */
export const PRICE_BASIS_NAMES = {
    gross: { es: 'por gruesa', en: 'per gross' },
    thousand: { es: 'por millar', en: 'per thousand' },
    hundred: { es: 'por ciento de piezas', en: 'per hundred' },
    dozen: { es: 'por docena', en: 'per dozen' },
    pair: { es: 'por par', en: 'per pair' },
    decimeter: { es: 'por decímetro', en: 'per decimeter' },
    yard: { es: 'por yarda', en: 'per yard' },
    ton: { es: 'por tonelada', en: 'per ton' },
    box: { es: 'por caja', en: 'per box' },
    pack: { es: 'por paquete', en: 'per pack' },
    lot: { es: 'por el lote', en: 'for the lot' },
    other: { es: 'por otra medida', en: 'by another measure' },
} as const satisfies Record<string, Bilingual>;
export type PriceBasis = keyof typeof PRICE_BASIS_NAMES;

export const PRICE_TO_AGREE: Bilingual = { es: 'A convenir', en: 'Negotiable' };
const PER: Bilingual = { es: 'por', en: 'per' };

/** As es-MX writes it. `Intl` would do the same, but its first use holds up a cheap phone's first screen. */
function withPlaces(amount: number, fewest: number): string {
    if (!Number.isFinite(amount)) return String(amount);
    const [whole = '', decimals = ''] = Big(amount).round(QUANTITY_PLACES).toFixed().split('.');
    const fraction = decimals.padEnd(fewest, '0');
    return whole.replace(/\B(?=(\d{3})+$)/g, ',') + (fraction && `.${fraction}`);
}

export const formatNumber = (amount: number) => withPlaces(amount, 0);

/** $1,250.50. Whole amounts drop their centavos unless `exact`. */
export function formatMoney(amount: number, { exact = false } = {}): string {
    return `$${withPlaces(amount, exact || !Number.isInteger(amount) ? PRICE_PLACES : 0)}`;
}

export const unitName = (unit: SellingUnit, language: Language, count = 1) =>
    UNIT_NAMES[unit][count === 1 ? 'one' : 'many'][language];

/** "por metro" */
export const perUnit = (unit: SellingUnit, language: Language) => `${PER[language]} ${unitName(unit, language)}`;

/** "$80 por metro", or "A convenir" */
export function formatPrice(price: number | null, unit: SellingUnit, language: Language, options?: { exact: boolean }) {
    return price === null ? PRICE_TO_AGREE[language] : `${formatMoney(price, options)} ${perUnit(unit, language)}`;
}

/** "30 metros" */
export const formatQuantity = (quantity: number, unit: SellingUnit, language: Language) =>
    `${formatNumber(quantity)} ${unitName(unit, language, quantity)}`;

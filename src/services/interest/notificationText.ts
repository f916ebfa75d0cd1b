import {
    type Bilingual,
    type Kind,
    type Language,
    type Notification,
    type NotificationType,
    formatMoney,
    formatPrice,
    vatSuffix,
} from '@mercado-textil/domain';
import { OVERFLOW } from './grouping';
import type { NotificationDetail } from './notices';

/** A notification, with the names that it refers to as they are now. */
export interface NotificationRow {
    id: string;
    type: NotificationType;
    listingId: string | null;
    detail: NotificationDetail | null;
    groupKey: string | null;
    count: number;
    read: boolean;
    createdAt: Date;
    actorId: string | null;
    actorName: string | null;
    title: string | null;
    kind: Kind | null;
}

function describeDetail(detail: NotificationDetail, title: string, who: Bilingual, kind: Kind | null): Bilingual {
    if ('wasEdited' in detail) {
        return { es: `Ahora coincide con tu búsqueda guardada: ${title}`, en: `Now fits your saved search: ${title}` };
    }
    if ('hasSimilar' in detail) {
        const more = detail.hasSimilar
            ? { es: '. Mira otros parecidos', en: '. See similar ones' }
            : { es: '', en: '' };
        return kind === 'request'
            ? {
                  es: `Ya lo consiguió quien publicó ${title}${more.es}`,
                  en: `The request ${title} was filled${more.en}`,
              }
            : { es: `Se vendió ${title}${more.es}`, en: `${title} was sold${more.en}` };
    }
    if ('quoted' in detail) {
        return { es: `${who.es} te mandó una cotización para ${title}`, en: `${who.en} sent you a quote for ${title}` };
    }
    if ('to' in detail) {
        const { from, to, unit, plusVat } = detail;
        const now = (language: Language) => formatPrice(to, unit, language) + vatSuffix({ plusVat }, language);
        return {
            es: `${title} bajó de ${formatMoney(from)} a ${now('es')}`,
            en: `${title} dropped from ${formatMoney(from)} to ${now('en')}`,
        };
    }
    if ('outcome' in detail) {
        const note = detail.note ? `: ${detail.note}` : '';
        return detail.outcome === 'approved'
            ? { es: `Tu negocio ya está verificado${note}`, en: `Your business is now verified${note}` }
            : { es: `No pudimos verificar tu negocio${note}`, en: `We could not verify your business${note}` };
    }
    return {
        listing_hidden: { es: `Ocultamos tu anuncio ${title}`, en: `Your listing ${title} was hidden` },
        listing_restored: { es: `Restablecimos tu anuncio ${title}`, en: `Your listing ${title} was restored` },
        account_suspended: { es: 'Tu cuenta fue suspendida', en: 'Your account was suspended' },
        account_restored: { es: 'Tu cuenta está activa de nuevo', en: 'Your account is active again' },
    }[detail.action];
}

const coversManyListings = ({ groupKey, count }: NotificationRow) => count > 1 && Boolean(groupKey?.endsWith(OVERFLOW));

function describeMany({ type, count }: NotificationRow, who: Bilingual): Bilingual {
    switch (type) {
        case 'favorite':
            return { es: `${who.es} guardó ${count} anuncios tuyos`, en: `${who.en} saved ${count} of your listings` };
        case 'contact':
            return {
                es: `${who.es} te contactó ${count} veces por otros anuncios`,
                en: `${who.en} contacted you ${count} times about other listings`,
            };
        case 'price_drop':
            return {
                es: `${who.es} bajó más precios de tus favoritos`,
                en: `${who.en} lowered more prices among your favorites`,
            };
        case 'favorite_sold':
            return {
                es: `${who.es} cerró ${count} anuncios que tienes en favoritos`,
                en: `${who.en} closed ${count} listings that you saved`,
            };
        case 'match':
            return {
                es: `${who.es} tiene ${count} anuncios que coinciden con los tuyos`,
                en: `${who.en} has ${count} listings that fit yours`,
            };
        default:
            return {
                es: `${who.es} tiene ${count} anuncios de lo que buscas`,
                en: `${who.en} has ${count} listings for your saved searches`,
            };
    }
}

function describe(row: NotificationRow): Bilingual {
    const { type, detail, actorName, kind, count } = row;
    const title = `“${row.title}”`;
    const who = { es: actorName ?? 'Alguien', en: actorName ?? 'Someone' };
    if (coversManyListings(row)) return describeMany(row, who);
    if (detail) return describeDetail(detail, title, who, kind);
    const times = count > 1 ? { es: ` (${count} veces)`, en: ` (${count} times)` } : { es: '', en: '' };
    switch (type) {
        case 'favorite':
            return { es: `${who.es} guardó tu anuncio ${title}`, en: `${who.en} saved your listing ${title}` };
        case 'contact':
            return {
                es: `${who.es} te contactó por ${title}${times.es}`,
                en: `${who.en} contacted you about ${title}${times.en}`,
            };
        case 'match':
            return kind === 'request'
                ? { es: `Alguien busca lo que vendes: ${title}`, en: `Someone is looking for what you sell: ${title}` }
                : { es: `Hay una oferta de lo que buscas: ${title}`, en: `An offer fits your request: ${title}` };
        case 'saved_search':
            return { es: `Nuevo en tu búsqueda guardada: ${title}`, en: `New for your saved search: ${title}` };
        default:
            return kind === 'request'
                ? { es: `¿Todavía lo buscas? Confirma ${title}`, en: `Still looking? Confirm ${title}` }
                : { es: `¿Sigue disponible? Confirma ${title}`, en: `Still available? Confirm ${title}` };
    }
}

export const toNotification = (row: NotificationRow, language: Language): Notification => ({
    id: row.id,
    type: row.type,
    listingId: row.listingId,
    // Someone who only saved a listing has not asked to be reached.
    actorId: row.type === 'favorite' ? null : row.actorId,
    count: row.count,
    manyListings: coversManyListings(row),
    text: describe(row)[language],
    read: row.read,
    createdAt: row.createdAt.toISOString(),
});

import {
    type Bilingual,
    type Kind,
    type Language,
    type Notification,
    type NotificationType,
    formatMoney,
    formatPrice,
} from '@mercado-textil/domain';
import type { NotificationDetail } from './notices';

/** A notification, with the names that it refers to as they are now. */
export interface NotificationRow {
    id: string;
    type: NotificationType;
    listingId: string | null;
    detail: NotificationDetail | null;
    read: boolean;
    createdAt: Date;
    actorName: string | null;
    title: string | null;
    kind: Kind | null;
}

function describeDetail(detail: NotificationDetail, title: string): Bilingual {
    if ('to' in detail) {
        const { from, to, unit } = detail;
        return {
            es: `${title} bajó de ${formatMoney(from)} a ${formatPrice(to, unit, 'es')}`,
            en: `${title} dropped from ${formatMoney(from)} to ${formatPrice(to, unit, 'en')}`,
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

function describe({ type, detail, actorName, kind, ...row }: NotificationRow): Bilingual {
    const title = `“${row.title}”`;
    if (detail) return describeDetail(detail, title);
    const who = { es: actorName ?? 'Alguien', en: actorName ?? 'Someone' };
    switch (type) {
        case 'favorite':
            return { es: `${who.es} guardó tu anuncio ${title}`, en: `${who.en} saved your listing ${title}` };
        case 'contact':
            return { es: `${who.es} te contactó por ${title}`, en: `${who.en} contacted you about ${title}` };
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
    text: describe(row)[language],
    read: row.read,
    createdAt: row.createdAt.toISOString(),
});

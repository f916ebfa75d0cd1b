import { formatNumber } from '@mercado-textil/domain/amounts';

const counted = (count: number, one: string, many: string) => `${formatNumber(count)} ${count === 1 ? one : many}`;
const listings = (count: number) => counted(count, 'anuncio', 'anuncios');

export const myListings = {
    title: 'Mis anuncios',
    guestMessage: 'Publica gratis lo que vendes o lo que buscas, sin comisiones.',
    search: 'Buscar en mis anuncios',
    tabs: { active: 'Activos', sold: 'Vendidos', paused: 'Pausados' },
    closedTab: 'Cerrados',
    empty: {
        first: { title: 'Publica tu primer anuncio', message: 'Es gratis, toma un minuto y no cobramos comisión.' },
        active: { title: 'No tienes anuncios activos', message: 'Publica uno nuevo o reanuda uno pausado.' },
        sold: { title: 'Aún no hay vendidos', message: 'Aquí queda lo que terminas de vender.' },
        paused: { title: 'No tienes anuncios pausados', message: 'Pausa uno para esconderlo un tiempo sin borrarlo.' },
        search: { title: 'Aquí no hay anuncios con ese nombre', message: 'Prueba otra palabra u otra pestaña.' },
        post: 'Publicar anuncio',
    },
    drafts: {
        unsent: 'Borrador sin publicar',
        unconfirmed: 'Enviado, sin confirmar',
        edit: 'Cambios sin guardar',
        discard: (title: string) => `Borrar borrador: ${title}`,
        more: 'Ver más borradores',
    },
    hidden: {
        reports: 'Se ocultó por varios reportes. Un moderador lo va a revisar.',
        moderator: 'Un moderador lo ocultó por no cumplir las reglas.',
    },
    actions: {
        recordSale: 'Registrar venta',
        terms: 'Precio y cantidad',
        copy: 'Publicar uno parecido',
        statistics: 'Ver estadísticas',
        feature: 'Destacar',
        featureHint: 'Sale primero en las búsquedas. Es gratis.',
        unfeature: 'Dejar de destacar',
        pause: 'Pausar',
        pauseHint: 'Nadie lo ve hasta que lo reanudes.',
        resume: 'Reanudar',
        markSold: { offer: 'Marcar como vendido', request: 'Ya lo conseguí' },
    },
    done: {
        featured: 'Anuncio destacado',
        unfeatured: 'Ya no está destacado',
        paused: 'Anuncio pausado',
        resumed: 'Tu anuncio está activo otra vez',
        sold: 'Listo. El anuncio se cerró.',
        deleted: 'Anuncio eliminado',
        confirmed: 'Gracias. Tu anuncio sigue activo.',
    },
    soldQuestion: {
        title: '¿Ya se vendió?',
        message: (title: string) => `“${title}” deja de salir en las búsquedas y ya no se puede editar.`,
        confirm: 'Sí, ya se vendió',
        recordHint: 'Registra la venta para que cuente en tus estadísticas. Después ya no se puede.',
        record: 'Registrar la venta',
    },
    filledQuestion: { title: '¿Ya lo conseguiste?', confirm: 'Sí, ya lo conseguí' },
    deleteQuestion: {
        title: '¿Eliminar este anuncio?',
        message: (title: string) => `“${title}” se elimina con sus fotos. No se puede deshacer.`,
        confirm: 'Sí, eliminar',
    },
    zeroSells: 'Con 0, el anuncio queda como vendido.',
    table: {
        columns: { listing: 'Anuncio', price: 'Precio', quantity: 'Cantidad', figures: 'Interés' },
        unsaved: 'Este cambio aún no se guarda.',
    },
    selection: {
        all: 'Seleccionar todos',
        some: 'Elegir algunos',
        row: (title: string) => `Seleccionar: ${title}`,
        count: (count: number) => counted(count, 'seleccionado', 'seleccionados'),
        none: 'Toca los que quieras cambiar',
        stop: 'Quitar selección',
        more: 'Más acciones',
        waiting: 'Falta confirmar el cambio anterior',
    },
    bulk: {
        reprice: 'Cambiar precios',
        confirm: 'Confirmar que siguen',
        confirmHint: 'Los compradores ven que los actualizaste hoy.',
        updated: (count: number) => counted(count, 'anuncio actualizado', 'anuncios actualizados'),
        deleted: (count: number) => counted(count, 'anuncio eliminado', 'anuncios eliminados'),
        applied: 'Listo: el cambio se guardó',
        nothing: 'Ya estaban así. No cambió nada.',
        skipped: (count: number) => `${listings(count)} no se ${count === 1 ? 'puede' : 'pueden'} cambiar`,
        andMore: (count: number) => `Y ${formatNumber(count)} más.`,
        deleteQuestion: {
            title: (count: number) => `¿Eliminar ${listings(count)}?`,
            message: 'Se eliminan también sus fotos. No se puede deshacer.',
        },
    },
    reprice: {
        direction: 'Subir o bajar',
        directions: { raise: 'Subir', lower: 'Bajar' },
        percent: 'Porcentaje',
        range: (max: number) => `Escribe un número mayor que 0 y hasta ${max}, como 5 o 7.5.`,
        hint: 'Los precios de mayoreo cambian igual.',
        described: {
            raise: (percent: number) => `Subir precios ${percent}%`,
            lower: (percent: number) => `Bajar precios ${percent}%`,
        },
        preview: 'Así quedarían',
        change: (from: string, to: string) => `de ${from} a ${to}`,
        unchanged: (count: number) => `${listings(count)} sin cambio, por no tener precio o por el redondeo.`,
        budgets: (count: number) => `Incluye tu presupuesto en ${counted(count, 'solicitud', 'solicitudes')}.`,
        oldPriceInText: (title: string, others: number) =>
            `El texto de “${title}”${others > 0 ? ` y de ${listings(others)} más` : ''} seguirá diciendo el precio anterior. Edítalo después.`,
        apply: {
            raise: (count: number) => `Subir ${counted(count, 'precio', 'precios')}`,
            lower: (count: number) => `Bajar ${counted(count, 'precio', 'precios')}`,
        },
        needsPercent: 'Elige el porcentaje',
        nothing: 'Ningún precio cambiaría',
    },
    attempts: {
        unconfirmed: 'Se cortó la señal y aún no sabemos si se guardó. Te lo decimos en Mis anuncios.',
        dismiss: 'Entendido',
        post: {
            unknown: (title: string) => `Aún no sabemos si “${title}” se publicó. Lo revisamos al volver la señal.`,
            applied: (title: string) => `“${title}” sí se publicó.`,
            lost: (title: string) => `“${title}” no se publicó. Inténtalo de nuevo.`,
        },
        edit: {
            unknown: (title: string) =>
                `Aún no sabemos si se guardó tu cambio a “${title}”. Lo revisamos al volver la señal.`,
            applied: (title: string) => `Tu cambio a “${title}” sí se guardó.`,
            lost: (title: string) => `Tu cambio a “${title}” no se guardó. Inténtalo de nuevo.`,
        },
        bulk: {
            unknown: (change: string) => `Aún no sabemos si se aplicó “${change}”. Lo revisamos al volver la señal.`,
            applied: (change: string) => `“${change}” sí se aplicó. No hace falta repetirlo.`,
            lost: (change: string) => `“${change}” no se aplicó. Inténtalo de nuevo.`,
        },
        sale: {
            unknown: (title: string, quantity: string) =>
                `Aún no sabemos si se registró la venta de ${quantity} de “${title}”. Lo revisamos al volver la señal.`,
            applied: (title: string, quantity: string) => `La venta de ${quantity} de “${title}” sí se registró.`,
            lost: (title: string, quantity: string) =>
                `La venta de ${quantity} de “${title}” no se registró. Inténtalo de nuevo.`,
        },
    },
    stillAvailable: {
        question: { offer: '¿Sigue disponible?', request: '¿Lo sigues buscando?' },
        since: (ago: string) => `Lo actualizaste ${ago}.`,
        yes: 'Sí, sigue',
        sold: { offer: 'Ya se vendió', request: 'Ya lo conseguí' },
    },
    matches: {
        title: { offer: 'Quién busca esto', request: 'Quién vende esto' },
        screenTitle: 'Coincidencias',
        about: (title: string) => `Para tu anuncio “${title}”. Primero los de tu estado.`,
        seeAll: 'Ver todas las coincidencias',
        noneTitle: 'Aún no hay coincidencias',
        none: {
            offer: 'Nadie ha pedido esto todavía. Tu oferta ya sale en las búsquedas.',
            request: 'Nadie ofrece esto todavía. Te avisamos cuando alguien lo publique.',
        },
    },
    page: {
        share: 'Compartir mi página',
        message: (business: string) => `Mira los anuncios de ${business}:`,
        copied: 'Enlace copiado. Pégalo donde quieras.',
    },
};

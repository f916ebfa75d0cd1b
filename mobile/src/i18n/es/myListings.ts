export const myListings = {
    title: 'Mis anuncios',
    guestMessage: 'Publica gratis lo que vendes o lo que buscas, sin comisiones.',
    search: 'Buscar en mis anuncios',
    tabs: { active: 'Activos', sold: 'Vendidos', paused: 'Pausados' },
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
        sold: 'El anuncio pasó a Vendidos',
        deleted: 'Anuncio eliminado',
        confirmed: 'Gracias. Tu anuncio sigue activo.',
    },
    soldQuestion: {
        title: '¿Pasarlo a Vendidos?',
        message: (title: string) => `“${title}” deja de salir en las búsquedas y ya no se puede editar.`,
        confirm: 'Sí, pasar a Vendidos',
        recordHint: 'Registra la venta para que cuente en tus estadísticas. Después ya no se puede.',
        record: 'Registrar la venta',
    },
    deleteQuestion: {
        title: '¿Eliminar este anuncio?',
        message: (title: string) => `“${title}” se elimina con sus fotos. No se puede deshacer.`,
        confirm: 'Sí, eliminar',
    },
    zeroSells: 'Con 0, el anuncio pasa a Vendidos.',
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
            request: 'Nadie ofrece esto todavía. Los proveedores verán tu anuncio en Solicitudes.',
        },
    },
    page: {
        share: 'Compartir mi página',
        message: (business: string) => `Mira los anuncios de ${business}:`,
        copied: 'Enlace copiado. Pégalo donde quieras.',
    },
};

import type { Bilingual } from '@mercado-textil/domain';

/** The links that lead from a public page into the app. */
export const LINK_TEXTS = {
    open: { es: 'Ver todo y contactar', en: 'See everything and contact' },
    browse: { es: 'Ver otros anuncios', en: 'See other listings' },
} satisfies Record<string, Bilingual>;

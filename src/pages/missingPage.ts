import { type Bilingual, FAILURES, type Language } from '@mercado-textil/domain';
import { html } from './html';
import { layout } from './layout';
import { LINK_TEXTS } from './linkTexts';

const TITLES = {
    listing: FAILURES.listing_not_found,
    business: { es: 'Este negocio ya no está disponible.', en: 'This business is no longer available.' },
    section: { es: 'No hay anuncios en esta página.', en: 'There are no listings on this page.' },
} satisfies Record<string, Bilingual>;
const HINT: Bilingual = {
    es: 'Quizá se pausó o se retiró. Hay más telas, máquinas, avíos y maquila esperándote.',
    en: 'It may have been paused or removed. There are more fabrics, machines, trims and services to see.',
};

export type PageSubject = keyof typeof TITLES;

export function missingPage(subject: PageSubject, language: Language): string {
    const title = TITLES[subject][language];
    return layout({
        language,
        title,
        body: html`<article>
                <div>
                    <h1>${title}</h1>
                    <p>${HINT[language]}</p>
                </div>
            </article>
            <nav><a href="/">${LINK_TEXTS.browse[language]}</a></nav>`,
    });
}

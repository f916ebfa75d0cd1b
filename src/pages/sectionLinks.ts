import { type Bilingual, CATEGORY_NAMES, type Language, formatNumber, stateName } from '@mercado-textil/domain';
import type { SectionLink } from '../services/directory/directory.service';
import { type Section, sectionPath } from '../services/directory/sections';
import { html } from './html';

const WHOLE_MARKET: Bilingual = { es: 'Todo el mercado', en: 'The whole market' };

/** What a section holds, without its state. */
export const goodsName = ({ category, subcategory }: Section, language: Language) =>
    (subcategory?.name ?? (category ? CATEGORY_NAMES[category].full : WHOLE_MARKET))[language];

export const shortName = (section: Section, language: Language) =>
    section.category && !section.subcategory
        ? CATEGORY_NAMES[section.category].short[language]
        : goodsName(section, language);

export const placeName = ({ state }: Section) => (state ? stateName(state) : '');

export const breadcrumbs = (sections: Section[], language: Language) =>
    sections.length > 0 &&
    html`<ol class="breadcrumbs">
        ${sections.map((section) => html`<li><a href="${sectionPath(section)}">${goodsName(section, language)}</a></li>`)}
    </ol>`;

export const sectionChips = (links: SectionLink[], nameOf: (section: Section) => string) =>
    html`<ul class="chips">
        ${links.map(
            ({ section, total }) =>
                html`<li>
                    <a href="${sectionPath(section)}"
                        >${nameOf(section)} <small>${total > 0 && formatNumber(total)}</small></a
                    >
                </li>`,
        )}
    </ul>`;

import {
    CATEGORIES,
    CATEGORY_NAMES,
    type Category,
    MARKET_PATH,
    STATE_CODES,
    type StateCode,
    type Subcategory,
    foldText,
    lazy,
    stateName,
    subcategoriesOf,
} from '@mercado-textil/domain';

/** A part of the market that has a public page. With no field set, it is the whole market. */
export interface Section {
    category?: Category;
    subcategory?: Subcategory;
    state?: StateCode;
}

const slugOf = (name: string) => foldText(name).replaceAll(' ', '-');

/** For example, /mercado/telas/mezclilla/en-puebla. */
export const sectionPath = ({ category, subcategory, state }: Section) =>
    [
        MARKET_PATH,
        category && slugOf(CATEGORY_NAMES[category].short.es),
        subcategory?.slug,
        state && slugOf(`en ${stateName(state)}`),
    ]
        .filter(Boolean)
        .join('/');

/** The categories of the market, or the subcategories of a category, in the same state. */
export function childrenOf(section: Section): Section[] {
    if (!section.category) return CATEGORIES.map((category) => ({ category }));
    return section.subcategory
        ? []
        : subcategoriesOf(section.category).map((subcategory) => ({ ...section, subcategory }));
}

export const inEachState = (section: Section): Section[] =>
    section.category && !section.state ? STATE_CODES.map((state) => ({ ...section, state })) : [];

/** The sections that contain this one, starting from the whole market. */
export const ancestorsOf = ({ category, subcategory, state }: Section): Section[] => [
    ...(category ? [{}] : []),
    ...(subcategory || state ? [{ category }] : []),
    ...(subcategory && state ? [{ category, subcategory }] : []),
];

const withDescendants = (section: Section): Section[] => [section, ...childrenOf(section).flatMap(withDescendants)];

/** Every section that is not limited to a state. */
export const NATIONAL_SECTIONS = withDescendants({});

const sectionsByPath = lazy(() => {
    const sections = [...NATIONAL_SECTIONS, ...NATIONAL_SECTIONS.flatMap(inEachState)];
    return new Map(sections.map((section) => [sectionPath(section), section]));
});

export const findSection = (path: string) => sectionsByPath().get(path.toLowerCase().replace(/\/$/, ''));

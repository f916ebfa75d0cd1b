import type { Bilingual, Language } from '../language';
import { capitalized, foldText } from '../text';

export interface Color {
    /** The Spanish name is what a listing stores. */
    name: Bilingual;
    /** One CSS color, or several for a mix. */
    swatch: readonly string[];
    /** Other words for it, without accents. */
    aliases: readonly string[];
}

const color = (es: string, en: string, swatch: string, aliases = ''): Color => ({
    name: { es, en },
    swatch: swatch.split(' '),
    aliases: aliases ? aliases.split(', ') : [],
});

/** In the order of a color card: neutrals, then around the wheel, then finishes. */
export const COLORS: readonly Color[] = [
    color('Blanco', 'White', '#FFFFFF', 'blanca'),
    color('Hueso', 'Off-white', '#F3EEDF', 'marfil, ivory'),
    color('Crudo', 'Ecru', '#E6DBC0', 'cruda'),
    color('Beige', 'Beige', '#D9C3A0', 'beis'),
    color('Caqui', 'Khaki', '#B09A6B', 'kaki, kaqui'),
    color('Café', 'Brown', '#6B4226', 'marron'),
    color('Gris', 'Gray', '#9A9DA3'),
    color('Gris Oxford', 'Charcoal', '#4A4D52'),
    color('Negro', 'Black', '#111111', 'negra'),
    color('Azul marino', 'Navy', '#1B2A4E', 'marino'),
    color('Índigo', 'Indigo', '#33477A', 'azul indigo'),
    color('Azul rey', 'Royal blue', '#1D46C4'),
    color('Azul', 'Blue', '#2F7BD0'),
    color('Azul cielo', 'Sky blue', '#9CCDF0', 'celeste'),
    color('Turquesa', 'Turquoise', '#1FB5B8', 'azul turquesa'),
    color('Menta', 'Mint', '#A9E2C5', 'verde menta'),
    color('Verde', 'Green', '#2A9447'),
    color('Verde botella', 'Bottle green', '#14492F'),
    color('Verde militar', 'Army green', '#5A6234', 'olivo, verde olivo'),
    color('Amarillo', 'Yellow', '#F7D628', 'amarilla'),
    color('Mostaza', 'Mustard', '#CE9B1E'),
    color('Naranja', 'Orange', '#F07D1F', 'anaranjado, anaranjada'),
    color('Coral', 'Coral', '#F4776A'),
    color('Rojo', 'Red', '#CF2027', 'roja'),
    color('Vino', 'Burgundy', '#6F1730', 'guinda, tinto'),
    color('Rosa', 'Pink', '#F4AEC4', 'rosado, rosada'),
    color('Fucsia', 'Fuchsia', '#DE1A84', 'fiusha, fiucsa, rosa mexicano'),
    color('Lila', 'Lilac', '#BFA3DC'),
    color('Morado', 'Purple', '#622F91', 'morada'),
    color('Dorado', 'Gold', '#E9CD72 #B58A25', 'dorada'),
    color('Plateado', 'Silver', '#E3E5E8 #A3A8AF', 'plateada, plata'),
    color('Surtido', 'Assorted', '#CF2027 #F7D628 #2A9447 #1D46C4', 'surtidos, multicolor'),
];

/** The color of the card that a name means, in either language. */
export function findColor(name: string): Color | undefined {
    const wanted = foldText(name.trim());
    return COLORS.find(
        ({ name: { es, en }, aliases }) =>
            foldText(es) === wanted || foldText(en) === wanted || aliases.includes(wanted),
    );
}

/** The names in `attributes.color`, on the card or not. A list may end in "y", but "Blanco y negro" is one print. */
export const splitColors = (text: string) => [
    ...new Set(
        text
            .replace(/(,[^,]+) y ([^,]+)$/, '$1,$2')
            .split(',')
            .map((name) => capitalized(name.trim()))
            .filter(Boolean),
    ),
];

export const joinColors = (names: readonly string[]) => names.join(', ');

/** A Spanish reader gets the seller's own word. */
export const colorName = (name: string, language: Language) =>
    language === 'es' ? name : (findColor(name)?.name[language] ?? name);

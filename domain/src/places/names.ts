import { foldText } from '../text';

const ABBREVIATIONS = new Map([
    ['cd', 'ciudad'],
    ['col', 'colonia'],
    ['dr', 'doctor'],
    ['fco', 'francisco'],
    ['gral', 'general'],
    ['ma', 'maria'],
    ['pto', 'puerto'],
    ['sn', 'san'],
    ['sta', 'santa'],
    ['sto', 'santo'],
]);

/** `placeKey` of a name that is folded already. */
export const keyOfFolded = (folded: string) =>
    (folded.replace(/ñ/g, 'n').match(/[a-z\d]+/g) ?? []).map((word) => ABBREVIATIONS.get(word) ?? word).join(' ');

/** The same for every way to write a name: "Cd. Juárez" and "ciudad juarez". */
export const placeKey = (name: string) => keyOfFolded(foldText(name));

const TITLE = /^(?:heroica )?(?:(?:ciudad|villa) (?:del? )?|general )?/;
const SAINT = /^(?:(?:san|santa|santo) [a-z]+(?: bautista)?|santiago) (?:de )?(?![a-z]{1,3} )(?=[a-z]{5})/;
/** From the first "de" on, and from the last: Tepeji del Río de Ocampo. */
const HONORIFICS = [/ del? .*$/, / del? (?!.* del? ).*$/];
/** Not names by themselves, as in Valle de Bravo. */
const GENERIC = new Set(
    `agua ampliacion bahia barrio boca canada cerro ciudad colonia ejido estacion hacienda jardines laguna llano loma
    lomas mineral ojo paso playa plan puente puerto rancho real rincon rio sierra union valle venta villa villas`.split(
        /\s+/,
    ),
);

/** What a place is called for short: Ecatepec for Ecatepec de Morelos, Texmelucan for San Martín Texmelucan. */
export function shortKeys(key: string): string[] {
    if (!key.includes(' ')) return [];
    const untitled = key.replace(TITLE, '');
    const forms = [untitled, untitled.replace(SAINT, '')].flatMap((form) =>
        form.includes(' de') ? [form, ...HONORIFICS.map((ending) => form.replace(ending, ''))] : form,
    );
    return [...new Set(forms)].filter((form) => form !== key && form.length > 3 && !GENERIC.has(form));
}

import { type Passage, isCapitalized, leadUpTo, oneOf, within, wordAfter, wordBefore, wordsOf } from '../passage';
import { tellsOfPast } from '../understood';
import { type Address, type CueAt, leadsElsewhere } from './addresses';
import { isUnmistakable } from './names';

/** The greeting and the goods come first, and so do the places that a story names. In words. */
const OPENING = 12;

const isConjunction = oneOf('y o');
/** After one of these, the name belongs to a longer one or to a list: "calle Lago Chapala". */
const isLink = oneOf('y o de del en a con entre puerto lago rio sierra nueva nuevo valle villa lomas jardines');
const isStreet =
    oneOf(`calle av avenida blvd calz calzada col colonia barrio fracc sector local plaza parque zona mercado
    norte sur oriente poniente`);
const isShop =
    oneOf(`merceria refaccionaria ferreteria tapiceria talabarteria importadora distribuidora comercial comercializadora
    textiles telas tejidos maquinaria maquinas almacen almacenes acabados confecciones bordados novedades taller`);
const tellsWhere =
    oneOf(`frente enfrente atras detras lado junto cuadra cuadras central terminal zocalo catedral plaza tianguis jardin
    barrio colonia col corazon afueras entrada norte sur oriente poniente orgullosamente`);

/** An address typed without commas ends in its town: "col. Guadalupe Culiacán", "Mercería El Arco Tampico". */
function endsAddress(passage: Passage, address: Address): boolean {
    const { words } = passage;
    const lead = wordsOf(passage, leadUpTo(words, address.at));
    const after = wordAfter(words, address);
    if (
        lead.length === 0 ||
        isLink(lead[lead.length - 1]) ||
        (after && !isStreet(after) && !/^c(?:entro|apital)$/.test(after.text))
    )
        return false;
    if (lead[lead.length - 1]?.type === 'number' && isUnmistakable(address.name)) return true;
    return lead.some(isStreet) || (isShop(lead[0]) && lead.length > 1 && !address.name.state && address.at > OPENING);
}

/** Away from the goods, "de" tells no origin: "frente a la central de Apatzingán", "Juan Pérez, de Tehuacán". */
function isOfPoster(passage: Passage, address: Address): boolean {
    const { words, mentionAt } = passage;
    const lead = leadUpTo(words, address.at);
    if (wordAfter(words, address) || within(mentionAt, lead).length > 0) return false;
    if (lead.next > lead.at + 1) return address.at > OPENING && wordsOf(passage, lead).some(tellsWhere);
    return isUnmistakable(address.name) && isCapitalized(passage, lead.at - 1) && !mentionAt[lead.at - 1];
}

/** Whether a place is named in passing, but as the poster's: "tengo una tiendita en Celaya", "somos artesanas de Tekit". */
export function isMentioned(passage: Passage, address: Address, cueAt: CueAt): boolean {
    const { words } = passage;
    const { at, next, name } = address;
    const isOwn = address.scope !== undefined;
    if (!isOwn && leadsElsewhere(passage, address, cueAt)) return false;
    const after = wordAfter(words, address);
    // An address goes on with its street: "Ecatepec sobre Vía Morelos".
    const opensLine = words[at - 1]?.line !== words[at]?.line;
    if ((opensLine && isUnmistakable(name) && after?.text !== '$') || endsAddress(passage, address)) return true;

    if (isConjunction(after) && isCapitalized(passage, next + 1)) return false;
    const before = wordBefore(words, address)?.text;
    const isLed =
        before === 'en' ||
        (before === 'de' && (isOwn || isOfPoster(passage, address))) ||
        cueAt[at - 1]?.value === 'destination';
    if (!isLed || isOwn) return isLed;
    const isProperName = isCapitalized(passage, name.at) || name.state !== undefined || isUnmistakable(name);
    return isProperName && !tellsOfPast(passage, leadUpTo(words, at));
}

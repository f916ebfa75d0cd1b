import type { Kind } from '../listing';
import { words } from './passage';

const SEEKS = words`[bv]us[ck](?:o|amos|a|an|ando)|ne[cs]e[cs]it(?:o|amos|a|an|ando)|ocup(?:o|amos|a|an|ando)
    |soli[cs]it(?:o|amos|a|an|ando)|requier(?:o|e|en)|requerimos|en busca de`;

// A workshop that seeks work offers a service, and a brand that offers work seeks one.
const SEEKS_WORK = words`\b${SEEKS} (?:mas |nuevos )?(?:trabajo|chamba|clientes?|clientela|compradore?s?|distribuidores|marcas|pedidos|cortes)\b
    |\b${SEEKS} (?:ma[qk]u?ila|produccion)[^.\n]{0,50}\b(?:(?:mi|nuestro) taller|(?:tengo|tenemos|somos|con) (?:un )?(?:taller|\d+ maquinas))
    |\b(?:taller|maquiladora|costurera)(?: [^.\n]{0,50})? (?<!se )${SEEKS} (?:ma[qk]u?ila|produccion)\b`;
const OFFERS_WORK = words`\b(?:(?:doy|damos|se da) (?:trabajo|maquila)|(?:ofrezco|ofrecemos|tengo|tenemos|hay) (?:trabajo|cortes?|maquila) [^.\n]{0,40}para (?:taller|maquil|costurer))`;

const REQUEST = words`\b(?:${SEEKS}(?! (?:el |la |mas )?(?:espacio|dinero|lana\b|vender|venderl|desocupar|sacar|liquidar))(?<!(?:no l[ao]s?|no se|no|lo que|usted|si|si alguien|a quien|por si) [a-z]+)
    |compro|compramos|se compran?|(?:quiero|quisiera|queremos) (?:comprar|cotizar|conseguir|adquirir|mandar)
    |(?:me|nos) interesan?|(?:estoy|estamos) interesad[oa]s?|(?:me|nos) urgen?(?! (?:vender|sacar|el dinero|desocupar))|urgen?(?= (?:taller|mecanico|maquil|costurer|proveedor))
    |al[gq]ui?en(?! (?:le )?(?:interes|quiere|ocupa|necesita|busca|que (?:le|quiera|ocupe|necesite|busque)))(?<!\ba alguien|si alguien)
    |(?:quien(?:es)?|kien) (?:me |nos )?(?:[vb]end|tien|teng|manej|ha[cg]|surt|fabri|maquil|pued|repar|arregl|bord|sabe|distrib|sublim|estamp|rent)[a-z]*
    |donde (?:puedo |se )?(?:consig|conseguir|compr|vend|encuentr|encontrar)[a-z]*|recomiendan|recomienden|algun (?:proveedor|taller|mecanico|contacto)
    |(?<=^\W{0,3})cotizacion (?:de|para)|tendran?|de casualidad|(?<=^\W{0,3})proveedor(?:es)? de(?=[^$]{1,80}\?)|(?:conocen|saben de) (?:a |un|algun)[a-z]*|me (?:hacen? falta|cotizan|pueden cotizar))\b`;
const OFFER = words`\b(?:[vb]endo|vendemos|se venden?|venta|remato|rematamos|remate|ofre[zs]co|ofrecemos|liquido|liquidacion|traspaso
    |hacemos|realizamos|manejamos|fabricamos|maquilamos|rento|buscas|necesitas|ocupas)\b`;

// "¿Felpa en Moroleón?"
const BARE_QUESTION = /^[^$.!?]{1,80}\?[?| ]*$/;

/** The kind that a message states. Where it has words of both, the first decides. */
export function statedKind(folded: string): Kind | undefined {
    if (SEEKS_WORK.test(folded)) return 'offer';
    if (OFFERS_WORK.test(folded)) return 'request';
    const [request, offer] = [folded.search(REQUEST), folded.search(OFFER)];
    if (request < 0 && offer < 0 && BARE_QUESTION.test(folded)) return 'request';
    if (request < 0) return offer < 0 ? undefined : 'offer';
    // "Fabricamos uniformes y buscamos gabardina" introduces the buyer.
    const introduces = /^(?:fabricamos|hacemos|manejamos|maquilamos)/.test(folded.slice(offer));
    return offer < 0 || request < offer || introduces ? 'request' : 'offer';
}

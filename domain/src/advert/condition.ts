import { words } from './passage';

const EITHER = /\b(?:nuev[oa]s?,? (?:o|y|u|y\/o) (?:usad|semi|de uso)|usad[oa]s?,? (?:o|y) nuev|no importa si)/;
const NEVER_USED = words`\b(?:sin (?:usar|uso|estrenar|abrir)|nunca (?:se |la |lo |fue )?(?:us|ocup)[a-z]+|(?:a|para) estrenar|cero uso)\b`;
const USED = words`\b(?:u[sz]ad(?:it)?[oa]s?|semi[ -]?nuev[oa]s?|(?:como|casi) nuev[oa]s?|(?:poco|poquito|medio|de|con) uso(?! (?:rudo|industrial|domestico|pesado))
    |(?:segunda|2da) mano|de segunda(?! calidad)|reacondicionad[oa]s?|reconstruid[oa]s?|(?:use|uso|ocupe|ocupo) (?:muy )?poco|ya no l[ao]s? (?:uso|ocupo))\b`;
// Nobody says of a new machine that it still works.
const WORKS = words`\b(?:funcion(?:ando|a|an|al)|trabaja(?:ndo|n)?|cose (?:muy )?bien|detalles? (?:estetico|de)s?|jala(?:ndo)?|al (?:100|cien)|(?:buen|excelente|perfecto)[ao]?s? (?:estado|condiciones)
    |recien (?:ajustada|afinada|reparada)|servicio recien|mantenimiento (?:reciente|recien|al dia)|para (?:refacciones|reparar|piezas))\b`;
const NEW = words`(?<![a-z] (?:motor|mesa|cubierta|banda|tarjeta|cuchillas?|resistencia|estante|servo) |\b(?:de|colores|tonos|modelos|precio|clientes|una) )
    \b(?:nue[vb](?:ecit|it|esit)?[oa]s?(?! (?:leon|laredo|cuesta|vale|esta en|anda|sale|colores|tonos|clientes|precio|numero|me costo))|en (?:su )?caja (?:cerrada|sellada)|en su caja|sellad[oa]s?)\b`;

export function readCondition(folded: string, isMachine: boolean): 'new' | 'used' | undefined {
    if (EITHER.test(folded)) return undefined;
    if (NEVER_USED.test(folded)) return 'new';
    if (USED.test(folded)) return 'used';
    if (NEW.test(folded)) return 'new';
    return isMachine && WORKS.test(folded) ? 'used' : undefined;
}

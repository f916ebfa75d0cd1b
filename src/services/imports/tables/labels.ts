import { COLUMN_ROLES, COLUMN_ROLE_NAMES, type ColumnRole, foldText } from '@mercado-textil/domain';
import type { Cell } from '../types';

const LONGEST_LABEL = 80;

/** Lower-case words and numbers, without accents or punctuation. */
export const plainWords = (cell: Cell | undefined) =>
    foldText(String(cell ?? ''))
        .replace(/\+/g, ' mas ')
        .replace(/[^\p{L}\d$]+/gu, ' ')
        .trim();

/**
 * How headers name each column, as regular expressions over `plainWords`. The first that fits the whole label wins. Where
 * two columns want a role that only one can have, the earlier pattern wins. A null role is known, and of no use here.
 */
const LABELS: readonly [ColumnRole | null, ...patterns: string[]][] = [
    [null, 'meta .*', '.*\\b(de compra|anterior|antes|compare at|per item|de barras|total|sugerido|envio)', 'peso kg'],
    [null, '(anchura|longitud|altura) cm', '(stock|existencia|inventario) (min|max).*', 'importe', 'subtotal'],
    ['saleEnds', 'dia en que termina.*', 'date sale price ends', 'sale price effective date'],
    ['optionName', 'nombre del atributo \\d+', '(option|attribute) ?\\d+ name'],
    ['optionValue', 'valor(es| es)? del atributo \\d+', '(option|attribute) ?\\d+ value( s)?'],
    ['group', '(url )?handle', 'superior', 'parent'],
    [
        'wholesaleFrom',
        '((cant|cantidad|min|minimo|minima|compra|metros|mts|piezas|pzas|kilos) ){1,2}((de|del|para) )?((medio )?mayoreo)( \\d)?',
        '(medio )?mayoreo( \\d)? (desde|a partir de|min|minimo|cantidad)( \\D+| \\d)?',
        '(cantidad )?(desde|a partir de|wholesale from)( \\D+| \\d)?',
    ],
    [
        'wholesalePrice',
        '.*\\b(mayoreo|mayorista|mayor|wholesale|volumen)\\b.*',
        '(precio |\\$ )?(desde|a partir de|mas de|mas) \\d.*',
        '(precio |\\$ )?(de )?\\d+ (\\w+ )?(mas|o mas|en adelante|a \\d+).*',
    ],
    [
        'salePrice',
        '(precio )?(de |en |con )?(oferta|rebajado|promocion|descuento final)',
        'precio con descuento',
        'sale price',
    ],
    [
        'price',
        '.*\\b(menudeo|publico|menor|pvp|retail)\\b.*',
        '(precio|p) (de )?(venta|normal|lista|regular|actual|nuevo|vigente).*|nuevo precio',
        '(precios?|price)( .*)? (con iva|c iva|iva incluido|neto)',
        '(precios?|price|p ?u|p unit(ario)?|prec|\\$)( .*)?',
        '(variant|regular|unit|list) price',
        '(costo|valor|tarifa)( (unitario|por|x|\\$|mxn).*)?',
    ],
    ['plusVat', '(mas )?iva'],
    [
        'code',
        '(variant )?sku',
        '(codigo|cod|clave|cve|code)( (del? )?(producto|articulo|tela|interno|interna|prod|art))?',
        '(ref|referencia|item code|(no|num|numero) de (articulo|producto))',
        'id( (del? )?(producto|articulo))?',
    ],
    [
        'name',
        '(nombre|titulo|title|name)( (del?|de la) \\w+| comercial)?',
        '(productos?|product( name| title)?)( (o )?(servicio|descripcion))?',
        '(articulos?|concepto|item|mercancia)',
        '((ref|referencia|tipo) de )?(telas?|maquinas?|avios?|servicios?|refacci(on|ones)|equipos?|insumos?)',
    ],
    [
        'description',
        '(descripcion|description|descrip|desc)( (del?|de la) \\w+| larga)?|body html',
        'descripcion corta|short description',
        'detalles?|observaciones|obs|notas?|comentarios?|caracteristicas|especificaciones',
    ],
    [
        'unit',
        '(unidad|unid|uni|und|ud|u)( (de )?(medida|med|m|venta))?|um|udm|unit|se vende por|venta por',
        'presentacion|empaque',
    ],
    [
        'stock',
        '(existencias?|exist|stock|inventario|inv|inventory)( .*)?|variant inventory qty|quantity to sell on facebook',
        '(cantidad|cant|quantity|qty)( (disponible|en \\w+|m|mts|metros|kg|kilos|piezas|pzas))?',
        '(metros|mts|metraje|kilos|kgs|piezas|pzas|unidades)( (disponibles?|en \\w+))?|disponibles?|disponibilidad',
    ],
    ['available', 'availability|in stock|hay|publicado|published|estatus|status|activo'],
    [
        'category',
        '(sub ?)?(categorias?|category|categories|familia|linea)|tipo( de producto)?|(product )?type|seccion|grupo|rubro|departamento',
    ],
    ['condition', 'nuevo (o )?usado|estado del? (equipo|producto|la maquina)'],
    ['color', '(colou?r|colou?rs|colores|tonos?)( disponibles)?'],
    ['width', '(ancho|anchura|width)( .*)?'],
    ['brand', 'vendor|fabricante'],
    ['model', 'mod'],
    ['composition', 'comp|fibra|contenido de fibra'],
    ['weight', '(gramaje|onzas|oz|gsm|peso)( .*)?'],
    ['size', 'medidas?( \\w+)?|tamaño|talla|largo( \\w+)?|calibre'],
    ['partNumber', '(no|num|n|numero) (de )?parte|mpn'],
    ['minimumOrder', '((compra|venta|pedido|cantidad) )?minim[oa]( de (compra|venta))?|moq'],
    ['variant', 'diseño|estampado|acabado|pattern'],
];

const RULES = LABELS.flatMap(([role, ...patterns]) =>
    patterns.map((pattern) => ({ role, pattern: new RegExp(`^(?:${pattern})$`) })),
);

/** The names that our own export uses. */
const OWN_NAMES = new Map(
    COLUMN_ROLES.flatMap((role) => Object.values(COLUMN_ROLE_NAMES[role]).map((name) => [plainWords(name), role])),
);

export interface LabelMeaning {
    role: ColumnRole;
    /** Lower is a surer name for the role. */
    rank: number;
}

export function meaningOf(label: Cell | undefined): LabelMeaning | undefined {
    if (typeof label !== 'string' || label.length > LONGEST_LABEL) return undefined;
    const words = plainWords(label);
    // "$85" is a price, not the name of a column of prices.
    if (/^\$ ?\d/.test(words)) return undefined;
    const rank = RULES.findIndex(({ pattern }) => pattern.test(words));
    const role = OWN_NAMES.get(words) ?? RULES[rank]?.role;
    return role ? { role, rank } : undefined;
}

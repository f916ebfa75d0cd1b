import { imitatesBadge, looksAlike, nameShape } from '../lookAlikeNames';

const alike = (one: string, other: string) => looksAlike(nameShape(one), nameShape(other));

it.each([
    'TEXTILES  LOPEZ',
    'Textiles López, S.A. de C.V.',
    'Textiles Lopez S de RL',
    'Textiles L0pez',
    'Text1les López',
    'TextiIes López',
    'Техtilеs Lóреz',
    '𝐓𝐞𝐱𝐭𝐢𝐥𝐞𝐬 𝐋𝐨𝐩𝐞𝐳',
    'Textiles\u200d Ló\u034fpez',
    'Textiles-López 🧵',
    'TextilesLópez',
    'T e x t i l e s L ó p e z',
    'Textiles Lopes',
    'Textiles Lóppez',
    'Textil López',
    'Texitles López',
    'Textiles López Oficial',
    'Los Textiles de López MX',
])('takes "%s" for Textiles López', (name) => expect(alike(name, 'Textiles López')).toBe(true));

it.each([
    ['Maquinas Rnoreno', 'Máquinas Moreno'],
    ['Ilos i Avios Basquez', 'Hilos i Avíos Vázquez'],
    ['Telas & Hilos', 'Telas y Hilos'],
    ['Confeciones Jiménez', 'Confecciones Giménez'],
    ['Distribudora del Bajío', 'Distribuidora del Bajío'],
])('takes "%s" for "%s"', (one, other) => expect(alike(one, other)).toBe(true));

it.each([
    ['Textiles López Tehuacán', 'Textiles López'],
    ['Telas López', 'Textiles López'],
    ['Textiles Lara', 'Textiles Mara'],
    ['Confecciones Hernández', 'Confecciones Fernández'],
    ['Bordados Marina', 'Bordados Mariana'],
    ['Maquilas Mario', 'Maquilas María'],
    ['Taller 11', 'Taller 1'],
    ['Taller 2000', 'Taller 2001'],
    ['🧵🧵', '✂️✂️'],
])('tells "%s" from "%s"', (one, other) => expect(alike(one, other)).toBe(false));

it('knows a name that imitates the badge', () => {
    const names = ['Telas Sol ✓', 'Telas Sol ✅', 'Telas Sol (Verificado)', 'Verificaciones Textiles', 'Telas Sol 🧵'];
    expect(names.map(imitatesBadge)).toEqual([true, true, true, false, false]);
});

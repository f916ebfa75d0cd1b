import { COLORS } from '../../listing/colors';
import { phraseTable } from '../../search/phrases';

/** The colors of the color card, by any of their names. */
export const colorNames = phraseTable(
    () => COLORS.map(({ name, aliases }) => [[name.es, ...aliases].join(), name.es] as const),
    'stem',
);

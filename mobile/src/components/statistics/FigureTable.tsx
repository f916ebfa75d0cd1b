import { View } from 'react-native';
import { border, space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { Text } from '../kit';

interface FigureTableProps {
    headings: string[];
    /** A row's `label` is what a screen reader says for it. */
    rows: { label: string; cells: string[] }[];
    /** How far text may grow while the columns still share one line. */
    textScaleMax: number;
}

/** A column of dates, and then columns of numbers. */
export function FigureTable({ headings, rows, textScaleMax }: FigureTableProps) {
    const styles = useStyles();
    const cellsOf = (cells: string[], heading?: boolean) =>
        cells.map((cell, column) => (
            <Text
                key={column}
                variant={heading ? 'captionStrong' : 'small'}
                color={heading ? 'muted' : 'text'}
                maxFontSizeMultiplier={textScaleMax}
                style={column > 0 ? styles.number : styles.date}
            >
                {cell}
            </Text>
        ));
    return (
        <View role="list">
            <View aria-hidden style={styles.row}>
                {cellsOf(headings, true)}
            </View>
            {rows.map(({ label, cells }) => (
                <View key={label} accessible role="listitem" aria-label={label} style={styles.row}>
                    {cellsOf(cells)}
                </View>
            ))}
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    row: {
        flexDirection: 'row',
        gap: space.xs,
        paddingVertical: space.sm,
        borderTopWidth: border.hairline,
        borderColor: colors.hairline,
    },
    date: { flex: 3 },
    number: { flex: 4, textAlign: 'right' },
}));

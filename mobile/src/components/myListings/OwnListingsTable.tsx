import { formatInterest } from '@mercado-textil/domain/sales/wording';
import { memo } from 'react';
import { View } from 'react-native';
import { border, radius, size, space } from '../../constants/theme';
import { useTermCell } from '../../hooks/myListings/useTermCell';
import { useLayout } from '../../hooks/useLayout';
import { useTextScale } from '../../hooks/useTextScale';
import { makeStyles } from '../../hooks/useTheme';
import { useLanguage, useTexts } from '../../i18n';
import { toggleSelected, useIsSelected } from '../../stores/myListingsView';
import { IconButton, Pressable, Text } from '../kit';
import type { CardAction } from '../kit/CardActions';
import { Checkbox } from '../kit/Checkbox';
import { type OwnRowProps, SHOWN_ACTIONS, useRowActions } from './rowActions';
import { RowMenuButton, RowNotice, RowPhoto, RowShareButton, RowTags, RowTitle } from './RowParts';
import { SelectAll } from './SelectAll';
import { TermCell, TermCellProblem } from './TermCell';

/** The title's column takes what these leave. On a tablet the figures go under the title, and actions are icons. */
function useColumns() {
    const { desktop } = useLayout();
    const scale = useTextScale();
    return {
        desktop,
        price: { width: 132 * scale },
        quantity: { width: (desktop ? 112 : 92) * scale },
        figures: { width: 148 * scale },
        actions: { width: desktop ? 200 * scale + size.touch : size.touch * SHOWN_ACTIONS },
    };
}

export function TableHead() {
    const styles = useStyles();
    const words = useTexts().myListings.table.columns;
    const columns = useColumns();
    const heading = (name: keyof typeof words) => (
        <Text
            variant="captionStrong"
            color="secondary"
            style={[styles.heading, name === 'listing' ? styles.fill : columns[name]]}
        >
            {words[name]}
        </Text>
    );
    return (
        <View style={[styles.cells, styles.head]}>
            <SelectAll bare />
            {heading('listing')}
            {heading('price')}
            {heading('quantity')}
            {columns.desktop && heading('figures')}
            <View style={{ width: columns.actions.width + size.touch }} />
        </View>
    );
}

function ActionButton({ action, title }: { action: CardAction; title: string }) {
    const styles = useStyles();
    const { label, icon, disabledReason, onPress } = action;
    const name = [`${label}: ${title}`, disabledReason].filter(Boolean).join('. ');
    const button = { disabled: Boolean(disabledReason), onPress };
    if (!useLayout().desktop) return <IconButton {...button} icon={icon} color="brand" label={name} />;
    return (
        <Pressable {...button} aria-label={name} style={styles.action}>
            <Text variant="label" color={disabledReason ? 'muted' : 'brand'} center>
                {label}
            </Text>
        </Pressable>
    );
}

/** A listing's row on a wide window. It keeps what is typed in it, so give it the listing's id as its key. */
export const TableRow = memo(function TableRow(props: OwnRowProps) {
    const { listing, actions } = props;
    const styles = useStyles();
    const words = useTexts().myListings;
    const columns = useColumns();
    const selected = useIsSelected(listing.id);
    const { onRow } = useRowActions(props);
    const cells = [useTermCell(listing, 'price'), useTermCell(listing, 'quantity')];
    const figures = formatInterest({ views: listing.viewCount, contacts: listing.contactCount }, useLanguage());
    const figuresText = (
        <Text variant="caption" color="secondary">
            {figures}
        </Text>
    );

    return (
        <View testID="listing-card" style={[styles.row, selected && styles.selected]}>
            <View style={[styles.cells, styles.padded]}>
                <Checkbox
                    bare
                    label={words.selection.row(listing.title)}
                    checked={selected}
                    onPress={() => toggleSelected(listing.id)}
                />
                <Pressable onPress={() => actions.open(listing)} style={[styles.fill, styles.listing]}>
                    <RowPhoto listing={listing} />
                    <View style={styles.fill}>
                        <RowTitle listing={listing} />
                        <RowTags listing={listing}>{!columns.desktop && figuresText}</RowTags>
                    </View>
                </Pressable>
                {cells.map((cell) => (
                    <View key={cell.name} style={columns[cell.name]}>
                        <TermCell listing={listing} cell={cell} />
                    </View>
                ))}
                {columns.desktop && (
                    <Pressable
                        aria-label={`${figures}. ${words.actions.statistics}`}
                        onPress={() => actions.showStatistics(listing)}
                        style={[styles.action, columns.figures]}
                    >
                        {figuresText}
                    </Pressable>
                )}
                <View style={styles.end}>
                    <View style={[styles.end, columns.actions]}>
                        {onRow.map((action) => (
                            <ActionButton key={action.label} action={action} title={listing.title} />
                        ))}
                        {columns.desktop && <RowShareButton {...props} />}
                    </View>
                    <RowMenuButton {...props} />
                </View>
            </View>
            {cells.map((cell) => (
                <TermCellProblem key={cell.name} cell={cell} />
            ))}
            <RowNotice {...props} />
        </View>
    );
});

const useStyles = makeStyles(({ colors }) => ({
    head: {
        borderWidth: border.hairline,
        borderColor: colors.hairline,
        borderTopLeftRadius: radius.lg,
        borderTopRightRadius: radius.lg,
        backgroundColor: colors.inset,
    },
    heading: { paddingHorizontal: space.sm },
    row: {
        borderWidth: border.hairline,
        borderTopWidth: 0,
        borderColor: colors.hairline,
        backgroundColor: colors.surface,
    },
    selected: { backgroundColor: colors.brandTint },
    cells: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    padded: { paddingVertical: space.xs + space.xxs },
    fill: { flex: 1 },
    listing: {
        minHeight: size.touch,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.smd,
        borderRadius: radius.md,
    },
    end: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
    action: {
        minHeight: size.touch,
        flexShrink: 1,
        justifyContent: 'center',
        paddingHorizontal: space.sm,
        borderRadius: radius.md,
    },
}));

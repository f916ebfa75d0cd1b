import type { Listing } from '@mercado-textil/domain';
import { PRICE_TO_AGREE, unitName } from '@mercado-textil/domain/amounts';
import { priceSuffix, soldBy } from '@mercado-textil/domain/listing/pricing';
import { isEditable } from '@mercado-textil/domain/listing/status';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { radius, size, space } from '../../constants/theme';
import { font } from '../../constants/typography';
import type { TermCellForm } from '../../hooks/myListings/useTermCell';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { useLanguage, useTexts } from '../../i18n';
import { SELECTS_NATIVELY, selectOnWeb } from '../../utils/selectOnFocus';
import { Button, Text } from '../kit';
import { useFieldStyles } from '../kit/Field';

/** A price or a stock in the table. Enter or leaving it saves, and Escape takes back what was typed. */
export function TermCell({ listing, cell }: { listing: Listing; cell: TermCellForm }) {
    const [styles, fieldStyles] = [useStyles(), useFieldStyles()];
    const { colors } = useTheme();
    const language = useLanguage();
    const { columns } = useTexts().myListings.table;
    const [focused, setFocused] = useState(false);
    const isPrice = cell.name === 'price';
    const editable = isEditable(listing.status);
    const unit = isPrice ? priceSuffix(listing, language) : unitName(soldBy(listing), language, 2);

    return (
        <View
            style={[
                fieldStyles.box,
                styles.box,
                !editable && styles.fixed,
                focused && fieldStyles.focused,
                !!cell.error && fieldStyles.invalid,
            ]}
        >
            <TextInput
                aria-label={`${columns[cell.name]}: ${listing.title}`}
                aria-invalid={Boolean(cell.error)}
                aria-busy={cell.busy}
                value={cell.text}
                placeholder={isPrice ? PRICE_TO_AGREE[language] : '—'}
                placeholderTextColor={colors.muted}
                inputMode="decimal"
                autoComplete="off"
                readOnly={!editable || cell.busy}
                selectTextOnFocus={SELECTS_NATIVELY}
                blurOnSubmit={false}
                onChangeText={cell.type}
                onSubmitEditing={cell.save}
                onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && cell.reset()}
                onFocus={(event) => {
                    setFocused(true);
                    selectOnWeb(event);
                }}
                onBlur={() => {
                    setFocused(false);
                    // After a refusal, saving again must be the seller's own choice.
                    if (!cell.error) void cell.save();
                }}
                style={[styles.input, isPrice && styles.price]}
            />
            <View style={styles.marks}>
                {cell.text !== '' && (
                    <Text variant="caption" color="muted" numberOfLines={1}>
                        {unit}
                    </Text>
                )}
            </View>
            {isPrice && cell.text !== '' && !cell.text.includes('$') && (
                <Text variant="label" color="muted" style={styles.currency}>
                    $
                </Text>
            )}
        </View>
    );
}

/** Under the row: why a cell was not saved, and the choice that is left. */
export function TermCellProblem({ cell }: { cell: TermCellForm }) {
    const styles = useStyles();
    const { common } = useTexts();
    if (!cell.error) return null;
    return (
        <View style={styles.problem}>
            <Text role="alert" variant="small" color="danger" style={styles.message}>
                {cell.error}
            </Text>
            <Button compact variant="secondary" label={common.save} onPress={cell.save} />
            <Button compact variant="ghost" label={common.cancel} onPress={cell.reset} />
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    box: { minHeight: size.touch, paddingHorizontal: 0, borderRadius: radius.md, backgroundColor: colors.surface },
    fixed: { borderColor: colors.clear, backgroundColor: colors.clear },
    input: {
        ...font('label'),
        flex: 1,
        minWidth: 0,
        minHeight: size.touch,
        paddingHorizontal: space.sm,
        paddingTop: 0,
        paddingBottom: space.md,
        color: colors.text,
    },
    price: { paddingLeft: space.md + space.xs },
    marks: { position: 'absolute', left: space.sm, right: space.xs, bottom: space.xs, pointerEvents: 'none' },
    currency: { position: 'absolute', left: space.sm, top: space.xs + space.xxs, pointerEvents: 'none' },
    problem: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingHorizontal: space.smd,
        paddingBottom: space.sm,
    },
    message: { flex: 1, textAlign: 'right' },
}));

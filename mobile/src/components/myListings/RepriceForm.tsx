import type { BulkResult } from '@mercado-textil/domain';
import { formatMoney } from '@mercado-textil/domain/amounts';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../constants/theme';
import type { BulkChanger } from '../../hooks/myListings/useBulkChange';
import { DIRECTIONS, useRepriceForm } from '../../hooks/myListings/useRepriceForm';
import { useTexts } from '../../i18n';
import type { BulkTarget } from '../../services/bulkChanges';
import {
    Button,
    Chip,
    ChipRow,
    ErrorBox,
    Icon,
    QueryView,
    Segmented,
    Skeleton,
    SkeletonGroup,
    Text,
    TextField,
    TipBox,
} from '../kit';
import { AttemptNotices } from './AttemptNotices';
import { SkippedListings } from './SkippedListings';

const USUAL_PERCENTS = [3, 5, 10, 15];
const EXAMPLES_SHOWN = 3;

function Preview({ result }: { result: BulkResult }) {
    const { reprice: words, bulk } = useTexts().myListings;
    const examples = result.examples.slice(0, EXAMPLES_SHOWN);
    const { budgets, oldPriceInText } = result;
    return (
        <View role="status" style={styles.preview}>
            {examples.length > 0 && <Text variant="label">{words.preview}</Text>}
            {examples.map(({ id, title, from, to }) => (
                <View
                    key={id}
                    accessible
                    role="img"
                    aria-label={`${title}: ${words.change(formatMoney(from), formatMoney(to))}`}
                    style={styles.example}
                >
                    <Text variant="small" style={styles.title}>
                        {title}
                    </Text>
                    <Text variant="small" color="muted">
                        {formatMoney(from)}
                    </Text>
                    <Icon name="arrow-forward" size="xs" color="muted" />
                    <Text variant="label" color="brand">
                        {formatMoney(to)}
                    </Text>
                </View>
            ))}
            {result.updated > examples.length && (
                <Text variant="small" color="muted">
                    {bulk.andMore(result.updated - examples.length)}
                </Text>
            )}
            {result.unchanged > 0 && (
                <Text variant="small" color="muted">
                    {words.unchanged(result.unchanged)}
                </Text>
            )}
            {budgets !== undefined && <Text variant="small">{words.budgets(budgets)}</Text>}
            {oldPriceInText && (
                <TipBox
                    tone="warning"
                    icon="alert-circle-outline"
                    message={words.oldPriceInText(oldPriceInText.title, oldPriceInText.count - 1)}
                />
            )}
            <SkippedListings result={result} />
        </View>
    );
}

interface RepriceFormProps {
    target: BulkTarget;
    bulk: BulkChanger;
    onSaved: () => void;
}

/** Raises or lowers the selected prices by a percentage. It saves only once the new prices have been shown. */
export function RepriceForm({ target, bulk, onSaved }: RepriceFormProps) {
    const { reprice: words, bulk: names } = useTexts().myListings;
    const form = useRepriceForm(target, bulk, onSaved);
    const { direction, percent, preview } = form;
    const count = percent === undefined ? undefined : preview.data?.updated;

    return (
        <View style={styles.form}>
            <AttemptNotices about={({ kind }) => kind === 'bulk'} />
            <Segmented
                label={words.direction}
                options={DIRECTIONS.map((value) => ({ value, label: words.directions[value] }))}
                value={direction}
                onChange={form.setDirection}
            />
            <View>
                <TextField
                    label={words.percent}
                    suffix="%"
                    inputMode="decimal"
                    autoComplete="off"
                    value={form.text}
                    onChangeText={form.setText}
                    hint={words.hint}
                    error={form.error}
                />
                <ChipRow>
                    {USUAL_PERCENTS.map((usual) => (
                        <Chip
                            key={usual}
                            label={`${usual}%`}
                            selected={usual === percent}
                            onPress={() => form.setText(String(usual))}
                        />
                    ))}
                </ChipRow>
            </View>
            {percent !== undefined && (
                <QueryView
                    query={preview}
                    skeleton={
                        <SkeletonGroup>
                            <Skeleton height={size.thumbnail} />
                        </SkeletonGroup>
                    }
                >
                    {(result) => <Preview result={result} />}
                </QueryView>
            )}
            <ErrorBox message={form.problem} />
            <Button
                label={count ? words.apply[direction](count) : names.reprice}
                loading={form.frozen}
                disabled={count === undefined}
                disabledReason={
                    bulk.disabledReason ||
                    (percent === undefined && words.needsPercent) ||
                    (count === 0 && words.nothing)
                }
                onPress={form.save}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    form: { gap: space.md },
    preview: { gap: space.xs },
    example: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
    title: { flexGrow: 1, flexShrink: 1, flexBasis: '40%', minWidth: 'auto' },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space } from '../../constants/theme';
import { useActiveFilters } from '../../hooks/browse/useActiveFilters';
import type { Results } from '../../hooks/browse/useResults';
import { makeStyles } from '../../hooks/useTheme';
import { useTexts } from '../../i18n';
import { filterOfFields } from '../../services/browse/activeFilters';
import { requireAccount } from '../../services/navigation/signInFlow';
import { undoDrop, useDroppedFilters } from '../../stores/search';
import { NO_FILTERS } from '../../utils/searchFilters';
import { Button, Text } from '../kit';
import { RelaxButton } from './RelaxButton';

// What a list says when it shows something other than exactly what was asked for.

function Notice({ message, detail, children }: { message: string; detail?: string; children?: ReactNode }) {
    const styles = useStyles();
    return (
        <View aria-live="polite" style={styles.notice}>
            <View style={styles.words}>
                <Text variant={detail ? 'label' : 'small'}>{message}</Text>
                {detail ? <Text variant="small">{detail}</Text> : null}
            </View>
            {children}
        </View>
    );
}

const quoted = (texts: string[]) => texts.map((text) => `“${text}”`).join(', ');

export function CorrectionNotice({ results: { firstPage, fallback } }: { results: Results }) {
    const { browse } = useTexts();
    if (!firstPage?.correctedQuery || fallback) return null;
    const say = firstPage.items.length > 0 ? browse.corrected : browse.correctedInVain;
    return <Notice message={say(firstPage.correctedQuery)} />;
}

/** Names the words that were left out. With `plain`, it shows no action. */
export function FallbackNotice({ results, plain }: { results: Results; plain?: boolean }) {
    const { browse } = useTexts();
    const navigation = useNavigation();
    const { filters, fallback } = results;
    if (!fallback) return null;

    return (
        <Notice message={browse.notFoundWith(quoted(fallback.dropped))} detail={browse.corrected(fallback.q)}>
            {!plain && <RelaxButton results={results} variant="ghost" />}
            {!plain && (
                <Button
                    compact
                    variant="ghost"
                    icon="megaphone-outline"
                    label={browse.empty.post[filters.kind]}
                    onPress={() => requireAccount(() => navigation.navigate('Post', { search: filters }))}
                />
            )}
        </Notice>
    );
}

export function DroppedFiltersNotice() {
    const { browse } = useTexts();
    const { before, fields, canRestore } = useDroppedFilters();
    const { label } = filterOfFields(fields, useActiveFilters(before ?? NO_FILTERS));
    if (!label) return null;
    return (
        <Notice message={browse.dropped(label)}>
            {canRestore && <Button compact variant="ghost" label={browse.restoreDropped} onPress={undoDrop} />}
        </Notice>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    notice: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'center',
        marginHorizontal: space.md,
        marginTop: space.xs,
        marginBottom: space.sm,
        borderRadius: radius.lg,
        backgroundColor: colors.goldTint,
    },
    words: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.smd, paddingVertical: space.sm },
}));

import type { Kind } from '@mercado-textil/domain';
import { formatNumber } from '@mercado-textil/domain/amounts';
import { KINDS } from '@mercado-textil/domain/listing/terms';
import { View } from 'react-native';
import { border, size, space } from '../../constants/theme';
import { useTextScale } from '../../hooks/useTextScale';
import { makeStyles } from '../../hooks/useTheme';
import { useTexts } from '../../i18n';
import { Pressable, Text } from '../kit';

interface KindToggleProps {
    kind: Kind;
    onChange: (kind: Kind) => void;
    /** The matches on this side and on the other. A side with none shows no number. */
    counts?: { total?: number; otherKind?: number };
}

export function KindToggle({ kind, onChange, counts }: KindToggleProps) {
    const styles = useStyles();
    const enlarged = useTextScale() > 1;
    const { browse } = useTexts();
    return (
        <View role="tablist" aria-label={browse.kind} style={[styles.tabs, enlarged && styles.wrapping]}>
            {KINDS.map((value) => {
                const chosen = value === kind;
                const count = chosen ? counts?.total : counts?.otherKind;
                return (
                    <Pressable
                        key={value}
                        role="tab"
                        aria-selected={chosen}
                        onPress={() => onChange(value)}
                        style={[styles.tab, chosen && styles.chosen]}
                    >
                        <Text variant="label" color={chosen ? 'brand' : 'secondary'} center>
                            {browse.kinds[value]}
                            {count ? <Text variant="caption" color="muted">{` (${formatNumber(count)})`}</Text> : null}
                        </Text>
                    </Pressable>
                );
            })}
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    tabs: { flexDirection: 'row' },
    wrapping: { flexWrap: 'wrap' },
    // Short of room, a count goes under its name.
    tab: {
        flexGrow: 1,
        flexShrink: 1,
        minHeight: size.touch,
        justifyContent: 'center',
        paddingHorizontal: space.xs,
        borderBottomWidth: border.strong,
        borderColor: colors.hairline,
    },
    chosen: { borderColor: colors.brand },
}));

import { COLORS, colorName, findColor, joinColors, splitColors } from '@mercado-textil/domain/listing/colors';
import { useState } from 'react';
import { View } from 'react-native';
import { border, radius, size, space } from '../../constants/theme';
import { useTextScale } from '../../hooks/useTextScale';
import { makeStyles } from '../../hooks/useTheme';
import { useLanguage, useTexts } from '../../i18n';
import { Field, Icon, Pressable, Sheet, Text, TextField } from '../kit';
import type { FieldProps } from '../kit/Field';
import { PickerButton } from '../kit/picker/PickerButton';
import { Swatch } from '../listing/Swatch';

const TILE_WIDTH = 76;

interface ColorFieldProps extends FieldProps {
    /** Names separated by commas. */
    value: string;
    onChangeText: (text: string) => void;
}

function ColorCard({ label, value, onChangeText }: ColorFieldProps) {
    const styles = useStyles();
    const words = useTexts().tradeTerms.colors;
    const language = useLanguage();
    const flexBasis = TILE_WIDTH * useTextScale();
    // Separate state, or typing "Azul petróleo" would turn into the swatch "Azul" halfway.
    const [choice, setChoice] = useState(() => ({
        picked: splitColors(value).flatMap((name) => findColor(name)?.name.es ?? []),
        others: joinColors(splitColors(value).filter((name) => !findColor(name))),
    }));
    const { picked, others } = choice;

    function choose(changed: typeof choice) {
        setChoice(changed);
        onChangeText(joinColors(splitColors(joinColors([...changed.picked, changed.others]))));
    }

    return (
        <View style={styles.card}>
            <View role="group" aria-label={label} style={styles.tiles}>
                {COLORS.map(({ name }) => {
                    const ticked = picked.includes(name.es);
                    const toggled = ticked ? picked.filter((other) => other !== name.es) : [...picked, name.es];
                    return (
                        <Pressable
                            key={name.es}
                            role="checkbox"
                            aria-checked={ticked}
                            aria-label={name[language]}
                            onPress={() => choose({ picked: toggled, others })}
                            style={[styles.tile, { flexBasis }, ticked && styles.ticked]}
                        >
                            <Swatch name={name.es} diameter={space.xl} />
                            <Text variant={ticked ? 'captionStrong' : 'caption'} center>
                                {name[language]}
                            </Text>
                            {ticked && (
                                <View style={styles.tick}>
                                    <Icon name="checkmark-circle" size="sm" color="brand" />
                                </View>
                            )}
                        </Pressable>
                    );
                })}
            </View>
            <TextField
                wraps
                label={words.others}
                hint={words.othersHint}
                value={others}
                onChangeText={(text) => choose({ picked, others: text })}
            />
        </View>
    );
}

/** Several colors from a card of swatches, and any others by name. */
export function ColorField({ value, onChangeText, ...field }: ColorFieldProps) {
    const { common, tradeTerms } = useTexts();
    const language = useLanguage();
    const [open, setOpen] = useState(false);
    const names = splitColors(value);

    return (
        <Field {...field}>
            <PickerButton
                field={field}
                answer={joinColors(names.map((name) => colorName(name, language)))}
                placeholder={tradeTerms.colors.choose}
                leading={names[0] && <Swatch name={names[0]} diameter={space.lg} />}
                onPress={() => setOpen(true)}
            />
            <Sheet tall visible={open} title={field.label} closeLabel={common.done} onClose={() => setOpen(false)}>
                <ColorCard label={field.label} value={value} onChangeText={onChangeText} />
            </Sheet>
        </Field>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    card: { gap: space.md },
    tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
    tile: {
        flexGrow: 1,
        minHeight: size.touch,
        alignItems: 'center',
        gap: space.xxs,
        paddingVertical: space.xs,
        borderRadius: radius.md,
        borderWidth: border.strong,
        borderColor: colors.clear,
    },
    ticked: { borderColor: colors.brand, backgroundColor: colors.brandTint },
    tick: { position: 'absolute', top: 0, right: 0 },
}));

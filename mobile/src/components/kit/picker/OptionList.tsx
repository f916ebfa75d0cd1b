import { foldText } from '@mercado-textil/domain/text';
import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../constants/theme';
import { useTexts } from '../../../i18n';
import type { Choice } from '../ChoiceTiles';
import { Icon } from '../Icon';
import { Divider, Row } from '../Row';
import { SearchField } from '../SearchField';
import { Text } from '../Text';

export interface PickerOption<Value> extends Choice<Value> {
    /** Other names that find it. */
    aliases?: readonly string[];
}

export interface OptionSource<Value> {
    options: readonly PickerOption<Value>[];
    /** In place of the plain search by label and alias. Not called for empty text. */
    search?: (text: string) => readonly PickerOption<Value>[];
    searchLabel?: string;
    /** Under the options, until something is typed. */
    footnote?: string;
}

interface OptionListProps<Value> extends OptionSource<Value> {
    label: string;
    chosen: readonly Value[];
    multiple?: boolean;
    onPick: (value: Value) => void;
}

const SHORT_LIST = 8;

export const isSearchable = <Value,>({ options, search }: OptionSource<Value>) =>
    Boolean(search) || options.length > SHORT_LIST;

const comparable = (text: string) => foldText(text).replace(/[\s.]/g, '');

function matching<Value>({ options, search }: OptionSource<Value>, text: string) {
    const wanted = comparable(text);
    if (!wanted) return options;
    if (search) return search(text);
    return options.filter(({ label, aliases = [] }) =>
        [label, ...aliases].some((name) => comparable(name).includes(wanted)),
    );
}

/** The inside of a picker's sheet: search, ruled rows and ticks. */
export function OptionList<Value extends string>({
    label,
    chosen,
    multiple,
    onPick,
    ...source
}: OptionListProps<Value>) {
    const { common } = useTexts();
    const [text, setText] = useState('');
    const shown = matching(source, text);
    const note = shown.length === 0 ? common.noMatches : !text && source.footnote;

    return (
        <>
            {isSearchable(source) && (
                <SearchField
                    label={source.searchLabel ?? common.search}
                    value={text}
                    onChangeText={setText}
                    style={styles.search}
                />
            )}
            <View role={multiple ? 'group' : 'radiogroup'} aria-label={label}>
                {shown.map((option, index) => {
                    const ticked = chosen.includes(option.value);
                    const mark = multiple ? (ticked ? 'checkbox' : 'square-outline') : ticked && 'checkmark';
                    return (
                        <Fragment key={option.value}>
                            {index > 0 && <Divider />}
                            <Row
                                role={multiple ? 'checkbox' : 'radio'}
                                aria-checked={ticked}
                                label={option.label}
                                hint={option.hint}
                                icon={option.icon}
                                trailing={mark && <Icon name={mark} color={ticked ? 'brand' : 'muted'} />}
                                onPress={() => onPick(option.value)}
                            />
                        </Fragment>
                    );
                })}
            </View>
            {note ? (
                <Text color="muted" center style={styles.none}>
                    {note}
                </Text>
            ) : null}
        </>
    );
}

const styles = StyleSheet.create({
    search: { marginHorizontal: space.md, marginTop: space.xxs, marginBottom: space.sm },
    none: { padding: space.lg },
});

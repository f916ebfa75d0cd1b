import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import type { BulkChanger } from '../../hooks/myListings/useBulkChange';
import type { SelectedListings } from '../../hooks/myListings/useSelection';
import { useLayout } from '../../hooks/useLayout';
import { useTexts } from '../../i18n';
import type { BulkEdit } from '../../services/bulkChanges';
import { stopSelecting, useMyListingsView } from '../../stores/myListingsView';
import { ActionSheet, Button, IconButton, type MenuAction, Sheet, Text, confirm, toast } from '../kit';
import { RepriceForm } from './RepriceForm';

interface SelectionBarProps {
    selected: SelectedListings;
    bulk: BulkChanger;
}

/** What can be done to the selection under the current tab, the most usual first. */
function useBulkActions({ selected: { target, count = 0 }, bulk }: SelectionBarProps, onReprice: () => void) {
    const { common, myListings } = useTexts();
    const { actions: names, bulk: words, deleteQuestion } = myListings;
    const tab = useMyListingsView((view) => view.tab);
    const apply = (label: string, edit: BulkEdit) => bulk.apply(label, target, edit).catch(toast.error);
    const action = (label: string, icon: MenuAction['icon'], edit: BulkEdit, hint?: string): MenuAction => ({
        label,
        icon,
        hint,
        onPress: () => apply(label, edit),
    });

    async function askAndDelete() {
        const { title, message } = words.deleteQuestion;
        const question = { title: title(count), message, confirmLabel: deleteQuestion.confirm, danger: true };
        if (await confirm(question)) await apply(common.delete, { status: 'removed' });
    }

    const reprice: MenuAction = { label: words.reprice, icon: 'pricetag-outline', onPress: onReprice };
    const remove: MenuAction = { label: common.delete, icon: 'trash-outline', danger: true, onPress: askAndDelete };
    const byTab: Record<typeof tab, MenuAction[]> = {
        active: [
            reprice,
            action(names.pause, 'pause-outline', { status: 'paused' }),
            action(names.feature, 'star-outline', { featured: true }),
            action(names.unfeature, 'remove', { featured: false }),
            action(words.confirm, 'checkmark-done-outline', { confirm: true }, words.confirmHint),
            remove,
        ],
        paused: [action(names.resume, 'play-outline', { status: 'active' }), reprice, remove],
        sold: [remove],
    };
    return byTab[tab];
}

/** The screen's footer while rows are being chosen: how many, and what to do with them. */
export function SelectionBar({ selected, bulk }: SelectionBarProps) {
    const { common, myListings } = useTexts();
    const words = myListings.selection;
    const { wide, desktop } = useLayout();
    const [sheet, setSheet] = useState<'reprice' | 'menu'>();
    const close = () => setSheet(undefined);
    const actions = useBulkActions({ selected, bulk }, () => setSheet('reprice'));
    const { count } = selected;
    const counted = count === undefined ? common.loading : count === 0 ? words.none : words.count(count);
    const inBar = desktop ? 3 : wide ? 2 : 1;
    const button = {
        compact: true,
        disabled: !count || bulk.busy || Boolean(bulk.disabledReason),
        style: !wide && styles.grow,
    };

    return (
        <View style={wide && styles.line}>
            <View style={[styles.line, wide && styles.fill]}>
                <View role="status" style={styles.fill}>
                    <Text variant="bodyStrong">{counted}</Text>
                    {bulk.disabledReason ? (
                        <Text variant="caption" color="secondary">
                            {bulk.disabledReason}
                        </Text>
                    ) : null}
                </View>
                {!wide && <IconButton icon="close" color="secondary" label={words.stop} onPress={stopSelecting} />}
            </View>
            <View style={[styles.line, styles.wrapping]}>
                {actions.slice(0, inBar).map(({ label, danger, onPress }, index) => (
                    <Button
                        {...button}
                        key={label}
                        label={label}
                        variant={danger ? 'danger' : index === 0 ? 'primary' : 'secondary'}
                        loading={index === 0 && bulk.busy}
                        onPress={onPress}
                    />
                ))}
                {actions.length > inBar && (
                    <Button {...button} variant="secondary" label={words.more} onPress={() => setSheet('menu')} />
                )}
                {wide && <IconButton icon="close" color="secondary" label={words.stop} onPress={stopSelecting} />}
            </View>
            <ActionSheet visible={sheet === 'menu'} title={counted} actions={actions.slice(inBar)} onClose={close} />
            <Sheet visible={sheet === 'reprice'} title={myListings.bulk.reprice} onClose={close}>
                <RepriceForm target={selected.target} bulk={bulk} onSaved={close} />
            </Sheet>
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    wrapping: { flexWrap: 'wrap' },
    fill: { flex: 1 },
    grow: { flexGrow: 1 },
});

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FIXED_TEXT_SCALE_MAX, radius, shadow, size, space } from '../../../constants/theme';
import { makeStyles } from '../../../hooks/useTheme';
import { useTexts } from '../../../i18n';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

export interface SheetProps {
    visible: boolean;
    title: string;
    /** The user wants it closed: set `visible` to false. */
    onClose: () => void;
    /** It has gone. Navigate or open a dialog from here. */
    onClosed?: () => void;
    /** A word in place of the cross, as "Listo". */
    closeLabel?: string;
    /** A fixed, nearly full height, for a list that is filtered while it shows. */
    tall?: boolean;
    /** No side padding, for rows. */
    flush?: boolean;
    /** Mounted only while the sheet shows. Keep a form's state in a component in here, or keystrokes get lost. */
    children: ReactNode;
}

export function SheetHeader({ title, closeLabel, onClose }: Pick<SheetProps, 'title' | 'closeLabel' | 'onClose'>) {
    const styles = useSheetStyles();
    const { common } = useTexts();
    return (
        <View style={styles.header}>
            <Text
                role="heading"
                variant="heading"
                numberOfLines={2}
                maxFontSizeMultiplier={FIXED_TEXT_SCALE_MAX}
                style={styles.title}
            >
                {title}
            </Text>
            {closeLabel ? (
                <Button variant="ghost" label={closeLabel} onPress={onClose} />
            ) : (
                <IconButton icon="close" color="secondary" label={common.close} onPress={onClose} />
            )}
        </View>
    );
}

export const useSheetStyles = makeStyles(({ colors }) => ({
    surface: { borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl, backgroundColor: colors.surface },
    handle: { width: space.xl, backgroundColor: colors.inputBorder },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: space.md,
        paddingRight: space.xs,
        paddingBottom: space.xs,
    },
    title: { flex: 1, marginVertical: space.sm },
    padded: { gap: space.md, paddingHorizontal: space.md },
    stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
    scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
    panel: { width: '100%', maxWidth: size.page, maxHeight: '90%', paddingTop: space.sm },
    wideStage: { justifyContent: 'center' },
    widePanel: { maxWidth: size.sheet, borderRadius: radius.xl, overflow: 'hidden', boxShadow: shadow.raised },
    wideTall: { maxHeight: size.page },
    tall: { height: '90%' },
}));

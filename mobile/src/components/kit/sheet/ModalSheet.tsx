import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../../constants/theme';
import { useBackCloses } from '../../../hooks/useBackCloses';
import { useLayout } from '../../../hooks/useLayout';
import { useOverlay } from '../../../hooks/useOverlay';
import { Appear } from '../Appear';
import { TapShield } from '../TapShield';
import { SheetHeader } from './SheetHeader';
import { useSheetStyles } from './sheetStyles';
import type { SheetProps } from './types';

/** A browser's sheet: a plain modal, which keeps the gesture and animation libraries out of the web bundle. */
export function ModalSheet({ visible, title, closeLabel, onClose, onClosed, tall, flush, children }: SheetProps) {
    const styles = useSheetStyles();
    const { bottom } = useSafeAreaInsets();
    const { wide } = useLayout();
    useBackCloses(visible, onClose);
    useOverlay(visible);
    return (
        <Modal transparent visible={visible} aria-label={title} onRequestClose={onClose} onDismiss={onClosed}>
            <View style={[styles.stage, wide && styles.wideStage]}>
                <Appear
                    from="below"
                    style={[
                        styles.surface,
                        styles.panel,
                        tall && styles.tall,
                        wide && styles.widePanel,
                        wide && tall && styles.wideTall,
                    ]}
                >
                    <SheetHeader title={title} closeLabel={closeLabel} onClose={onClose} />
                    <ScrollView
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={[!flush && styles.padded, { paddingBottom: bottom + space.md }]}
                    >
                        {children}
                    </ScrollView>
                </Appear>
                {/* Last, so that the modal's first focus goes to the panel. */}
                <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={[styles.scrim, { zIndex: -1 }]} />
                <TapShield zone="screen" />
            </View>
        </Modal>
    );
}

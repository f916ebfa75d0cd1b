import {
    BottomSheetBackdrop,
    type BottomSheetBackdropProps,
    BottomSheetModal,
    BottomSheetScrollView,
    BottomSheetTextInput,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../constants/theme';
import { type InputComponent, InputContext } from '../Field';
import { SheetHeader, type SheetProps, useSheetStyles } from './SheetHeader';

const TALL = ['90%'];

// The header has the labelled way to close.
const Backdrop = (props: BottomSheetBackdropProps) => (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />
);

export function Sheet({ visible, title, closeLabel, onClose, onClosed, tall, flush, children }: SheetProps) {
    const styles = useSheetStyles();
    const insets = useSafeAreaInsets();
    const modal = useRef<BottomSheetModal>(null);
    // Dismissing a sheet that is not showing leaves it unable to open again.
    const showing = useRef(false);

    useEffect(() => {
        if (visible === showing.current) return;
        showing.current = visible;
        Keyboard.dismiss();
        if (visible) modal.current?.present();
        else modal.current?.dismiss();
    }, [visible]);

    useEffect(() => {
        if (!visible) return;
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            onClose();
            return true;
        });
        return () => subscription.remove();
    }, [visible, onClose]);

    function handleDismiss() {
        const byGesture = showing.current;
        showing.current = false;
        if (byGesture) onClose();
        onClosed?.();
    }

    return (
        <BottomSheetModal
            ref={modal}
            onDismiss={handleDismiss}
            stackBehavior="push"
            accessible={false}
            snapPoints={tall ? TALL : undefined}
            enableDynamicSizing={!tall}
            topInset={insets.top}
            keyboardBehavior="interactive"
            keyboardBlurBehavior="restore"
            backdropComponent={Backdrop}
            backgroundStyle={styles.surface}
            handleIndicatorStyle={styles.handle}
        >
            <BottomSheetScrollView
                accessibilityViewIsModal
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ paddingBottom: insets.bottom + space.md }}
            >
                <SheetHeader title={title} closeLabel={closeLabel} onClose={onClose} />
                <InputContext value={BottomSheetTextInput as InputComponent}>
                    <View style={!flush && styles.padded}>{children}</View>
                </InputContext>
            </BottomSheetScrollView>
        </BottomSheetModal>
    );
}

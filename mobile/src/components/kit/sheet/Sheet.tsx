import {
    BottomSheetBackdrop,
    type BottomSheetBackdropProps,
    type BottomSheetBackgroundProps,
    BottomSheetHandle,
    type BottomSheetHandleProps,
    BottomSheetModal,
    BottomSheetScrollView,
    BottomSheetTextInput,
} from '@gorhom/bottom-sheet';
import { useCallback, useContext, useEffect, useRef } from 'react';
import { BackHandler, Keyboard, View, useWindowDimensions } from 'react-native';
import { size, space } from '../../../constants/theme';
import { useOverlay } from '../../../hooks/useOverlay';
import { type InputComponent, InputContext } from '../Field';
import { WindowInsets } from '../windowInsets';
import { useOpenSheets } from './openSheets';
import { SheetHeader } from './SheetHeader';
import { useSheetStyles } from './sheetStyles';
import type { SheetProps } from './types';

const TALL = ['90%'];

// The header has the labelled way to close.
const Backdrop = (props: BottomSheetBackdropProps) => (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />
);

// The library's own would be read out in English.
const Background = ({ style }: BottomSheetBackgroundProps) => <View pointerEvents="none" style={style} />;

export function Sheet({ visible, title, closeLabel, onClose, onClosed, tall, flush, children }: SheetProps) {
    const styles = useSheetStyles();
    const insets = useContext(WindowInsets);
    const marginHorizontal = Math.max(0, useWindowDimensions().width - size.page) / 2;
    const modal = useRef<BottomSheetModal>(null);
    // Dismissing a sheet that is not showing leaves it unable to open again.
    const showing = useRef(false);
    const latestOnClose = useRef(onClose);
    const close = useCallback(() => latestOnClose.current(), []);
    useOverlay(visible);

    useEffect(() => {
        latestOnClose.current = onClose;
    });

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
            close();
            return true;
        });
        useOpenSheets.setState((count) => count + 1, true);
        return () => {
            subscription.remove();
            useOpenSheets.setState((count) => count - 1, true);
        };
    }, [visible, close]);

    // In the handle, the header stays in sight above a long list.
    const Handle = useCallback(
        (props: BottomSheetHandleProps) => (
            <>
                <BottomSheetHandle
                    {...props}
                    accessible={false}
                    accessibilityLabel={null}
                    accessibilityHint={null}
                    accessibilityRole={null}
                />
                <SheetHeader title={title} closeLabel={closeLabel} onClose={close} />
            </>
        ),
        [title, closeLabel, close],
    );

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
            accessibilityLabel={null}
            accessibilityRole={null}
            snapPoints={tall ? TALL : undefined}
            enableDynamicSizing={!tall}
            topInset={insets.top}
            keyboardBehavior="interactive"
            keyboardBlurBehavior="restore"
            backdropComponent={Backdrop}
            backgroundComponent={Background}
            handleComponent={Handle}
            style={{ marginHorizontal }}
            backgroundStyle={styles.surface}
            handleIndicatorStyle={styles.handle}
        >
            <BottomSheetScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ paddingBottom: insets.bottom + space.md }}
            >
                <InputContext value={BottomSheetTextInput as InputComponent}>
                    <View style={!flush && styles.padded}>{children}</View>
                </InputContext>
            </BottomSheetScrollView>
        </BottomSheetModal>
    );
}

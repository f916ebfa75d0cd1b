import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

export function SheetProvider({ children }: { children: ReactNode }) {
    return (
        <GestureHandlerRootView>
            <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
        </GestureHandlerRootView>
    );
}

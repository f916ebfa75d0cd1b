import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useOpenSheets } from './openSheets';

export function SheetProvider({ children }: { children: ReactNode }) {
    // A sheet is no system modal, so a screen reader would wander into the screen behind it.
    const covered = useOpenSheets((count) => count > 0);
    return (
        <GestureHandlerRootView>
            <BottomSheetModalProvider>
                <View aria-hidden={covered} collapsable={false} style={styles.app}>
                    {children}
                </View>
            </BottomSheetModalProvider>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({ app: { flex: 1 } });

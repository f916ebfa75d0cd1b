// Stand-ins for the native modules that every screen reaches.

jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'es', languageTag: 'es-MX' }] }));
jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('react-native-gesture-handler', () => ({ GestureHandlerRootView: require('react-native').View }));

jest.mock('expo-secure-store', () => {
    const items = new Map();
    return {
        getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
        setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
        deleteItemAsync: jest.fn(async (key) => void items.delete(key)),
    };
});

// Nothing is laid out under Jest, so the list is told its sizes.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => ({ x: 0, y: 0, width: 360, height: 740 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 360, height: 0 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 360, height: 130 }),
}));

// The library's own mock always shows its content and never reports closing.
jest.mock('@gorhom/bottom-sheet', () => {
    const { Fragment, useImperativeHandle, useState } = require('react');
    const { ScrollView, TextInput } = require('react-native');
    function BottomSheetModal({ ref, children, handleComponent: Handle, onDismiss }) {
        const [shown, setShown] = useState(false);
        useImperativeHandle(ref, () => ({
            present: () => setShown(true),
            dismiss: () => {
                setShown(false);
                onDismiss();
            },
        }));
        return shown ? (
            <>
                <Handle />
                {children}
            </>
        ) : null;
    }
    return {
        BottomSheetHandle: () => null,
        BottomSheetModal,
        BottomSheetModalProvider: Fragment,
        BottomSheetScrollView: ScrollView,
        BottomSheetTextInput: TextInput,
    };
});

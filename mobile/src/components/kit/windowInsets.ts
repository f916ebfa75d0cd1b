import { createContext } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';

/** For what covers the whole window. Inside the app's frame, `useSafeAreaInsets` gives only what the frame left. */
export const WindowInsets = createContext<EdgeInsets>({ top: 0, right: 0, bottom: 0, left: 0 });

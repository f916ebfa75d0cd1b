import { Platform } from 'react-native';

/** Props that let a browser's keyboard scroll an area with no control in it. */
export const KEYBOARD_SCROLLABLE = Platform.OS === 'web' ? ({ tabIndex: 0 } as const) : {};

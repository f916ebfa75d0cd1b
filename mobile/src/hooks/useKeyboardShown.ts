import { Keyboard, Platform } from 'react-native';
import { create } from 'zustand';

/** Whether the on-screen keyboard is up. Never on the web, whose browser makes room by itself. */
export const useKeyboardShown = create(() => false);

// Only iOS tells beforehand, which lets the layout move along with the keyboard.
const WHEN = Platform.OS === 'ios' ? 'Will' : 'Did';
Keyboard.addListener(`keyboard${WHEN}Show`, () => useKeyboardShown.setState(true, true));
Keyboard.addListener(`keyboard${WHEN}Hide`, () => useKeyboardShown.setState(false, true));

import { useWindowDimensions } from 'react-native';
import { BROWSER_TEXT_SCALE } from '../constants/browserTextScale';

const LARGE_TEXT = 1.3;

/** How much the phone's or the browser's settings enlarge text. */
export const useTextScale = () => useWindowDimensions().fontScale * BROWSER_TEXT_SCALE;

/** With large text, what stood side by side goes one under another. */
export const useLargeText = () => useTextScale() > LARGE_TEXT;

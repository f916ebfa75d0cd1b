const USUAL_FONT_SIZE = 16;

/** The text size chosen in the browser's settings, which sizes in pixels would ignore. */
export const BROWSER_TEXT_SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;

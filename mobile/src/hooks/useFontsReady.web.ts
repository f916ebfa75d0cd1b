function addFont(family: string, file: string, display: FontDisplay) {
    const face = new FontFace(family, `url(${file})`, { display });
    document.fonts.add(face);
    // After a failure, text shows in the system's font.
    face.load().catch(() => undefined);
}

/** Called first of all, so that the fonts arrive while the code runs and the first screen is laid out only once. */
export function requestFonts(): void {
    // The phones' files cut down to Latin letters, since a browser downloads them:
    // pyftsubset --unicodes=20-17F,2013-2026,20AC,2122,2190-2193,2212,2665 --layout-features=kern,ccmp,tnum
    addFont('Inter-regular', require('../../assets/fonts/Inter-regular.ttf'), 'swap');
    addFont('Inter-semibold', require('../../assets/fonts/Inter-semibold.ttf'), 'swap');
    addFont('Inter-bold', require('../../assets/fonts/Inter-bold.ttf'), 'swap');
    addFont('ionicons', require('../../assets/fonts/Ionicons.ttf'), 'block');
}

/** Nothing waits for the fonts. */
export const useFontsReady = () => true;

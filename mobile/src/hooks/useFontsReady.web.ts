function addFont(family: string, file: string, display: FontDisplay) {
    document.fonts.add(new FontFace(family, `url(${file})`, { display }));
}

// The phones' files cut down to Latin letters, since a browser downloads them:
// pyftsubset --unicodes=20-17F,2013-2026,20AC,2122,2190-2193,2212,2665 --layout-features=kern,ccmp,tnum
addFont('Inter-regular', require('../../assets/fonts/Inter-regular.ttf'), 'swap');
addFont('Inter-semibold', require('../../assets/fonts/Inter-semibold.ttf'), 'swap');
addFont('Inter-bold', require('../../assets/fonts/Inter-bold.ttf'), 'swap');
addFont('ionicons', require('../../assets/fonts/Ionicons.ttf'), 'block');

/** The browser fetches each font when something first uses it, and nothing waits for that. */
export const useFontsReady = () => true;

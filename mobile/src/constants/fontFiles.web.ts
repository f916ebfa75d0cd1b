// The phones' files cut down to Latin letters, since a browser downloads them:
// pyftsubset --unicodes=20-17F,2013-2026,20AC,2122,2190-2193,2212,2665 --layout-features=kern,ccmp,tnum
export const regular: number = require('../../assets/fonts/Inter-regular.ttf');
export const semibold: number = require('../../assets/fonts/Inter-semibold.ttf');
export const bold: number = require('../../assets/fonts/Inter-bold.ttf');

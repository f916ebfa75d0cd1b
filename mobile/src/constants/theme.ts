export const BRAND = { wine: '#8D1B3D', deepWine: '#6B1530', gold: '#C9A227' } as const;

/** Fills that are the same in both themes, each with the colour of what sits on it. */
const fills = {
    brandFill: BRAND.wine,
    onBrand: '#FFFFFF',
    onBrandMuted: '#F3D9E1',
    /** A translucent disc or field on the brand gradient. */
    glass: '#FFFFFF29',
    /** A translucent button on a coloured fill. */
    shade: '#00000038',
    gold: BRAND.gold,
    amber: '#FBBF24',
    onGold: '#1A1A1A',
    whatsapp: '#0B7A41',
    dangerFill: '#C81E1E',
    successFill: '#047857',
    /** Toasts, alert cards and the offline strip. */
    night: '#27272A',
    /** Behind a full-screen photo. */
    black: '#000000',
    scrim: '#000000A3',
    clear: '#00000000',
};

const light = {
    ...fills,
    page: '#FAFAFA',
    surface: '#FFFFFF',
    inset: '#F5F5F5',
    hairline: '#E5E5E5',
    inputBorder: '#8A8A8A',
    skeleton: '#E9E9EB',
    text: '#1A1A1A',
    secondary: '#4A4A4A',
    muted: '#6A6A6A',
    brand: BRAND.wine as string,
    brandTint: '#F6EDEF',
    goldText: '#7A5F0E',
    goldTint: '#FBF5E0',
    success: '#047857',
    successTint: '#E7F6EF',
    warning: '#B45309',
    warningTint: '#FFF6E8',
    danger: '#C81E1E',
    dangerTint: '#FDEEEE',
    info: '#1D5FB8',
    infoTint: '#EAF1FB',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
    ...fills,
    night: '#333338',
    page: '#0A0A0B',
    surface: '#141416',
    inset: '#1C1C1F',
    hairline: '#2C2C30',
    inputBorder: '#8E8E98',
    skeleton: '#26262A',
    text: '#FAFAFA',
    secondary: '#A1A1AA',
    muted: '#8E8E98',
    brand: '#E8799B',
    brandTint: '#2B171E',
    goldText: BRAND.gold,
    goldTint: '#241F10',
    success: '#10B981',
    successTint: '#0F241D',
    warning: '#F59E0B',
    warningTint: '#291E0D',
    danger: '#F66A6A',
    dangerTint: '#2C1515',
    info: '#74AEF7',
    infoTint: '#131F30',
};

export const PALETTES: Record<'light' | 'dark', Palette> = { light, dark };

/** A colour for text or an icon, with the tint that it stays readable on. */
export const TONES = {
    neutral: { ink: 'secondary', tint: 'inset' },
    brand: { ink: 'brand', tint: 'brandTint' },
    gold: { ink: 'goldText', tint: 'goldTint' },
    success: { ink: 'success', tint: 'successTint' },
    warning: { ink: 'warning', tint: 'warningTint' },
    danger: { ink: 'danger', tint: 'dangerTint' },
    info: { ink: 'info', tint: 'infoTint' },
    featured: { ink: 'onGold', tint: 'amber' },
} as const satisfies Record<string, { ink: ColorName; tint: ColorName }>;
export type Tone = keyof typeof TONES;

export const space = { xxs: 2, xs: 4, sm: 8, smd: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const radius = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;
export const size = {
    touch: 48,
    control: 52,
    thumbnail: 104,
    /** The least width of a card in a strip, a grid and a list. */
    stripCard: 148,
    tile: 190,
    row: 380,
    rail: 252,
    dialog: 400,
    sheet: 520,
    page: 640,
    widePage: 1280,
} as const;
/** The narrowest window of each layout, and the width of the side navigation in it. */
export const LAYOUTS = { tablet: { from: 768, side: 104 }, desktop: { from: 1120, side: 224 } } as const;
export const iconSize = { xs: 14, sm: 18, md: 22, lg: 28, xl: 40 } as const;
export const border = { hairline: 1, strong: 2 } as const;
export const shadow = { card: '0 2px 8px #0000000D', raised: '0 8px 24px #00000033' } as const;
export const motion = { quick: 150, pulse: 800, pressedScale: 0.97, pressedOpacity: 0.8 } as const;
export const opacity = { faded: 0.45 } as const;

export const TYPE_SCALE = {
    display: { weight: 'bold', fontSize: 32, lineHeight: 38 },
    title: { weight: 'bold', fontSize: 24, lineHeight: 30 },
    heading: { weight: 'bold', fontSize: 18, lineHeight: 24 },
    body: { weight: 'regular', fontSize: 16, lineHeight: 22 },
    bodyStrong: { weight: 'semibold', fontSize: 16, lineHeight: 22 },
    small: { weight: 'regular', fontSize: 14, lineHeight: 20 },
    label: { weight: 'semibold', fontSize: 14, lineHeight: 20 },
    caption: { weight: 'regular', fontSize: 12, lineHeight: 16 },
    captionStrong: { weight: 'semibold', fontSize: 12, lineHeight: 16 },
} as const;
export type TextVariant = keyof typeof TYPE_SCALE;

/** How far text grows in what never scrolls away, as a header, which must leave room for the content. */
export const FIXED_TEXT_SCALE_MAX = 1.3;

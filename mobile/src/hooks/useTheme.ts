import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { PALETTES, type Palette } from '../constants/theme';
import { usePreferences } from '../stores/preferences';

interface Theme {
    scheme: 'light' | 'dark';
    colors: Palette;
}

const THEMES: Record<Theme['scheme'], Theme> = {
    light: { scheme: 'light', colors: PALETTES.light },
    dark: { scheme: 'dark', colors: PALETTES.dark },
};

function currentTheme(): Theme {
    const { theme } = usePreferences.getState();
    if (theme !== 'system') return THEMES[theme];
    return Appearance.getColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
}

// One store for the app, since every text and icon reads it. On the web, useColorScheme would query the browser in each.
const useThemeStore = create(currentTheme);
const update = () => useThemeStore.setState(currentTheme(), true);
Appearance.addChangeListener(update);
usePreferences.subscribe(update);

export const useTheme = (): Theme => useThemeStore();

/** `const useStyles = makeStyles(({ colors }) => ({ … }))`. Each theme's sheet is built once. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (theme: Theme) => Styles) {
    const sheets: Partial<Record<Theme['scheme'], Styles>> = {};
    return function useStyles(): Styles {
        const theme = useTheme();
        return (sheets[theme.scheme] ??= StyleSheet.create(build(theme)));
    };
}

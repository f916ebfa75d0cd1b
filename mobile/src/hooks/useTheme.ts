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

const systemScheme = (): Theme['scheme'] => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');

// One listener for the app: on the web, useColorScheme queries the browser in every text and icon.
const useSystemScheme = create(systemScheme);
Appearance.addChangeListener(() => useSystemScheme.setState(systemScheme(), true));

export function useTheme(): Theme {
    const system = useSystemScheme();
    const chosen = usePreferences((preferences) => preferences.theme);
    return THEMES[chosen === 'system' ? system : chosen];
}

/** `const useStyles = makeStyles(({ colors }) => ({ … }))`. Each theme's sheet is built once. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (theme: Theme) => Styles) {
    const sheets: Partial<Record<Theme['scheme'], Styles>> = {};
    return function useStyles(): Styles {
        const theme = useTheme();
        return (sheets[theme.scheme] ??= StyleSheet.create(build(theme)));
    };
}

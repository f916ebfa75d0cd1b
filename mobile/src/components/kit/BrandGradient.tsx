import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ViewProps } from 'react-native';
import { BRAND } from '../../constants/theme';

const COLORS = [BRAND.wine, BRAND.deepWine] as const;
const START = { x: 0, y: 0 };
const END = { x: 1, y: 1 };

export function BrandGradient({ style, ...props }: ViewProps) {
    return (
        <LinearGradient
            {...props}
            colors={COLORS}
            start={START}
            end={END}
            style={[{ backgroundColor: BRAND.wine }, style]}
        />
    );
}

/** For a screen whose top is the gradient or a photo. */
export function LightStatusBar() {
    return useIsFocused() ? <StatusBar style="light" /> : null;
}

import type { ReactNode } from 'react';
import { type DimensionValue, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { radius, size, space } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { useTexts } from '../../i18n';
import { Pulse } from './Pulse';

interface SkeletonProps {
    width?: DimensionValue;
    height?: DimensionValue;
    round?: keyof typeof radius;
}

/** One grey block. Put the blocks of a screen in one `SkeletonGroup`. */
export function Skeleton({ width = '100%', height = space.md, round = 'sm' }: SkeletonProps) {
    const { colors } = useTheme();
    return <View style={{ width, height, borderRadius: radius[round], backgroundColor: colors.skeleton }} />;
}

/** Pulses its blocks and tells screen readers that something is loading. Without children it suits any page. */
export function SkeletonGroup({ style, children }: { style?: StyleProp<ViewStyle>; children?: ReactNode }) {
    const { common } = useTexts();
    return (
        <Pulse accessible role="progressbar" aria-label={common.loading} style={[styles.group, style]}>
            {children ?? (
                <>
                    <Skeleton height={size.thumbnail} round="xl" />
                    <Skeleton width="70%" />
                    <Skeleton width="45%" />
                    <Skeleton height={size.thumbnail} round="xl" />
                </>
            )}
        </Pulse>
    );
}

const styles = StyleSheet.create({ group: { gap: space.smd } });

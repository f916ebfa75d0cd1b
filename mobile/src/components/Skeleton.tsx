import { type ReactNode, useEffect, useState } from 'react';
import { Animated, type DimensionValue, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { motion, opacity as opacities, radius, size, space } from '../constants/theme';
import { NATIVE_DRIVER, useReducedMotion } from '../hooks/useReducedMotion';
import { useTheme } from '../hooks/useTheme';
import { useTexts } from '../i18n';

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
    const reduced = useReducedMotion();
    const [opacity] = useState(() => new Animated.Value(1));

    useEffect(() => {
        if (reduced) return;
        const fadeTo = (toValue: number) =>
            Animated.timing(opacity, { toValue, duration: motion.pulse, useNativeDriver: NATIVE_DRIVER });
        const pulse = Animated.loop(Animated.sequence([fadeTo(opacities.faded), fadeTo(1)]));
        pulse.start();
        return pulse.stop;
    }, [opacity, reduced]);

    return (
        <Animated.View
            accessible
            role="progressbar"
            aria-label={common.loading}
            style={[styles.group, style, { opacity }]}
        >
            {children ?? (
                <>
                    <Skeleton height={size.thumbnail} round="xl" />
                    <Skeleton width="70%" />
                    <Skeleton width="45%" />
                    <Skeleton height={size.thumbnail} round="xl" />
                </>
            )}
        </Animated.View>
    );
}

const styles = StyleSheet.create({ group: { gap: space.smd } });

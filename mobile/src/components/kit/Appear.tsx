import { useEffect, useState } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { motion, space } from '../../constants/theme';
import { NATIVE_DRIVER, useReducedMotion } from '../../hooks/useReducedMotion';

/** Slides its content into place when it mounts. */
export function Appear({ from, style, ...props }: ViewProps & { from: 'above' | 'below' }) {
    const reduced = useReducedMotion();
    const [translateY] = useState(() => new Animated.Value(reduced ? 0 : from === 'above' ? -space.lg : space.xxl));
    useEffect(() => {
        const slide = Animated.timing(translateY, {
            toValue: 0,
            duration: motion.quick,
            useNativeDriver: NATIVE_DRIVER,
        });
        slide.start();
        return slide.stop;
    }, [translateY]);
    return <Animated.View {...props} style={[style, { transform: [{ translateY }] }]} />;
}

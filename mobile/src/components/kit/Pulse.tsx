import { useEffect, useState } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { motion, opacity as opacities } from '../../constants/theme';
import { useReducedMotion } from '../../hooks/useReducedMotion';

/** Fades out and in for as long as it shows. */
export function Pulse({ style, ...props }: ViewProps) {
    const reduced = useReducedMotion();
    const [opacity] = useState(() => new Animated.Value(1));

    useEffect(() => {
        if (reduced) return;
        const fadeTo = (toValue: number) =>
            Animated.timing(opacity, { toValue, duration: motion.pulse, useNativeDriver: true });
        const pulse = Animated.loop(Animated.sequence([fadeTo(opacities.faded), fadeTo(1)]));
        pulse.start();
        return pulse.stop;
    }, [opacity, reduced]);

    return <Animated.View {...props} style={[style, { opacity }]} />;
}

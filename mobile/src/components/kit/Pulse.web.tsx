import { StyleSheet, View, type ViewProps } from 'react-native';
import { motion, opacity } from '../../constants/theme';
import { useReducedMotion } from '../../hooks/useReducedMotion';

/** The browser animates it, which leaves the processor to what is loading. */
export function Pulse({ style, ...props }: ViewProps) {
    return <View {...props} style={[style, !useReducedMotion() && styles.pulsing]} />;
}

const styles = StyleSheet.create({
    pulsing: {
        animationKeyframes: [{ to: { opacity: opacity.faded } }],
        animationDuration: `${motion.pulse}ms`,
        animationDirection: 'alternate',
        animationIterationCount: 'infinite',
    },
});

import { Pressable as NativePressable, StyleSheet } from 'react-native';
import { motion } from '../../constants/theme';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import type { PressableProps } from './Pressable';

/** The browser animates it. `Animated` would render it again in every frame, while the tap is being answered. */
export function Pressable({ style, role = 'button', ...props }: PressableProps) {
    const moves = !useReducedMotion();
    return (
        <NativePressable
            {...props}
            role={role}
            style={({ pressed }) => [
                style,
                moves && styles.eased,
                pressed && styles.dimmed,
                pressed && moves && styles.shrunk,
            ]}
        />
    );
}

const styles = StyleSheet.create({
    eased: { transitionProperty: 'opacity, transform', transitionDuration: `${motion.quick}ms` },
    dimmed: { opacity: motion.pressedOpacity },
    shrunk: { transform: `scale(${motion.pressedScale})` },
});

import type { KeyboardEvent } from 'react';
import { type GestureResponderEvent, Pressable as NativePressable, StyleSheet } from 'react-native';
import { motion } from '../../constants/theme';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import type { PressableProps } from './Pressable';

/** The browser animates it. `Animated` would render it again in every frame, while the tap is being answered. */
export function Pressable({ style, role = 'button', ...props }: PressableProps) {
    const moves = !useReducedMotion();

    // react-native-web lets the space bar press only buttons, while people expect it to press checkboxes and tabs too.
    function onKeyDown(event: KeyboardEvent & GestureResponderEvent) {
        if (event.key !== ' ' || role === 'button' || props.disabled || event.target !== event.currentTarget) return;
        event.preventDefault();
        if (!event.repeat) props.onPress?.(event);
    }

    return (
        <NativePressable
            {...props}
            {...{ onKeyDown }}
            role={role}
            style={({ pressed }) => [
                styles.unselectable,
                style,
                moves && styles.eased,
                pressed && styles.dimmed,
                pressed && moves && styles.shrunk,
            ]}
        />
    );
}

const styles = StyleSheet.create({
    unselectable: { userSelect: 'none' },
    eased: { transitionProperty: 'opacity, transform', transitionDuration: `${motion.quick}ms` },
    dimmed: { opacity: motion.pressedOpacity },
    shrunk: { transform: `scale(${motion.pressedScale})` },
});

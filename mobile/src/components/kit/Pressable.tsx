import { useState } from 'react';
import {
    Animated,
    Pressable as NativePressable,
    type PressableProps as NativeProps,
    type StyleProp,
    type ViewStyle,
} from 'react-native';
import { motion } from '../../constants/theme';
import { useReducedMotion } from '../../hooks/useReducedMotion';

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable);

export interface PressableProps extends Omit<NativeProps, 'style' | 'onPressIn' | 'onPressOut'> {
    style?: StyleProp<ViewStyle>;
}

/** Everything that can be tapped: it dims and springs, or with reduced motion only dims. */
export function Pressable({ style, role = 'button', ...props }: PressableProps) {
    const reduced = useReducedMotion();
    const [{ press, opacity, scale }] = useState(() => {
        const press = new Animated.Value(0);
        const towards = (end: number) => press.interpolate({ inputRange: [0, 1], outputRange: [1, end] });
        return { press, opacity: towards(motion.pressedOpacity), scale: towards(motion.pressedScale) };
    });
    const moveTo = (toValue: number) =>
        reduced
            ? press.setValue(toValue)
            : Animated.spring(press, { toValue, speed: 40, bounciness: 0, useNativeDriver: true }).start();

    return (
        <AnimatedPressable
            {...props}
            role={role}
            onPressIn={() => moveTo(1)}
            onPressOut={() => moveTo(0)}
            style={[style, reduced ? { opacity } : { opacity, transform: [{ scale }] }]}
        />
    );
}

import 'react-native';

// The CSS that react-native-web passes on to the browser, for `.web` files.
declare module 'react-native' {
    interface ViewStyle {
        animationKeyframes?: Record<string, ViewStyle>[];
        animationDuration?: string;
        animationDirection?: 'alternate';
        animationIterationCount?: 'infinite';
        userSelect?: 'auto' | 'none' | 'text' | 'contain' | 'all';
        transitionProperty?: string;
        transitionDuration?: string;
    }
}

// All that FlashList takes from react-native. Its `require` of the whole package would bring every web component.
export { Animated, I18nManager, PixelRatio, Platform, RefreshControl, ScrollView, View } from 'react-native';

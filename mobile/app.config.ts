// Lets this file import other TypeScript files.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { APP_ID, APP_NAME, APP_SCHEME, publicListingPath } from '../domain/src/brand';
import { BRAND, PALETTES } from './src/constants/theme';

// Shared links open the installed app only from an https address.
const server = process.env.EXPO_PUBLIC_API_URL;
const linkHost = server?.startsWith('https://') ? new URL(server).hostname : undefined;

const config: ExpoConfig = {
    name: APP_NAME,
    slug: 'mercado-textil',
    version: '1.2.0',
    scheme: APP_SCHEME,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    backgroundColor: PALETTES.light.page,
    icon: './assets/icon.png',
    ios: {
        bundleIdentifier: APP_ID,
        associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
        infoPlist: { CFBundleDevelopmentRegion: 'es', ITSAppUsesNonExemptEncryption: false },
    },
    android: {
        package: APP_ID,
        adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND.wine },
        blockedPermissions: ['android.permission.RECORD_AUDIO', 'android.permission.SYSTEM_ALERT_WINDOW'],
        intentFilters: linkHost
            ? [
                  {
                      action: 'VIEW',
                      autoVerify: true,
                      category: ['BROWSABLE', 'DEFAULT'],
                      data: [{ scheme: 'https', host: linkHost, pathPrefix: publicListingPath('') }],
                  },
              ]
            : undefined,
    },
    web: { output: 'single', lang: 'es', themeColor: BRAND.wine, favicon: './assets/favicon.png' },
    plugins: [
        // Mods run last to first, so this one sees what expo-notifications added.
        './plugins/withoutRemotePush',
        './plugins/withContactProbes',
        // iOS 27 stops an app built with Xcode 27 at launch unless it uses scenes. SDK 58 does so by default.
        ['expo-build-properties', { ios: { enableSceneSupport: true } }],
        ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 200, backgroundColor: BRAND.wine }],
        [
            'expo-image-picker',
            {
                cameraPermission: 'Usamos la cámara para que tomes las fotos de tus anuncios y de tu negocio.',
                photosPermission: 'Usamos tus fotos para que elijas las de tus anuncios y de tu negocio.',
                microphonePermission: false,
            },
        ],
        ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND.wine }],
        ['expo-secure-store', { faceIDPermission: false }],
        'expo-localization',
    ],
};

export default config;

import WelcomeScreen from '../../screens/auth/WelcomeScreen';
import type { AccountParams } from '../../services/navigation/params/account';
import { lazyScreen } from '../lazyScreen';
import type { ScreenTable } from '../screenTable';

export const accountScreens: ScreenTable<AccountParams> = {
    Welcome: { screen: WelcomeScreen, path: 'entrar', fromBelow: true, fullWindow: true },
    CodeEntry: {
        screen: lazyScreen(() => import('../../screens/auth/CodeEntryScreen')),
        path: 'entrar/codigo',
        transient: true,
        fullWindow: true,
    },
    EmailSignIn: {
        screen: lazyScreen(() => import('../../screens/auth/EmailSignInScreen')),
        path: 'entrar/correo',
        fullWindow: true,
    },
    PasswordReset: {
        screen: lazyScreen(() => import('../../screens/auth/PasswordResetScreen')),
        path: 'entrar/contrasena',
        fullWindow: true,
    },
    ProfileSetup: {
        screen: lazyScreen(async () => ({ default: (await import('../chunks/places')).ProfileSetupScreen })),
        path: 'entrar/negocio',
        needsAccount: true,
    },
    EditProfile: {
        screen: lazyScreen(async () => ({ default: (await import('../chunks/places')).EditProfileScreen })),
        path: 'cuenta/perfil',
        needsAccount: true,
    },
    Legal: { screen: lazyScreen(() => import('../../screens/LegalScreen')), path: 'legal/:page' },
};

export type AccountParams = {
    Welcome: undefined;
    CodeEntry: { phone: string };
    EmailSignIn: undefined;
    PasswordReset: { email?: string } | undefined;
    ProfileSetup: undefined;
    EditProfile: undefined;
    Legal: { page: 'terms' | 'privacy' };
};

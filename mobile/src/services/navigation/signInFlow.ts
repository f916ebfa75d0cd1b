import type { ContactType, ListingCard } from '@mercado-textil/domain';
import { StackActions } from '@react-navigation/native';
import { currentTexts } from '../../i18n';
import { setPreferences } from '../../stores/preferences';
import { currentUser } from '../../stores/session';
import { useSignInOrigin } from '../../stores/signInOrigin';
import { toast } from '../toast';
import { goToTab, navigationRef } from './navigationRef';
import type { RootParams } from './types';

/** The screens that close when signing in ends. */
const SIGN_IN_STEPS: string[] = [
    'Welcome',
    'CodeEntry',
    'EmailSignIn',
    'PasswordReset',
    'ProfileSetup',
] satisfies (keyof RootParams)[];

/** What a guest was about to do, which the sign-in screens keep in view. */
export interface SignInReason {
    listing: ListingCard;
    purpose: ContactType | 'quote';
}

let interrupted: { action?: () => void; reason?: SignInReason } | undefined;

export const currentSignInReason = () => interrupted?.reason;

function setInterrupted(next: typeof interrupted): void {
    interrupted = next;
    const listingId = next?.reason?.listing.id ?? null;
    if (listingId !== useSignInOrigin.getState().listingId)
        useSignInOrigin.setState({ listingId, startedAt: Date.now() });
}

// A suspended member cannot set up a profile.
const needsProfile = () => currentUser()?.businessName === null && currentUser()?.status === 'active';

const firstStepIndex = () =>
    navigationRef.getRootState()?.routes.findIndex(({ name }) => SIGN_IN_STEPS.includes(name)) ?? -1;

/** Closes the sign-in screens, leaving those under them as they were. */
function closeSteps(): void {
    setInterrupted(undefined);
    const depth = navigationRef.getRootState()?.routes.length ?? 0;
    const first = firstStepIndex();
    // On a first start there is nothing under Welcome.
    if (first === 0) navigationRef.resetRoot({ routes: [{ name: 'Tabs' }] });
    if (first > 0) navigationRef.dispatch(StackActions.pop(depth - first));
    setPreferences({ welcomed: true });
}

function explainSuspension(): void {
    const { account, trust } = currentTexts();
    toast.error(account.suspended, { label: trust.suspension.details, onPress: () => goToTab('Account') });
}

/**
 * Runs the action now for a member with a profile. Anyone else signs in first, comes back to the same screen, and then
 * it runs. It was made while they were a guest, so it should read the member with `currentUser()`.
 */
export function requireAccount(action?: () => void, reason?: SignInReason): void {
    if (currentUser()?.status === 'suspended') return explainSuspension();
    if (currentUser() && !needsProfile()) return action?.();
    setInterrupted({ action, reason });
    navigationRef.navigate(currentUser() ? 'ProfileSetup' : 'Welcome');
}

/** Call after `signIn`, and again after saving the first profile. */
export function finishSignIn(): void {
    const { action, reason } = interrupted ?? {};
    closeSteps();
    if (needsProfile() || currentUser()?.status === 'suspended') return requireAccount(action, reason);
    // Once the screen that asked is in front again.
    if (action) setTimeout(action);
}

/** "Skip", or closing a sign-in screen. */
export const cancelSignIn = () => closeSteps();

/** Leaving by the system's back button also gives up the interrupted action. */
export function forgetAbandonedSignIn(): void {
    if (firstStepIndex() < 0) setInterrupted(undefined);
}

const RETURN_WITHIN_MS = 15 * 60_000;

/** At the start: an app that was closed during a sign-in goes back to its listing, unless a link opened another screen. */
export function returnToSignInOrigin(): void {
    const { listingId, startedAt } = useSignInOrigin.getState();
    const routes = navigationRef.getRootState()?.routes ?? [];
    const isElsewhere = routes.some(({ name }) => name !== 'Tabs' && !SIGN_IN_STEPS.includes(name));
    if (!listingId || isElsewhere || Date.now() - startedAt > RETURN_WITHIN_MS) return;
    navigationRef.resetRoot({ index: 1, routes: [{ name: 'Tabs' }, { name: 'Listing', params: { id: listingId } }] });
}

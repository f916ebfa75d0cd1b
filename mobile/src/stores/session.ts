import type { User } from '@mercado-textil/domain';
import { isText, persistedStore } from './persistedStore';

// It is a reply of the server, which each start asks for again.
const isUser = (stored: unknown): stored is User => isText((stored as Partial<User> | null)?.id);

/** The member is kept on the device, so that the app starts signed in without a connection. */
export const useSession = persistedStore('session', { user: (stored) => (isUser(stored) ? stored : null) });

/** Null for a guest. */
export const useUser = () => useSession((session) => session.user);
export const currentUser = () => useSession.getState().user;

/** Shows a changed account, such as the reply of `PATCH /me`. A reply that arrives after signing out is dropped. */
export function setUser(changed: User): void {
    if (currentUser()?.id === changed.id) useSession.setState({ user: changed });
}

/** Calls back whenever a member's sign-in ends here, by choice or by the server's refusal. */
export const onSignOut = (listener: (userId: string) => void) =>
    useSession.subscribe((now, before) => {
        if (before.user && before.user.id !== now.user?.id) listener(before.user.id);
    });

import { focusManager, onlineManager } from '@tanstack/react-query';
import { tokenVault } from './tokenVault';
import { send } from './transport';

/** Tells the server of each sign-out that it has not heard of. One that fails is kept for the next try. */
export async function reportSignOuts(): Promise<void> {
    for (const refreshToken of await tokenVault.readSignOuts()) {
        try {
            await send('logout', { body: { ...tokenVault.delivery, refreshToken: refreshToken || undefined } });
        } catch {
            return;
        }
        await tokenVault.writeSignOuts((await tokenVault.readSignOuts()).filter((token) => token !== refreshToken));
    }
}

/** A browser has no token to give, since its cookie names the sign-in. */
export async function rememberSignOut(refreshToken = ''): Promise<void> {
    await tokenVault.writeSignOuts([...(await tokenVault.readSignOuts()), refreshToken]);
}

/** Reports them now, on reconnecting and on coming back to the app. */
export function keepReportingSignOuts(): void {
    void reportSignOuts();
    for (const manager of [onlineManager, focusManager]) manager.subscribe((isBack) => isBack && void reportSignOuts());
}

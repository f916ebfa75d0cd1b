import { reloadIfUpgraded } from './appCode';
import { checkConnection } from './connectivity';

/** Wraps an `import()` that the user is waiting for. Its chunk may be unreachable, or gone since a deployment. */
export async function loadCode<Module>(load: () => Promise<Module>): Promise<Module> {
    try {
        return await load();
    } catch (error) {
        void checkConnection();
        await reloadIfUpgraded();
        throw error;
    }
}

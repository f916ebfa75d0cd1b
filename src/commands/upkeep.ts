import type { Settings } from '../config/settings';
import { StartupError } from '../config/startupError';
import { type Context, closeContext, openContext } from '../context';
import { grantModerator } from '../services/accounts/roles.service';
import { backUp } from '../services/backup/backup.service';
import type { Manifest } from '../services/backup/layout';
import { restore as restoreBackup } from '../services/backup/restore.service';

async function withContext<Result>(settings: Settings, work: (context: Context) => Promise<Result>) {
    const context = await openContext(settings);
    return work(context).finally(() => closeContext(context));
}

export async function moderator(settings: Settings, emailOrPhone: string): Promise<void> {
    const granted = await withContext(settings, (context) => grantModerator(context, emailOrPhone));
    if (!granted) throw new StartupError(`No account signs in as ${emailOrPhone}. They must sign in once first.`);
    console.log(`${emailOrPhone} is now a moderator.`);
}

const contentsOf = ({ rows, files }: Manifest) =>
    `${rows.users} accounts, ${rows.listings} listings and ${files} files`;

export async function backup(settings: Settings, folder: string): Promise<void> {
    const { missing, ...manifest } = await withContext(settings, (context) => backUp(context, folder));
    console.log(`Saved ${contentsOf(manifest)} to ${folder}`);
    if (missing > 0) console.warn(`${missing} files were not in the store: deleted or still uploading, or else lost.`);
}

export async function restore(settings: Settings, folder: string): Promise<void> {
    console.log(`Restored ${contentsOf(await restoreBackup(settings, folder))}. Start or restart the servers now.`);
}

import { requireExistingKey, requireExistingStore } from '../config/existingStore';
import type { Settings } from '../config/settings';
import { StartupError } from '../config/startupError';
import { type Context, closeContext, openContext } from '../context';
import { grantModerator } from '../services/accounts/roles.service';
import { backUp } from '../services/backup/backup.service';
import { ALLOW_MISSING_FLAG, type Manifest } from '../services/backup/layout';
import { restore as restoreBackup } from '../services/backup/restore.service';

async function withContext<Result>(settings: Settings, work: (context: Context) => Promise<Result>) {
    const context = await openContext(settings);
    return work(context).finally(() => closeContext(context));
}

export async function moderator(settings: Settings, words: string[]): Promise<void> {
    // A phone number may be typed with spaces.
    const emailOrPhone = words.join(' ');
    await requireExistingStore(settings);
    const granted = await withContext(settings, (context) => grantModerator(context, emailOrPhone));
    if (!granted) throw new StartupError(`No account signs in as ${emailOrPhone}. They must sign in once first.`);
    console.log(`${emailOrPhone} is now a moderator.`);
}

const contentsOf = ({ rows, files }: Manifest) =>
    `${rows.users} accounts, ${rows.listings} listings and ${files} files`;

function readArguments(words: string[]) {
    const folder = words.filter((word) => word !== ALLOW_MISSING_FLAG).join(' ');
    if (!folder || folder.startsWith('--')) throw new StartupError('Name the folder of the backup.');
    return { folder, allowMissingPhotos: words.includes(ALLOW_MISSING_FLAG) };
}

function warnOfMissing({ missing }: Manifest): void {
    if (missing > 0)
        console.warn(`The backup lacks ${missing} files of photos that were lost, or deleted while it ran.`);
}

export async function backup(settings: Settings, words: string[]): Promise<void> {
    const { folder, ...options } = readArguments(words);
    await requireExistingStore(settings);
    requireExistingKey(settings);
    const manifest = await withContext(settings, (context) => backUp(context, folder, options));
    console.log(`Saved ${contentsOf(manifest)} to ${folder}`);
    warnOfMissing(manifest);
}

export async function restore(settings: Settings, words: string[]): Promise<void> {
    const { folder, ...options } = readArguments(words);
    const manifest = await restoreBackup(settings, folder, options);
    console.log(`Restored ${contentsOf(manifest)}. Start or restart the servers now.`);
    warnOfMissing(manifest);
}

import { serve } from './commands/serve';
import { readSettings } from './config/settings';
import { StartupError } from './config/startupError';
import { Failure } from './failure';

const USAGE = `Usage: mercado-textil <command>

  serve                        Migrate, then serve the API and the web app
  demo                         Serve sample listings from a data folder of their own
  moderator <e-mail or phone>  Give an existing account the moderator role
  backup <folder>              Save the database and photos to a new folder
  restore <folder>             Load a backup into an empty store

backup and restore refuse to leave out photos that are in use, unless you add --allow-missing-photos.
Settings come from environment variables: see docs/operating.md.`;

/** The demo takes only its address from the environment, so that it can reach no real store or gateway. */
function demoSettings() {
    const { HOST, PORT, PUBLIC_URL, TRUST_PROXY } = process.env;
    return readSettings({ HOST, PORT, PUBLIC_URL, TRUST_PROXY, DATA_DIR: './data-demo', DEMO: 'true' });
}

async function run([command, ...words]: string[]): Promise<void> {
    if (command === 'serve') return serve(readSettings(process.env));
    if (command === 'demo') return serve(demoSettings());
    if (words.length > 0 && (command === 'moderator' || command === 'backup' || command === 'restore')) {
        return (await import('./commands/upkeep'))[command](readSettings(process.env), words);
    }
    if (command === '--help' || command === 'help') return console.log(USAGE);
    throw new StartupError(USAGE);
}

function explain(error: unknown): unknown {
    if (error instanceof Failure) return `${error.describe('en').message} ${String(error.cause ?? '')}`;
    return error instanceof StartupError ? error.message : error;
}

run(process.argv.slice(2)).catch((error: unknown) => {
    console.error(explain(error));
    process.exit(1);
});

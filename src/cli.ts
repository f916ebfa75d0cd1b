import { APP_NAME } from '@mercado-textil/domain';
import { type Settings, readSettings } from './config/settings';
import { StartupError } from './config/startupError';
import { startServer } from './server';

async function serve(settings: Settings): Promise<void> {
    const server = await startServer(settings);
    console.log(`${APP_NAME} is running at ${server.context.publicUrl}`);
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
}

async function main([command]: string[]): Promise<void> {
    if (command === 'serve') return serve(readSettings(process.env));
    if (command === 'demo') {
        return serve(
            readSettings({
                HOST: process.env.HOST,
                PORT: process.env.PORT,
                PUBLIC_URL: process.env.PUBLIC_URL,
                DATA_DIR: './data-demo',
                DEMO: 'true',
            }),
        );
    }
    throw new StartupError('Usage: mercado-textil serve');
}

main(process.argv.slice(2)).catch((error: unknown) => {
    console.error(error instanceof StartupError ? error.message : error);
    process.exitCode = 1;
});

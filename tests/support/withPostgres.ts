// Runs the command given as arguments with TEST_DATABASE_URL naming a throwaway PostgreSQL.
import { spawnSync } from 'node:child_process';
import { startPostgres } from './postgres';

void startPostgres().then(async (postgres) => {
    const env = { ...process.env, TEST_DATABASE_URL: postgres.url };
    const [program, ...input] = process.argv.slice(2);
    process.exitCode = spawnSync(program, input, { stdio: 'inherit', env }).status ?? 1;
    await postgres.remove();
});

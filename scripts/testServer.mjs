// Runs the Go tests with DATABASE_URL from the environment or .env. Arguments replace `./...`.
import { runCommand, runScript } from './commands.mjs';
import { databaseUrl, serverDirectory } from './environment.mjs';

const args = process.argv.length > 2 ? process.argv.slice(2) : ['./...'];

await runScript(() =>
  runCommand('go', ['test', '-race', ...args], {
    cwd: serverDirectory,
    env: { ...process.env, DATABASE_URL: databaseUrl },
  }),
);

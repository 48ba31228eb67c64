import { randomBytes } from 'node:crypto';
import { closeSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { runCommand } from '../../scripts/commands.mjs';
import { spawnDevServer, stopProcess, waitUntilServing } from '../../scripts/devServer.mjs';
import { databaseUrl } from '../../scripts/environment.mjs';
import { probePorts } from '../../scripts/ports.mjs';

// A Monday before the courts open. The seed and every test are then the same on any real date.
const START_TIME = '2027-01-11T05:00:00-03:00';

function createDatabaseUrl(databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function dropDatabase(databaseName) {
  runCommand('psql', [
    '--quiet',
    '--no-psqlrc',
    `--command=DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`,
    createDatabaseUrl('postgres'),
  ]);
}

/** Starts a dev server on free ports, with a scratch database that `stop` drops. */
export async function startTestServer() {
  const databaseName = `temquadra_e2e_${randomBytes(6).toString('hex')}`;
  const stateDirectory = path.join(process.env.E2E_DIRECTORY, databaseName);
  const logPath = `${stateDirectory}.log`;
  const [apiPort, controlPort] = await probePorts([0, 0]);
  const apiUrl = `http://127.0.0.1:${apiPort}`;
  const controlUrl = `http://127.0.0.1:${controlPort}`;

  const logDescriptor = openSync(logPath, 'a');
  const child = spawnDevServer({
    binaryPath: process.env.E2E_SERVER_BINARY,
    databaseUrl: createDatabaseUrl(databaseName),
    apiPort,
    controlPort,
    env: { STATE_DIRECTORY: stateDirectory, START_TIME },
    stdio: ['ignore', logDescriptor, logDescriptor],
  });
  closeSync(logDescriptor);

  async function stop() {
    await stopProcess(child);
    dropDatabase(databaseName);
  }

  if (!(await waitUntilServing(child, [`${apiUrl}/health`, `${controlUrl}/clock`]))) {
    // The startup error explains a failure to drop the database too.
    await Promise.allSettled([stop()]);
    throw new Error(`The dev server exited during startup:\n${readFileSync(logPath, 'utf8')}`);
  }
  return { apiUrl, controlUrl, logPath, stop };
}

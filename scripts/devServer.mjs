import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { runCommand } from './commands.mjs';
import { serverDirectory } from './environment.mjs';

const POLL_INTERVAL_MS = 100;

export function buildDevServer(binaryPath) {
  runCommand('go', ['build', '-o', binaryPath, './dev'], { cwd: serverDirectory });
}

export function isRunning(child) {
  return child.exitCode === null && child.signalCode === null;
}

export async function stopProcess(child) {
  if (isRunning(child)) {
    child.kill('SIGTERM');
    await once(child, 'exit');
  }
}

export function spawnDevServer({ binaryPath, databaseUrl, apiPort, controlPort, env, stdio }) {
  return spawn(binaryPath, {
    cwd: serverDirectory,
    stdio,
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      PORT: apiPort,
      CONTROL_PORT: controlPort,
      ...env,
    },
  });
}

/** Resolves to true when every one of `urls` answers 2xx, or to false when `child` exits first. */
export async function waitUntilServing(child, urls) {
  while (isRunning(child)) {
    const results = await Promise.allSettled(urls.map(url => fetch(url)));
    if (results.every(result => result.value?.ok)) {
      return true;
    }
    await delay(POLL_INTERVAL_MS);
  }
  return false;
}

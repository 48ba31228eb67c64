import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { rootDirectory } from './environment.mjs';

export function getPackageBinary(name) {
  return path.join(rootDirectory, 'node_modules/.bin', name);
}

/** Runs `command` to completion on this terminal, and throws unless it exits with status 0. */
export function runCommand(command, args, options) {
  const { error, status, signal, stdout } = spawnSync(command, args, {
    cwd: rootDirectory,
    encoding: 'utf8',
    stdio: 'inherit',
    ...options,
  });
  if (error?.code === 'ENOENT') {
    throw new Error(`${command} was not found. Install it and add it to PATH.`);
  }
  if (status !== 0) {
    const commandLine = [path.basename(command), ...args].join(' ');
    throw new Error(`"${commandLine}" failed with ${error ?? signal ?? `status ${status}`}.`);
  }
  return stdout;
}

/** Like `runCommand`, and returns the lines of standard output. */
export function readCommandLines(command, args, options) {
  const stdout = runCommand(command, args, { stdio: ['ignore', 'pipe', 'inherit'], ...options });
  return stdout.split('\n').filter(Boolean);
}

/** Runs a script's `main` function, and reports its failure as one message without a stack. */
export async function runScript(main) {
  try {
    await main();
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
}

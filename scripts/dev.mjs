// Starts the dev server, Metro and the browser preview. When one exits, all stop.
import { spawn } from 'node:child_process';
import path from 'node:path';
import { getPackageBinary, runScript } from './commands.mjs';
import { buildDevServer, spawnDevServer, stopProcess, waitUntilServing } from './devServer.mjs';
import { databaseUrl, readPorts, rootDirectory } from './environment.mjs';
import { probePorts } from './ports.mjs';

const STDIO = ['ignore', 'inherit', 'inherit'];
const children = [];

async function stopChildrenAndExit(exitCode) {
  children.forEach(child => child.off('exit', handleChildExit));
  await Promise.all(children.map(stopProcess));
  process.exit(exitCode);
}

// A child that fails has already printed its reason.
function handleChildExit(exitCode) {
  stopChildrenAndExit(exitCode ?? 1);
}

function superviseChild(child, healthUrls) {
  children.push(child.on('exit', handleChildExit));
  return waitUntilServing(child, healthUrls);
}

function spawnPackageBinary(name, args) {
  return spawn(getPackageBinary(name), args, { cwd: rootDirectory, stdio: STDIO });
}

async function assertPortsAreFree({ api, control, metro, preview }) {
  const portsByVariable = {
    PORT: api,
    CONTROL_PORT: control,
    METRO_PORT: metro,
    PREVIEW_PORT: preview,
  };
  await probePorts(Object.values(portsByVariable)).catch(({ code, port }) => {
    const variableName = Object.keys(portsByVariable).find(name => portsByVariable[name] === port);
    const reason = code === 'EADDRINUSE' ? 'is already in use' : `cannot be opened (${code})`;
    throw new Error(`Port ${port} ${reason}. Free it, or set ${variableName} to another port.`);
  });
}

await runScript(async () => {
  const ports = readPorts();
  const getUrl = name => `http://127.0.0.1:${ports[name]}`;
  await assertPortsAreFree(ports);

  console.log('Building the dev server...');
  const binaryPath = path.join(rootDirectory, `node_modules/.cache/dev-server-${ports.api}`);
  buildDevServer(binaryPath);

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => stopChildrenAndExit(0));
  }

  // The server starts first, so that a database error is not buried in the bundlers' output.
  const server = spawnDevServer({
    binaryPath,
    databaseUrl,
    apiPort: ports.api,
    controlPort: ports.control,
    stdio: STDIO,
  });
  if (!(await superviseChild(server, [`${getUrl('api')}/health`, `${getUrl('control')}/clock`]))) {
    return;
  }

  const metroArgs = ['start', '--host', '127.0.0.1', '--port', ports.metro, '--no-interactive'];
  const viteArgs = ['--config', 'dev/vite.config.mjs', '--logLevel', 'warn', '--clearScreen=false'];
  const results = await Promise.all([
    superviseChild(spawnPackageBinary('react-native', metroArgs), [`${getUrl('metro')}/status`]),
    superviseChild(spawnPackageBinary('vite', viteArgs), [getUrl('preview')]),
  ]);
  if (results.every(Boolean)) {
    console.log(`
  Browser preview  ${getUrl('preview')}
  API              ${getUrl('api')}
  Control API      ${getUrl('control')}
  Metro            ${getUrl('metro')}

  Test logins are in the preview's dev panel. Ctrl-C stops everything.
`);
  }
});

import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const rootDirectory = fileURLToPath(new URL('..', import.meta.url));
export const serverDirectory = path.join(rootDirectory, 'server');

// Variables already in the environment take precedence over the file.
const environmentFile = path.join(rootDirectory, '.env');
if (existsSync(environmentFile)) {
  process.loadEnvFile(environmentFile);
}

export const databaseUrl =
  process.env.DATABASE_URL || 'postgres://127.0.0.1:5432/temquadra_dev?sslmode=disable';

function readPort(variableName, defaultPort) {
  const value = process.env[variableName] || defaultPort;
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new Error(`${variableName} must be an integer from 1 to 65535, got "${value}".`);
  }
  return port;
}

export function readPorts() {
  return {
    api: readPort('PORT', 8080),
    control: readPort('CONTROL_PORT', 8090),
    metro: readPort('METRO_PORT', 8081),
    preview: readPort('PREVIEW_PORT', 5173),
  };
}

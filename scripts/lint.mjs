// Runs every linter, even after one fails, and exits with status 1 if any did.
import { getPackageBinary, readCommandLines, runCommand } from './commands.mjs';
import { serverDirectory } from './environment.mjs';

// `go run` with a version builds the linter outside the server's module.
const GOLANGCI_LINT = 'github.com/golangci/golangci-lint/v2/cmd/golangci-lint@v2.15.0';

const runGo = (...args) => runCommand('go', args, { cwd: serverDirectory });

function checkGoFormat() {
  const files = readCommandLines('gofmt', ['-l', 'server']);
  if (files.length > 0) {
    throw new Error(`Run "gofmt -w" on:\n${files.join('\n')}`);
  }
}

const linters = {
  ESLint: () =>
    runCommand(getPackageBinary('eslint'), ['.', '--ext', '.js,.mjs', '--max-warnings', '0']),
  Prettier: () => runCommand(getPackageBinary('prettier'), ['--check', '.']),
  gofmt: checkGoFormat,
  'go vet': () => runGo('vet', './...'),
  'golangci-lint': () => runGo('run', GOLANGCI_LINT, 'run'),
};

const failedLinterNames = [];
for (const [name, runLinter] of Object.entries(linters)) {
  console.log(`> ${name}`);
  try {
    runLinter();
  } catch (error) {
    console.error(error.message);
    failedLinterNames.push(name);
  }
}

if (failedLinterNames.length > 0) {
  console.error(`Failed: ${failedLinterNames.join(', ')}`);
  process.exitCode = 1;
}

// Builds the release bundles, compiles them with Hermes, and checks that neither they nor the
// production server contain development code.
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { getPackageBinary, readCommandLines, runCommand, runScript } from './commands.mjs';
import { rootDirectory, serverDirectory } from './environment.mjs';

const HERMESC_BY_PLATFORM = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const DEVELOPMENT_SOURCE = /^(dev|e2e|src\/testing)\//;
const DEVELOPMENT_PACKAGE = /^temquadra\/server\/dev(\/|$)/;

const outputDirectory = path.join(rootDirectory, 'build/bundles');
const hermescPath = path.join(
  rootDirectory,
  'node_modules/hermes-compiler/hermesc',
  HERMESC_BY_PLATFORM[process.platform],
);

function assertNoMatch(artifactName, dependencies, pattern) {
  const matches = dependencies.filter(dependency => pattern.test(dependency));
  if (matches.length > 0) {
    throw new Error(`${artifactName} contains development code:\n${matches.join('\n')}`);
  }
}

/** Returns the size of the bytecode in bytes. */
function buildBundle(platform) {
  const [bundlePath, sourceMapPath, bytecodePath] = ['js', 'map', 'hbc'].map(extension =>
    path.join(outputDirectory, `${platform}.${extension}`),
  );
  runCommand(getPackageBinary('react-native'), [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // The native release builds leave minification to Hermes too.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const sourcePaths = sources.map(source => path.relative(rootDirectory, source));
  assertNoMatch(`The ${platform} bundle`, sourcePaths, DEVELOPMENT_SOURCE);

  // As in both release builds, the source map takes the debug information out of the bytecode.
  const hermesFlags = ['-O', '-w', '-output-source-map', '-emit-binary'];
  runCommand(hermescPath, [...hermesFlags, '-out', bytecodePath, bundlePath]);
  return statSync(bytecodePath).size;
}

await runScript(() => {
  mkdirSync(outputDirectory, { recursive: true });
  for (const platform of ['ios', 'android']) {
    const megabytes = buildBundle(platform) / 1e6;
    console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode`);
  }

  const packages = readCommandLines('go', ['list', '-deps', './cmd/server'], {
    cwd: serverDirectory,
  });
  assertNoMatch('cmd/server', packages, DEVELOPMENT_PACKAGE);
  console.log('The bundles and cmd/server contain no development code.');
});

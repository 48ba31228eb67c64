import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build, preview } from 'vite';
import { buildDevServer } from '../../scripts/devServer.mjs';
import { rootDirectory } from '../../scripts/environment.mjs';
import { probePorts } from '../../scripts/ports.mjs';

async function startBuiltPreview(outputDirectory) {
  const config = {
    configFile: path.join(rootDirectory, 'dev/vite.config.mjs'),
    logLevel: 'error',
    // Unminified code keeps the stack of a page error readable.
    build: { outDir: outputDirectory, minify: false, reportCompressedSize: false },
  };
  await build(config);
  const [port] = await probePorts([0]);
  return preview({ ...config, preview: { port } });
}

/** Builds the dev server and the preview once. Workers inherit the variables set here. */
export default async function setUpTestRun() {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'temquadra-e2e-'));
  process.on('exit', () => rmSync(temporaryDirectory, { recursive: true, force: true }));

  process.env.E2E_DIRECTORY = temporaryDirectory;
  process.env.E2E_SERVER_BINARY = path.join(temporaryDirectory, 'dev-server');
  buildDevServer(process.env.E2E_SERVER_BINARY);

  if (process.env.PREVIEW_URL) {
    return undefined;
  }
  const previewServer = await startBuiltPreview(path.join(temporaryDirectory, 'preview'));
  process.env.PREVIEW_URL = previewServer.resolvedUrls.local[0];
  return () => previewServer.close();
}

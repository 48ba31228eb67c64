// Regenerates everything derived from server/api/openapi.yaml.
import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';

import { generateEndpoints } from '@rtk-query/codegen-openapi';
import generateTypes, { astToString } from 'openapi-typescript';
import { format, resolveConfig } from 'prettier';
import ts from 'typescript';

const SCHEMA_FILE = 'server/api/openapi.yaml';
const OUTPUT_DIRECTORY = 'src/api/generated';
const HEADER = `// Code generated from ${SCHEMA_FILE} by \`npm run generate\`. DO NOT EDIT.\n`;
const TAGS_NOT_CALLED_BY_APP = ['photos', 'webhooks', 'callbacks'];

async function writeSource(fileName, source) {
  const filepath = `${OUTPUT_DIRECTORY}/${fileName}`;
  const options = await resolveConfig(filepath);
  await writeFile(filepath, await format(HEADER + source, { ...options, filepath }));
}

// The generator emits only TypeScript, so the types are stripped afterwards.
const typedEndpoints = await generateEndpoints({
  schemaFile: SCHEMA_FILE,
  apiFile: '../baseApi',
  apiImport: 'baseApi',
  exportName: 'generatedApi',
  filterEndpoints: (_name, { operation }) => !TAGS_NOT_CALLED_BY_APP.includes(operation.tags[0]),
  // It changes nothing, and is a POST only because its input is a document.
  endpointOverrides: [{ pattern: 'previewPrices', type: 'query' }],
  encodePathParams: true,
  hooks: { queries: true, lazyQueries: true, mutations: true },
  tag: true,
});
const { outputText } = ts.transpileModule(typedEndpoints, {
  compilerOptions: { target: ts.ScriptTarget.ESNext, module: ts.ModuleKind.ESNext },
});

await writeSource('endpoints.js', outputText);
await writeSource('schema.d.ts', astToString(await generateTypes(pathToFileURL(SCHEMA_FILE))));
execFileSync('go', ['generate', './api'], { cwd: 'server', stdio: 'inherit' });

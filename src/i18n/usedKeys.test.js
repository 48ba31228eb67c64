import { readdirSync, readFileSync } from 'node:fs';

import { i18n } from '.';

const SOURCE_FILE_PATTERN = /(?<!\.test)\.js$/;
const NAMESPACE_PATTERN = /useTranslation\('(\w+)'\)/g;
const KEY_PREFIX_PATTERN =
  /(?:getFixedT\(null, |useTranslation\()'(\w+)', (?:{ keyPrefix: )?'([\w.]+)'/g;
// With a prefix from a variable, a file's keys are not literal.
const VARIABLE_PREFIX_PATTERN = /useTranslation\('\w+', { keyPrefix }\)/;
// Matches `t('key'` and `t(condition ? 'key' : 'otherKey'`.
const CALL_PATTERN = /\bt\(\s*(?:[^?()`,]+\?\s*'([\w.:]+)'\s*:\s*)?'([\w.:]+)'/g;

function listUsedKeys(path) {
  const source = readFileSync(path, 'utf8');
  if (VARIABLE_PREFIX_PATTERN.test(source)) {
    return [];
  }
  const prefixes = [
    '',
    ...[...source.matchAll(NAMESPACE_PATTERN)].map(([, namespace]) => `${namespace}:`),
    ...[...source.matchAll(KEY_PREFIX_PATTERN)].map(([, namespace, key]) => `${namespace}:${key}.`),
  ];
  return [...source.matchAll(CALL_PATTERN)]
    .flatMap(([, ...keys]) => keys.filter(Boolean))
    .map(key => ({ path, key, prefixes }));
}

function isTranslated({ key, prefixes }) {
  // A count also finds the keys that have only plural forms.
  return prefixes.some(prefix => i18n.exists(prefix + key, { count: 2 }));
}

test('every literal translation key exists in a namespace that its file uses', () => {
  const usedKeys = readdirSync('src', { recursive: true })
    .filter(path => SOURCE_FILE_PATTERN.test(path))
    .flatMap(path => listUsedKeys(`src/${path}`));

  expect(usedKeys).not.toEqual([]);
  expect(usedKeys.filter(usedKey => !isTranslated(usedKey))).toEqual([]);
});

import { readFileSync } from 'node:fs';

import { parse } from 'yaml';

import * as en from './locales/en';
import * as pt from './locales/pt';

const { schemas } = parse(readFileSync('server/api/openapi.yaml', 'utf8')).components;

function listKeys(translations, prefix = '') {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string' ? `${prefix}${key}` : listKeys(value, `${prefix}${key}.`),
  );
}

test('both languages have the same keys', () => {
  expect(listKeys(en).sort()).toEqual(listKeys(pt).sort());
});

test.each([
  ['ErrorCode', pt.errors],
  ['Sport', pt.common.sports],
  ['Amenity', pt.common.amenities],
])('every %s of the API has a translation', (schemaName, translations) => {
  const missingValues = schemas[schemaName].enum.filter(value => !translations[value]);

  expect(missingValues).toEqual([]);
});

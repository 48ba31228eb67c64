import { formatPhone } from './identifiers';

function typePhone(keys) {
  return [...keys].reduce((text, key) => formatPhone(text + key), '');
}

const PHONE_SPELLINGS = [
  '11987654321',
  '(11) 98765-4321',
  '+55 (11) 98765-4321',
  '+5511987654321',
  '5511987654321',
  '011 98765 4321',
];

test.each(PHONE_SPELLINGS)('masks the pasted phone %s', text => {
  expect(formatPhone(text)).toBe('(11) 98765-4321');
});

test.each(PHONE_SPELLINGS)('masks the typed phone %s', keys => {
  expect(typePhone(keys)).toBe('(11) 98765-4321');
});

test('keeps area code 55 after the country code', () => {
  expect(formatPhone('+55 55 98765-4321')).toBe('(55) 98765-4321');
});

test('ignores an extra digit after a number with area code 55', () => {
  expect(typePhone('559876543210')).toBe('(55) 98765-4321');
});

import { formatAmount, formatAmountInput, formatPrice, parseAmount, priceSchema } from './money';

test('formatAmount always shows cents', () => {
  expect(formatAmount(15000)).toBe('R$\u00a0150,00');
});

test('formatPrice omits zero cents', () => {
  expect(formatPrice(1845000)).toBe('R$\u00a018.450');
});

test('formatPrice keeps cents that are not zero', () => {
  expect(formatPrice(12995)).toBe('R$\u00a0129,95');
});

test('formatAmountInput omits the currency symbol', () => {
  expect(formatAmountInput(120000)).toBe('1.200,00');
});

test.each([
  ['129,95', 12995],
  ['129.95', 12995],
  ['129,9', 12990],
  ['129,', 12900],
  ['1200', 120000],
  ['1.200', 120000],
  ['R$ 1.200,00', 120000],
  [' r$\u00a01 200 ', 120000],
  ['1,200.50', 120050],
])('parseAmount reads "%s" as %i cents', (text, expectedCents) => {
  expect(parseAmount(text)).toEqual({ cents: expectedCents });
});

test.each([
  ['R$ ', 'empty'],
  ['1,200', 'ambiguous'],
  ['0.500', 'ambiguous'],
  ['1.20.0', 'invalid'],
  ['-50', 'invalid'],
  ['cem', 'invalid'],
])('parseAmount refuses "%s" as %s', (text, expectedCode) => {
  expect(parseAmount(text)).toEqual({ errorCode: expectedCode });
});

test.each([
  ['', 'empty'],
  ['1,200', 'ambiguous'],
  ['0', 'tooLow'],
  ['10.000,01', 'tooHigh'],
])('priceSchema refuses "%s" with the %s message', (text, expectedKey) => {
  expect(() => priceSchema.validateSync(text)).toThrow(`common:amountErrors.${expectedKey}`);
});

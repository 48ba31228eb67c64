import { formatAmount, formatPrice } from './money';

test('formatAmount always shows cents', () => {
  expect(formatAmount(15000)).toBe('R$\u00a0150,00');
});

test('formatPrice omits zero cents', () => {
  expect(formatPrice(1845000)).toBe('R$\u00a018.450');
});

test('formatPrice keeps cents that are not zero', () => {
  expect(formatPrice(12995)).toBe('R$\u00a0129,95');
});

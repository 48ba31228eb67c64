import { formatInstallments } from './paymentTexts';

test.each([
  [[5000, 5000, 5000], '3x de R$\u00a050,00'],
  [[3334, 3333, 3333], '1x de R$\u00a033,34 + 2x de R$\u00a033,33'],
])('formats the instalments %j as %s', (amountsCents, expectedText) => {
  expect(formatInstallments(amountsCents)).toBe(expectedText);
});

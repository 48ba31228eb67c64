import fc from 'fast-check';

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

describe('parseAmount properties', () => {
  const PROPERTY_OPTIONS = { seed: 20270301, numRuns: 1000 };
  const centsArbitrary = fc.oneof(fc.nat(999), fc.nat(1_000_000), fc.nat(1e12));
  const digitsArbitrary = fc.stringMatching(/^\d{1,4}$/);

  function formatTypedAmount(cents, [groupSeparator, decimalSeparator], isAbbreviated) {
    const wholePart = String(Math.floor(cents / 100)).replace(/\B(?=(\d{3})+$)/g, groupSeparator);
    const fractionPart = String(cents % 100).padStart(2, '0');
    const text = wholePart + decimalSeparator + fractionPart;
    return isAbbreviated ? text.replace(/0$/, '').replace(/^0/, '') : text;
  }

  test('reads back an amount in each notation, with any currency prefix and padding', () => {
    const separators = [
      ['', ','],
      ['', '.'],
      ['.', ','],
      [',', '.'],
      [' ', ','],
    ];
    fc.assert(
      fc.property(
        centsArbitrary,
        fc.constantFrom(...separators),
        fc.boolean(),
        fc.constantFrom('', 'R$', 'R$ ', 'r$\u00a0', '$ '),
        fc.constantFrom('', ' ', '\n'),
        (cents, notation, isAbbreviated, prefix, padding) => {
          const amountText = formatTypedAmount(cents, notation, isAbbreviated);
          expect(parseAmount(padding + prefix + amountText + padding)).toEqual({ cents });
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('reads back what the app formats', () => {
    const formatArbitrary = fc.constantFrom(formatAmount, formatPrice, formatAmountInput);
    fc.assert(
      fc.property(centsArbitrary, formatArbitrary, (cents, format) => {
        expect(parseAmount(format(cents))).toEqual({ cents });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('returns an error code or a safe, non-negative integer for any text', () => {
    const textArbitrary = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: fc.constantFrom(...'0159., -eR$') }),
      fc.bigInt({ min: 0n, max: 10n ** 30n }).map(String),
    );
    fc.assert(
      fc.property(textArbitrary, text => {
        const { cents, errorCode } = parseAmount(text);
        return errorCode ? cents === undefined : Number.isSafeInteger(cents) && cents >= 0;
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('does not join digits across a currency symbol or a space that is not a group separator', () => {
    const separatorArbitrary = fc.constantFrom(' ', '$', 'R$');
    fc.assert(
      fc.property(
        digitsArbitrary,
        separatorArbitrary,
        digitsArbitrary,
        (left, separator, right) => {
          fc.pre(separator !== ' ' || right.length !== 3);
          expect(parseAmount(left + separator + right)).toEqual({ errorCode: 'invalid' });
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

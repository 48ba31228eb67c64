import { number } from 'yup';

const MIN_PRICE_CENTS = 100;
const MAX_PRICE_CENTS = 1_000_000;
const CURRENCY_PREFIX = /^R?\$\s*/i;
// Each pattern captures the whole part and the fraction.
const AMOUNT_PATTERNS = [
  /^(\d+)(?:[.,](\d{0,2}))?$/,
  /^()[.,](\d{1,2})$/,
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)\.(\d{1,2})$/,
];

const createFormat = fractionDigitCount =>
  new Intl.NumberFormat('pt-BR', {
    style: 'currency',
    currency: 'BRL',
    minimumFractionDigits: fractionDigitCount,
    maximumFractionDigits: fractionDigitCount,
  });

const wholeFormat = createFormat(0);
const exactFormat = createFormat(2);

/** Formats an amount that is charged or refunded: `R$ 150,00`. */
export function formatAmount(cents) {
  return exactFormat.format(cents / 100);
}

/** Formats a price, showing cents only when it has them: `R$ 150`, `R$ 129,95`. */
export function formatPrice(cents) {
  return cents % 100 === 0 ? wholeFormat.format(cents / 100) : formatAmount(cents);
}

/** Formats an amount as the initial text of a `MoneyField`: `1.200,00`. */
export function formatAmountInput(cents) {
  return formatAmount(cents).replace(CURRENCY_PREFIX, '');
}

/**
 * Reads a typed amount: `129,95`, `129.95`, `1200`, `1.200` or `R$ 1.200,00`. `1,200` is
 * ambiguous, because its comma separates thousands in English and decimals in Portuguese.
 *
 * @returns {{cents: number} | {errorCode: 'empty' | 'ambiguous' | 'invalid' | 'tooHigh'}}
 */
export function parseAmount(text) {
  const amountText = text.trim().replace(CURRENCY_PREFIX, '');
  const match = AMOUNT_PATTERNS.map(pattern => pattern.exec(amountText)).find(Boolean);
  if (match) {
    const [, wholePart, fractionPart = ''] = match;
    const cents = Number(wholePart.replace(/\D/g, '') + fractionPart.padEnd(2, '0'));
    return Number.isSafeInteger(cents) ? { cents } : { errorCode: 'tooHigh' };
  }
  if (amountText === '') {
    return { errorCode: 'empty' };
  }
  return { errorCode: /^\d+[.,]\d{3}$/.test(amountText) ? 'ambiguous' : 'invalid' };
}

/** Casts the text of a `MoneyField` to the API's `PriceCents`. */
export const priceSchema = number()
  .transform((_, text) => parseAmount(text).cents ?? NaN)
  .typeError(({ originalValue }) => `common:amountErrors.${parseAmount(originalValue).errorCode}`)
  .min(MIN_PRICE_CENTS, 'common:amountErrors.tooLow')
  .max(MAX_PRICE_CENTS, 'common:amountErrors.tooHigh');

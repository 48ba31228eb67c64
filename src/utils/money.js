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

import { i18n } from '../../i18n';
import { formatAmount } from '../../utils/money';

/** Names the method, or its wallet when `walletKind` is known: `PIX`, `cartão`, `Apple Pay`. */
export function formatMethod(method, walletKind) {
  const key = method === 'wallet' && walletKind ? walletKind : method;
  return i18n.t(`checkout:methodNames.${key}`);
}

/** `3x de R$ 50,00`, or `1x de R$ 33,34 + 2x de R$ 33,33` when the amounts differ. */
export function formatInstallments(amountsCents) {
  return [...new Set(amountsCents)]
    .map(cents =>
      i18n.t('checkout:installments.group', {
        installmentCount: amountsCents.filter(amountCents => amountCents === cents).length,
        amount: formatAmount(cents),
      }),
    )
    .join(' + ');
}

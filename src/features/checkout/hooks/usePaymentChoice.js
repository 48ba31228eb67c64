import { useEffect, useState } from 'react';

import { useServices } from '../../../services/ServicesContext';

/**
 * @typedef {object} PaymentChoice
 * @property {import('../purchases').Schemas['PaymentOption']} option
 * @property {import('../purchases').Schemas['PaymentMethod']} method
 * @property {number} installmentCount
 * @property {import('../../../services/types').WalletKind | null} walletKind The device's wallet.
 */

function useWalletKind() {
  const { wallet } = useServices();
  const [walletKind, setWalletKind] = useState(null);

  useEffect(() => {
    wallet.getAvailableKind().then(setWalletKind);
  }, [wallet]);

  return walletKind;
}

function limitToQuote({ payMode, method, installmentCount }, { paymentOptions }) {
  const option = paymentOptions.find(item => item.payMode === payMode) ?? paymentOptions[0];
  const maxInstallmentCount = method === 'card' ? option.installmentOptions.at(-1).count : 1;
  return { option, method, installmentCount: Math.min(installmentCount, maxInstallmentCount) };
}

/**
 * Keeps how the player wants to pay across quote changes, limited to what `quote` offers.
 *
 * @returns {[PaymentChoice | undefined, (changes: {payMode?: string, method?: string,
 *   installmentCount?: number}) => void]} The choice is undefined while `quote` is.
 */
export function usePaymentChoice(quote) {
  const walletKind = useWalletKind();
  const [preference, setPreference] = useState({ method: 'pix', installmentCount: 1 });

  return [
    quote && { ...limitToQuote(preference, quote), walletKind },
    changes => setPreference(current => ({ ...current, ...changes })),
  ];
}

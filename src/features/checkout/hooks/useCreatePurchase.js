import { useRef, useState } from 'react';

import { useIdempotencyKey } from '../../../hooks/useIdempotencyKey';
import { useServices } from '../../../services/ServicesContext';

/**
 * Holds what a quote offers and starts its payment, one request at a time. `createPurchase`
 * resolves to the record, or to undefined after an error or a dismissed wallet sheet.
 *
 * @param {import('../purchases').PurchaseFlow} flow
 */
export function useCreatePurchase(flow) {
  const { wallet } = useServices();
  const [sendCreateRequest] = flow.useCreateMutation();
  const { getKey, recordOutcome } = useIdempotencyKey();
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState();
  // A second press can arrive before `isBusy` renders.
  const isBusyRef = useRef(false);

  async function submitPayment(quote, choice, walletToken) {
    const payment = {
      payMode: choice.option.payMode,
      method: choice.method,
      installments: choice.installmentCount,
      expectedTotalCents: quote.totalCents,
    };
    const result = await sendCreateRequest({
      ...flow.buildCreateRequest(quote, { ...payment, wallet: walletToken }),
      // Each wallet sheet issues a new token, so the token is not part of a request's identity.
      'Idempotency-Key': getKey(flow.buildCreateRequest(quote, payment)),
    });
    recordOutcome(result.error);
    return result;
  }

  async function submitWalletPayment(quote, choice) {
    let walletSheet;
    try {
      walletSheet = await wallet.requestPayment({
        label: quote.venue.name,
        amountCents: choice.option.dueNowCents,
      });
    } catch {
      return { error: { code: 'payment_refused' } };
    }
    if (!walletSheet) {
      return {};
    }

    const result = await submitPayment(quote, choice, walletSheet.walletToken);
    const status = result.data && flow.toPurchase(result.data).status;
    // The system may have closed the sheet already, which must not discard the server's result.
    await walletSheet.complete(status === 'confirmed' || status === 'pending').catch(() => {});
    return result;
  }

  async function createPurchase(quote, choice) {
    if (isBusyRef.current) {
      return undefined;
    }
    isBusyRef.current = true;
    setIsBusy(true);
    setError(undefined);

    const submit = choice.method === 'wallet' ? submitWalletPayment : submitPayment;
    const result = await submit(quote, choice);

    isBusyRef.current = false;
    setIsBusy(false);
    setError(result.error);
    return result.data;
  }

  return { createPurchase, isBusy, error, clearError: () => setError(undefined) };
}

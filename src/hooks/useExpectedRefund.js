import { useState } from 'react';

/**
 * Holds the refund that a confirmation shows. A refetch must not change it just before the press;
 * only the server's `refund_changed` refusal does.
 *
 * @param {(cancellationInput: {expectedRefundCents: number}) => Promise<{error?: object}>} sendRequest
 * @param {() => void} onSuccess
 */
export function useExpectedRefund(initialRefundCents, sendRequest, onSuccess) {
  const [refundCents, setRefundCents] = useState(initialRefundCents);

  async function confirm() {
    const { error } = await sendRequest({ expectedRefundCents: refundCents });
    if (error?.code === 'refund_changed') {
      setRefundCents(error.refundCents);
    } else if (!error) {
      onSuccess();
    }
  }

  return { refundCents, confirm };
}

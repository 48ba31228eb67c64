/**
 * Checkout and Payment sell anything that implements `PurchaseFlow`. To add a kind, write its
 * module, register it below, and add its texts under `purchases.<kind>` in checkout.json.
 *
 * A `record` is the API resource that the purchase creates, such as a Booking. Only its flow reads
 * fields other than `id`.
 *
 * @typedef {import('../../../api/generated/schema').components['schemas']} Schemas
 * @typedef {{name: string, params: object}} Route
 *
 * @typedef {object} PurchaseFlow
 * @property {string} kind Its `purchaseKind` route parameter.
 * @property {boolean} [savesCard] A card that pays it is kept and charged at each renewal.
 * @property {(checkoutParams: object) => object} useQuoteQuery An RTK Query result with a `Quote`.
 * @property {(quote: Quote) => PurchaseSummary} getSummary
 * @property {(quote: Quote) => string} formatPriceBreakdown
 * @property {import('react').ComponentType<{quote: Quote, method: string}>} [Terms] Replaces the
 *   cancellation deadline under the payment methods.
 * @property {() => [Function, object]} useCreateMutation Resolves to the record.
 * @property {(quote: Quote, payment: PaymentInput) => object} buildCreateRequest The mutation's
 *   argument, without `Idempotency-Key`.
 * @property {(argument: {id: string}, options: object) => object} useRecordQuery
 * @property {(record: object) => Purchase} toPurchase
 * @property {string[]} cacheTags What the outcome of a payment makes stale.
 * @property {() => [Function, object]} useReleaseMutation Takes `{id}`; resolves to the record.
 * @property {(record: object) => Route} getSuccessRoute Replaces the payment stack.
 * @property {string} [successToastKey] Confirms the payment when that route does not.
 * @property {(quoteOrRecord: object) => Route} getSelectionRoute The screen where the player chose
 *   it, with that selection.
 *
 * @typedef {object} Quote The fields that Checkout reads. A flow's quote may have more.
 * @property {Schemas['VenueSummary']} venue
 * @property {number} totalCents
 * @property {Schemas['PaymentOption'][]} paymentOptions The first is the default.
 * @property {string} [freeCancellationUntil]
 * @property {string} [start] Marks the alternatives that keep the same hours.
 *
 * @typedef {object} PaymentInput
 * @property {Schemas['PayMode']} payMode
 * @property {Schemas['PaymentMethod']} method
 * @property {number} installments
 * @property {number} expectedTotalCents
 * @property {Schemas['WalletToken']} [wallet]
 *
 * @typedef {{venue: Schemas['VenueSummary'], subtitle: string, schedule: string}} PurchaseSummary
 *
 * @typedef {object} Purchase
 * @property {string} id
 * @property {'pending' | 'confirmed' | 'expired' | 'failed' | 'refunded' | 'cancelled'} status
 *   `refunded` means that the payment arrived too late and is being returned.
 * @property {PurchaseSummary} summary
 * @property {Schemas['PayMode']} payMode
 * @property {Schemas['Payment']} payment
 * @property {string} createdAt
 * @property {string} holdExpiresAt
 * @property {number} refundCents
 */
import { bookingPurchase } from './bookingPurchase';
import { enrollmentPurchase } from './enrollmentPurchase';
import { planPurchase } from './planPurchase';
import { renewalPurchase } from './renewalPurchase';

const PURCHASE_FLOWS = [bookingPurchase, planPurchase, enrollmentPurchase, renewalPurchase];

/** @returns {PurchaseFlow} */
export function getPurchaseFlow(purchaseKind) {
  return PURCHASE_FLOWS.find(flow => flow.kind === purchaseKind);
}

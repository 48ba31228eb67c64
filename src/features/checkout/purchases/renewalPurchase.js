import {
  useCreateRenewalMutation,
  useGetRenewalQuery,
  useGetRenewalQuoteQuery,
  useReleaseRenewalMutation,
} from '../../../api';
import { i18n } from '../../../i18n';
import { formatDayAndMonth } from '../../../utils/plans';
import { RenewalTerms } from '../components/PlanTerms';

function useQuoteQuery({ subscriptionId }) {
  return useGetRenewalQuoteQuery({ id: subscriptionId });
}

function getSummary({ kind, venue, court, cycleStart, cycleEnd }) {
  return {
    venue,
    subtitle: `${i18n.t(`plans:renewal.kinds.${kind}`)} · ${court.name}`,
    schedule: `${formatDayAndMonth(cycleStart)} – ${formatDayAndMonth(cycleEnd)}`,
  };
}

function getPurchaseStatus({ isDelivered, isReleased, payment }) {
  if (isDelivered) {
    return 'confirmed';
  }
  if (isReleased) {
    return 'cancelled';
  }
  return payment.status === 'paid' ? 'refunded' : payment.status;
}

function toPurchase(renewal) {
  const { id, payment } = renewal;
  const status = getPurchaseStatus(renewal);
  return {
    id,
    status,
    summary: getSummary(renewal),
    payMode: 'full',
    payment,
    createdAt: payment.createdAt,
    holdExpiresAt: payment.expiresAt,
    refundCents: status === 'refunded' ? payment.amountCents : 0,
  };
}

function getDetailRoute({ kind, subscriptionId }) {
  return kind === 'plan'
    ? { name: 'PlanDetail', params: { planId: subscriptionId } }
    : { name: 'EnrollmentDetail', params: { enrollmentId: subscriptionId } };
}

/**
 * The open renewal of a plan or an enrolment. Its Checkout parameter is `subscriptionId`.
 *
 * @type {import('.').PurchaseFlow}
 */
export const renewalPurchase = {
  kind: 'renewal',
  savesCard: true,
  useQuoteQuery,
  getSummary,
  formatPriceBreakdown: () => i18n.t('plans:renewal.title'),
  Terms: RenewalTerms,
  useCreateMutation: useCreateRenewalMutation,
  buildCreateRequest: (
    { subscriptionId },
    { method, installments, expectedTotalCents, wallet },
  ) => ({
    id: subscriptionId,
    renewalInput: { method, installments, expectedTotalCents, wallet },
  }),
  useRecordQuery: useGetRenewalQuery,
  toPurchase,
  cacheTags: ['bookings'],
  useReleaseMutation: useReleaseRenewalMutation,
  getSuccessRoute: getDetailRoute,
  successToastKey: 'plans:renewal.paid',
  getSelectionRoute: getDetailRoute,
};

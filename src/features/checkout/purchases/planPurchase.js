import {
  useCreateMonthlyPlanMutation,
  useGetMonthlyPlanQuery,
  useGetPlanQuoteQuery,
  useReleaseMonthlyPlanMutation,
} from '../../../api';
import { i18n } from '../../../i18n';
import { formatPrice } from '../../../utils/money';
import { getPlanSetupRoute, getPlanSummary } from '../../../utils/plans';
import { PlanTerms } from '../components/PlanTerms';

const UNPAID_STATUSES = { expired: 'expired', payment_failed: 'failed' };

function useQuoteQuery({ courtId, startDate, startTime, hourCount }) {
  return useGetPlanQuoteQuery({ id: courtId, startDate, startTime, hourCount });
}

function getPurchaseStatus({ status, paidCycleCount, endCause, payment }) {
  if (status === 'held') {
    return 'pending';
  }
  if (paidCycleCount > 0) {
    return 'confirmed';
  }
  if (payment.status === 'paid' || payment.status === 'refunded') {
    return 'refunded';
  }
  return UNPAID_STATUSES[endCause] ?? 'cancelled';
}

/**
 * The first cycle of a monthly plan. Its Checkout parameters are `courtId`, `startDate`, `startTime`
 * and `hourCount`.
 *
 * @type {import('.').PurchaseFlow}
 */
export const planPurchase = {
  kind: 'plan',
  useQuoteQuery,
  getSummary: getPlanSummary,
  formatPriceBreakdown: ({ games }) =>
    i18n.t('plans:priceBreakdown', {
      gameCount: games.length,
      price: formatPrice(games[0].priceCents),
    }),
  Terms: PlanTerms,
  useCreateMutation: useCreateMonthlyPlanMutation,
  buildCreateRequest: (
    { court, startDate, startTime, hourCount },
    { method, installments, expectedTotalCents, wallet },
  ) => ({
    monthlyPlanInput: {
      courtId: court.id,
      startDate,
      startTime,
      hourCount,
      method,
      installments,
      expectedTotalCents,
      wallet,
    },
  }),
  useRecordQuery: useGetMonthlyPlanQuery,
  toPurchase: plan => ({
    id: plan.id,
    status: getPurchaseStatus(plan.subscription),
    summary: getPlanSummary(plan),
    payMode: 'full',
    payment: plan.subscription.payment,
    createdAt: plan.subscription.payment.createdAt,
    holdExpiresAt: plan.subscription.payment.expiresAt,
    refundCents: plan.refundCents,
  }),
  cacheTags: ['bookings', 'slots'],
  useReleaseMutation: useReleaseMonthlyPlanMutation,
  getSuccessRoute: plan => ({ name: 'PlanConfirmed', params: { planId: plan.id } }),
  getSelectionRoute: getPlanSetupRoute,
};

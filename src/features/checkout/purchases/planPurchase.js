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
import { toFirstCyclePurchase } from './firstCycle';

function useQuoteQuery({ courtId, startDate, startTime, hourCount }) {
  return useGetPlanQuoteQuery({ id: courtId, startDate, startTime, hourCount });
}

/**
 * The first cycle of a monthly plan. Its Checkout parameters are `courtId`, `startDate`, `startTime`
 * and `hourCount`.
 *
 * @type {import('.').PurchaseFlow}
 */
export const planPurchase = {
  kind: 'plan',
  savesCard: true,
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
    ...toFirstCyclePurchase(plan.subscription),
    summary: getPlanSummary(plan),
    refundCents: plan.refundCents,
  }),
  cacheTags: ['bookings', 'slots'],
  useReleaseMutation: useReleaseMonthlyPlanMutation,
  getSuccessRoute: plan => ({ name: 'PlanConfirmed', params: { planId: plan.id } }),
  getSelectionRoute: getPlanSetupRoute,
};

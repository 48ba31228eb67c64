import {
  useCreateEnrollmentMutation,
  useGetEnrollmentQuery,
  useGetEnrollmentQuoteQuery,
  useReleaseEnrollmentMutation,
} from '../../../api';
import { i18n } from '../../../i18n';
import { getClassSummary } from '../../../utils/classes';
import { EnrollmentTerms } from '../components/EnrollmentTerms';
import { toFirstCyclePurchase } from './firstCycle';

function useQuoteQuery({ classId }) {
  return useGetEnrollmentQuoteQuery({ id: classId });
}

const getSummary = ({ classGroup }) => getClassSummary(classGroup);

/**
 * The first month of a class. Its Checkout parameter is `classId`.
 *
 * @type {import('.').PurchaseFlow}
 */
export const enrollmentPurchase = {
  kind: 'enrollment',
  savesCard: true,
  useQuoteQuery,
  getSummary,
  formatPriceBreakdown: () => i18n.t('classes:checkout.firstMonth'),
  Terms: EnrollmentTerms,
  useCreateMutation: useCreateEnrollmentMutation,
  buildCreateRequest: ({ classGroup }, { method, installments, expectedTotalCents, wallet }) => ({
    enrollmentInput: { classId: classGroup.id, method, installments, expectedTotalCents, wallet },
  }),
  useRecordQuery: useGetEnrollmentQuery,
  toPurchase: enrollment => ({
    ...toFirstCyclePurchase(enrollment.subscription),
    summary: getSummary(enrollment),
    refundCents: enrollment.refundedCents,
  }),
  cacheTags: ['classes', 'bookings'],
  useReleaseMutation: useReleaseEnrollmentMutation,
  getSuccessRoute: ({ id }) => ({ name: 'EnrollmentConfirmed', params: { enrollmentId: id } }),
  getSelectionRoute: ({ classGroup }) => ({
    name: 'ClassDetail',
    params: { classId: classGroup.id },
  }),
};

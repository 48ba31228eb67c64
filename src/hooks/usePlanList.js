import { createPagedEndpoint, usePagedList } from './usePagedList';

const planPages = createPagedEndpoint('listMonthlyPlanPages', {
  getRequest: () => ({ url: '/monthly-plans' }),
  tags: ['bookings'],
});

/** The player's monthly plans, with those that have not ended first. */
export function usePlanList() {
  return usePagedList(planPages);
}

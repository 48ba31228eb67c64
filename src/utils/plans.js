/** @typedef {import('../api/generated/schema').components['schemas']} Schemas */
import { i18n } from '../i18n';
import { formatDate } from './datetime';

export const MAX_PLAN_HOUR_COUNT = 3;

const PHASE_BADGES = {
  held: { tone: 'warning', icon: 'timer-sand' },
  due: { tone: 'warning', icon: 'alert-circle-outline' },
  active: { tone: 'plan', icon: 'repeat' },
  cancelling: { tone: 'neutral', icon: 'calendar-end' },
  ended: { tone: 'neutral', icon: 'close' },
};

/**
 * Returns the plan's status, or `due` while a renewal awaits the player's payment.
 *
 * @param {Schemas['MonthlyPlan']} plan
 * @returns {keyof typeof PHASE_BADGES}
 */
export function getPlanPhase({ status, subscription }) {
  return subscription.graceEndsAt ? 'due' : status;
}

/** Returns the props of the plan's `Badge`. */
export function getPlanBadge(plan) {
  const phase = getPlanPhase(plan);
  return { ...PHASE_BADGES[phase], label: i18n.t(`plans:phases.${phase}`) };
}

/** `Quartas · 19:00 – 20:00` */
export function formatWeeklyTime({ weekday, startTime, endTime }) {
  return `${i18n.t(`plans:everyWeekday.${weekday}`)} · ${startTime} – ${endTime}`;
}

/** `13 jan` */
export function formatDayAndMonth(value) {
  return formatDate(value, i18n.t('plans:formats.dayAndMonth'));
}

/** Returns the props of the `VenueSummary` of a plan or of its quote. */
export function getPlanSummary(plan) {
  return { venue: plan.venue, subtitle: plan.court.name, schedule: formatWeeklyTime(plan) };
}

/** Returns the route of the setup screen with the selection of a plan or of its quote. */
export function getPlanSetupRoute({ venue, court, weekday, startTime, hourCount }) {
  return {
    name: 'PlanSetup',
    params: { venueId: venue.id, courtId: court.id, weekday, startTime, hourCount },
  };
}

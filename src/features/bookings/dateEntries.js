/**
 * @typedef {object} DateEntry One dated row of My bookings.
 * @property {string} id
 * @property {string} start
 * @property {string} end
 * @property {string} title
 * @property {string} subtitle
 * @property {object} badge The props of its `Badge`.
 * @property {{name: string, params: object}} route
 * @property {import('./bookingState').Booking} [booking]
 */
import { i18n } from '../../i18n';
import { getEnrollmentBadge, getEnrollmentState } from '../../utils/enrollments';
import { getPlanBadge, getPlanPhase } from '../../utils/plans';
import { formatCourtAndTime, getBookingBadge } from './bookingTexts';

function createEntry({ id, venue, court }, { start, end }, badge, route) {
  const subtitle = formatCourtAndTime({ court, start, end });
  return { id: `${id} ${start}`, start, end, title: venue.name, subtitle, badge, route };
}

/** @returns {DateEntry} */
export function createBookingEntry(booking, serverTimeMs) {
  const route = { name: 'BookingDetail', params: { bookingId: booking.id } };
  const badge = getBookingBadge(booking, serverTimeMs);
  return { ...createEntry(booking, booking, badge, route), booking };
}

/** @returns {DateEntry[]} The plan's unpaid dates. Its paid ones are bookings. */
export function listPlanEntries(plan) {
  const route = { name: 'PlanDetail', params: { planId: plan.id } };
  const badge =
    getPlanPhase(plan) === 'due'
      ? getPlanBadge(plan)
      : { tone: 'plan', icon: 'repeat', label: i18n.t('bookings:badges.awaitingRenewal') };
  return plan.games
    .filter(game => game.status === 'reserved')
    .map(game => createEntry(plan, game, badge, route));
}

/** @returns {DateEntry[]} The enrolment's next sessions, unless its first payment is pending. */
export function listClassEntries(enrollment) {
  const { id, classGroup, nextSessions } = enrollment;
  const state = getEnrollmentState(enrollment);
  if (state === 'held') {
    return [];
  }
  const route = { name: 'EnrollmentDetail', params: { enrollmentId: id } };
  const sport = i18n.t(`sports.${classGroup.sport}`);
  const badge =
    state === 'due' || state === 'trial'
      ? getEnrollmentBadge(enrollment)
      : { tone: 'info', label: i18n.t('bookings:badges.class', { sport }) };
  return nextSessions.map(session => createEntry({ ...classGroup, id }, session, badge, route));
}

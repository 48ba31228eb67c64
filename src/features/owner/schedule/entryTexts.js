import { i18n } from '../../../i18n';
import { formatDateAndTimeRange, formatShortDate, formatTime } from '../../../utils/datetime';
import { formatPrice } from '../../../utils/money';

const DAY_MS = 24 * 60 * 60 * 1000;

const translate = (key, values) => i18n.t(`ownerSchedule:entries.${key}`, values);

const DESCRIBERS = {
  hold: ({ expiresAt }) => ({
    title: translate('held'),
    status: translate('heldUntil', { time: formatTime(expiresAt) }),
    icon: 'timer-sand',
    tone: 'warning',
  }),
  booking: ({ name, balanceCents }) =>
    balanceCents > 0
      ? {
          title: name,
          status: translate('balanceDue', { amount: formatPrice(balanceCents) }),
          icon: 'cash',
          tone: 'warning',
        }
      : { title: name, status: translate('paid'), icon: 'check', tone: 'success' },
  plan: ({ name }) => ({ title: name, status: translate('plan'), icon: 'repeat', tone: 'plan' }),
  class: ({ sport, enrolledCount = 0, capacity }) => ({
    title: i18n.t(`sports.${sport}`),
    status: translate('class', { enrolledCount, capacity }),
    icon: 'whistle-outline',
    tone: 'info',
  }),
  customer: ({ name, isWeekly }) => ({
    title: name,
    status: translate(isWeekly ? 'weeklyCustomer' : 'customer'),
    icon: isWeekly ? 'calendar-sync-outline' : 'phone-outline',
    tone: 'accentSoft',
  }),
  block: ({ reason }) => ({
    title: translate('block'),
    status: reason,
    icon: 'wrench-outline',
    tone: 'neutral',
  }),
};

/** A plan that awaits its first payment is shown as a hold. */
export function getDisplayKind(entry) {
  return entry.expiresAt ? 'hold' : entry.kind;
}

/**
 * @param {import('./gridLayout').Schemas['ScheduleEntry']} entry
 * @returns {{title: string, status: string, icon: string, tone: string}}
 */
export function describeEntry(entry) {
  const name = entry.name || i18n.t('profile:deletedAccount');
  return DESCRIBERS[getDisplayKind(entry)]({ ...entry, name });
}

/** `Ter, 12 jan 18:00` */
export function formatDateAndTime(time) {
  return `${formatShortDate(time)} ${formatTime(time)}`;
}

/** `Ter, 12 jan · 18:00 – 20:00`, or both dates for a range of a day or more. */
export function formatPeriod({ start, end }) {
  if (Date.parse(end) - Date.parse(start) < DAY_MS) {
    return formatDateAndTimeRange(start, end);
  }
  return [start, end].map(formatDateAndTime).join(' – ');
}

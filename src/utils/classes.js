import { i18n } from '../i18n';

/** @typedef {import('../api/generated/schema').components['schemas']['ClassGroup']} ClassGroup */

export const CLASS_LEVELS = ['all_levels', 'beginner', 'intermediate', 'advanced'];

const LOW_SEAT_COUNT = 2;

export function countFreeSeats({ capacity, enrolledCount }) {
  return Math.max(0, capacity - enrolledCount);
}

/** The `Badge` props for the seats that are left. */
export function getSeatsBadge(classGroup) {
  const count = countFreeSeats(classGroup);
  if (count === 0) {
    return { tone: 'neutral', label: i18n.t('classes:seats.full') };
  }
  return count <= LOW_SEAT_COUNT
    ? { tone: 'warning', label: i18n.t('classes:seats.last', { count }) }
    : { tone: 'success', label: i18n.t('classes:seats.free', { count }) };
}

/** `Beach Tennis · Iniciante` */
export function formatClassName({ sport, level }) {
  return `${i18n.t(`sports.${sport}`)} · ${i18n.t(`classes:levels.${level}`)}`;
}

/** `Terças, 19:00` */
export function formatClassTime({ weekday, time }) {
  return `${i18n.t(`plans:everyWeekday.${weekday}`)}, ${time}`;
}

/** `45 min`, `1 h`, `1 h 30` */
export function formatClassDuration(durationMin) {
  const [hours, minutes] = [Math.floor(durationMin / 60), durationMin % 60];
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes}`;
}

/** The props of a `VenueSummary` that describes `classGroup`. */
export function getClassSummary(classGroup) {
  return {
    venue: classGroup.venue,
    subtitle: formatClassName(classGroup),
    schedule: `${formatClassTime(classGroup)} · ${classGroup.court.name}`,
  };
}

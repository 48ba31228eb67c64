import { array, boolean, number, object, string } from 'yup';

import { i18n } from '../../../i18n';
import { formatAmountInput, priceSchema } from '../../../utils/money';
import { SPORT_ICONS, SPORTS } from '../../../utils/sports';

export const MAX_TEACHER_NAME_LENGTH = 80;
export const MAX_BIO_LENGTH = 600;
export const DURATIONS_MIN = [30, 45, 60, 90, 120];

const MAX_CAPACITY = 60;
const CAPACITY_MESSAGE = 'ownerClasses:editor.errors.capacity';

/** Casts the teacher form to the API's `TeacherInput`. */
export const teacherSchema = object({
  name: string().trim().required('ownerClasses:teacher.errors.name'),
  sports: array().min(1, 'ownerClasses:teacher.errors.sports'),
  bio: string().trim(),
});

/** Casts the class form to the API's `ClassInput`. */
export const classSchema = object({
  sport: string().required('ownerClasses:editor.errors.sport'),
  teacherId: string().required('errors:sport_not_taught'),
  courtId: string().required('errors:sport_not_on_court'),
  weekday: number(),
  time: string(),
  durationMin: number(),
  level: string(),
  capacity: number()
    .typeError(CAPACITY_MESSAGE)
    .integer(CAPACITY_MESSAGE)
    .min(1, CAPACITY_MESSAGE)
    .max(MAX_CAPACITY, CAPACITY_MESSAGE),
  monthlyPriceCents: priceSchema,
  trialOffered: boolean(),
  photoIndex: number(),
});

export function listVenueSports({ courts }) {
  return SPORTS.filter(sport => courts.some(court => court.sports.includes(sport)));
}

/** Returns the courts or teachers among `items` that have `sport`. */
export function filterBySport(items, sport) {
  return items.filter(item => item.sports.includes(sport));
}

/** Returns `currentId` if that item has `sport`, else the ID of the only item that has it, else ''. */
export function selectIdForSport(items, sport, currentId) {
  const ids = filterBySport(items, sport).map(({ id }) => id);
  if (ids.includes(currentId)) {
    return currentId;
  }
  return ids.length === 1 ? ids[0] : '';
}

/** The form values of `classGroup`, or those of a new class when it is undefined. */
export function createClassValues(classGroup, venue) {
  if (classGroup) {
    return {
      ...Object.fromEntries(Object.keys(classSchema.fields).map(name => [name, classGroup[name]])),
      capacity: String(classGroup.capacity),
      monthlyPriceCents: formatAmountInput(classGroup.monthlyPriceCents),
    };
  }
  const [sport = ''] = listVenueSports(venue);
  return {
    sport,
    teacherId: '',
    courtId: '',
    weekday: 1,
    time: '19:00',
    durationMin: 60,
    level: 'all_levels',
    capacity: '8',
    monthlyPriceCents: '',
    trialOffered: true,
    photoIndex: 0,
  };
}

export function createSportOption(sport) {
  return { value: sport, label: i18n.t(`sports.${sport}`), icon: SPORT_ICONS[sport] };
}

/** The rules of the form that creates a block or a customer's booking. */
import { boolean, object, string } from 'yup';

import { addDays, createVenueTime, formatTime, parseVenueTime } from '../../../utils/datetime';
import { isValidMobilePhone, parsePhone } from '../../../utils/identifiers';

export const MAX_REASON_LENGTH = 200;
export const MAX_NAME_LENGTH = 64;

export const reasonSchema = string().trim().required('ownerSchedule:reason.required');

const applyToKind = (kind, schema) => string().when('kind', { is: kind, then: () => schema });

function isEndAfterStart({ startDate, start, endDate, end }) {
  return `${endDate} ${end}` > `${startDate} ${start}`;
}

/** `start` and `end` are times of day, named as the API fields whose errors they show. */
export const entrySchema = object({
  kind: string(),
  courtId: string(),
  startDate: string(),
  start: string(),
  endDate: string(),
  end: string().test('order', 'ownerSchedule:form.endBeforeStart', (end, { parent }) =>
    parent.kind === 'block' ? isEndAfterStart(parent) : end !== parent.start,
  ),
  reason: applyToKind('block', reasonSchema),
  name: applyToKind('customer', string().trim().required('ownerSchedule:form.nameRequired')),
  phone: applyToKind(
    'customer',
    string()
      .transform(parsePhone)
      .test('mobilePhone', 'errors:invalid_phone', phone => !phone || isValidMobilePhone(phone)),
  ),
  isWeekly: boolean(),
});

export function createDefaultValues({ courtId, start, end }) {
  const getDate = time => parseVenueTime(time).format('YYYY-MM-DD');
  return {
    kind: 'block',
    courtId,
    startDate: getDate(start),
    start: formatTime(start),
    endDate: getDate(end),
    end: formatTime(end),
    reason: '',
    name: '',
    phone: '',
    isWeekly: false,
  };
}

/** An end time that is not after the start time falls on the next day. */
function getImpliedEndDate({ startDate, start, end }) {
  return addDays(startDate, end <= start ? 1 : 0);
}

/**
 * Returns the `endDate` and `end` after `change`, which sets one date or time of `values`. They
 * follow the start, except for those among `touchedFields`, which the owner picked.
 */
export function adjustEnd(values, change, touchedFields) {
  const period = { ...values, ...change };
  const parseTime = (date, time) => parseVenueTime(`${date}T${time}Z`);
  const shiftedEnd = parseTime(values.endDate, values.end).add(
    parseTime(period.startDate, period.start).diff(parseTime(values.startDate, values.start)),
  );
  if (change.startDate) {
    return { endDate: shiftedEnd.format('YYYY-MM-DD'), end: period.end };
  }
  if (change.endDate || touchedFields.endDate) {
    return { endDate: period.endDate, end: period.end };
  }
  const end = change.start && !touchedFields.end ? shiftedEnd.format('HH:mm') : period.end;
  return { endDate: getImpliedEndDate({ ...period, end }), end };
}

export function toBlockInput({ startDate, start, endDate, end, reason }, timeZone) {
  return {
    start: createVenueTime(startDate, start, timeZone),
    end: createVenueTime(endDate, end, timeZone),
    reason,
  };
}

export function toCustomerBookingInput({ startDate, start, end, name, phone, isWeekly }, timeZone) {
  return {
    start: createVenueTime(startDate, start, timeZone),
    end: createVenueTime(getImpliedEndDate({ startDate, start, end }), end, timeZone),
    name,
    phone,
    isWeekly,
  };
}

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

/** Returns the end date that keeps a block's length when it starts on `newStartDate`. */
export function shiftEndDate({ startDate, endDate }, newStartDate) {
  return addDays(newStartDate, parseVenueTime(endDate).diff(parseVenueTime(startDate), 'days'));
}

export function toBlockInput({ startDate, start, endDate, end, reason }, timeZone) {
  return {
    start: createVenueTime(startDate, start, timeZone),
    end: createVenueTime(endDate, end, timeZone),
    reason,
  };
}

/** An end time before the start time falls on the next day. */
export function toCustomerBookingInput({ startDate, start, end, name, phone, isWeekly }, timeZone) {
  return {
    start: createVenueTime(startDate, start, timeZone),
    end: createVenueTime(addDays(startDate, end < start ? 1 : 0), end, timeZone),
    name,
    phone,
    isWeekly,
  };
}

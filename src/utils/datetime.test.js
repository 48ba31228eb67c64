import {
  formatCountdown,
  formatDateAndTimeRange,
  formatInlineDate,
  formatRelativeDate,
  formatShortDate,
  getVenueDate,
  listDates,
} from './datetime';

test('a time is shown at its own offset, whatever the zone of the phone', () => {
  const text = formatDateAndTimeRange('2027-03-05T21:00:00-03:00', '2027-03-05T22:00:00-03:00');

  expect(text).toBe('Sex, 5 mar · 21:00 – 22:00');
});

test('a date without a time keeps its day', () => {
  expect(formatShortDate('2027-03-02')).toBe('Ter, 2 mar');
});

test('a date inside a Portuguese sentence has no capital', () => {
  expect(formatInlineDate('2027-03-02')).toBe('ter, 2 mar');
});

test('the venue date follows the time zone of the venue', () => {
  const timeMs = Date.parse('2027-03-06T03:30:00Z');

  expect(getVenueDate(timeMs, 'America/Sao_Paulo')).toBe('2027-03-06');
  expect(getVenueDate(timeMs, 'America/Manaus')).toBe('2027-03-05');
});

test('listDates crosses the end of a month', () => {
  expect(listDates('2027-02-27', 3)).toEqual(['2027-02-27', '2027-02-28', '2027-03-01']);
});

test('the day after today is named, not dated', () => {
  expect(formatRelativeDate('2027-03-02T23:00:00-03:00', '2027-03-01')).toBe('Amanhã');
});

test('a countdown stops at zero', () => {
  expect(formatCountdown(-5000)).toBe('00:00');
});

import { getOpeningDate } from './openingDate';

const createVenue = mondayInterval => ({
  timeZone: 'America/Sao_Paulo',
  courts: [{ openingHours: {} }, { openingHours: { 1: [mondayInterval] } }],
});

test.each([
  ['06:00', '01:00', '00:59', '2027-03-01'],
  ['06:00', '01:00', '01:00', '2027-03-02'],
  ['06:00', '23:00', '00:30', '2027-03-02'],
  ['00:00', '00:00', '00:30', '2027-03-02'],
])(
  'with Monday open from %s to %s, Tuesday at %s belongs to %s',
  (open, close, time, expectedDate) => {
    const nowMs = Date.parse(`2027-03-02T${time}:00-03:00`);

    expect(getOpeningDate(createVenue({ open, close }), nowMs)).toBe(expectedDate);
  },
);

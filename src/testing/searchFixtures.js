import { createHourRange, MONDAY } from './venueFixtures';

/** @typedef {import('../api/generated/schema').components['schemas']} Schemas */

/** @returns {Schemas['FreeHours']} */
export function createFreeHours(hour, { date = MONDAY, hourCount = 1 } = {}) {
  const range = createHourRange(hour, hour + hourCount, date);
  return { courtId: 'court-1', date, ...range, totalCents: 15000 * hourCount };
}

/** @type {Schemas['VenueSearchResult']} */
export const ARENA = {
  id: 'venue-1',
  name: 'Arena Vila Madalena',
  address: 'Rua Harmonia, 820',
  lat: -23.555,
  lng: -46.69,
  timeZone: 'America/Sao_Paulo',
  distanceKm: 0.84,
  sports: ['society', 'footvolley'],
  minPriceCents: 10000,
  nextFreeHours: [createFreeHours(19)],
};

/** @type {Schemas['VenueSearchResult']} */
export const PADEL_CLUB = {
  ...ARENA,
  id: 'venue-2',
  name: 'Padel Jardins',
  lng: -46.67,
  sports: ['padel'],
  nextFreeHours: [],
};

export function createPage(items, nextCursor) {
  return { items, totalCount: items.length, nextCursor };
}

/** @returns {Schemas['Place']} */
export function createPlace(overrides) {
  const names = { name: 'Pinheiros', district: 'Pinheiros', city: 'São Paulo', state: 'SP' };
  return { ...names, lat: -23.567, lng: -46.702, ...overrides };
}

import { createVenue } from './venueFixtures';

/** @returns {import('./venueFixtures').Schemas['Listing']} A draft that can be published. */
export function createListing({ venue, photoCount = 2, ...overrides } = {}) {
  const photos = Array.from({ length: photoCount }, (_, index) => ({
    id: `photo-${index + 1}`,
    thumbnailUrl: `http://127.0.0.1:1/photos/${index + 1}`,
  }));
  return {
    venue: createVenue({ status: 'draft', isOwnVenue: true, ...venue }),
    photos,
    payoutStatus: 'verified',
    missingRequirements: [],
    ...overrides,
  };
}

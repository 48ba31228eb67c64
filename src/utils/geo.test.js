import { createRegion, formatDistance, roundCoordinates } from './geo';

test.each([
  [0.01, '0,1 km'],
  [0.84, '0,8 km'],
  [9.96, '10 km'],
  [12.4, '12 km'],
])('formats %d km as %s', (distanceKm, expected) => {
  expect(formatDistance(distanceKm)).toBe(expected);
});

test('a region at latitude 60 spans twice as many degrees of longitude as of latitude', () => {
  const region = createRegion({ lat: -60, lng: -46 }, 55.6);

  expect(region.latDelta).toBeCloseTo(1);
  expect(region.lngDelta).toBeCloseTo(2);
});

test('positions a few metres apart round to the same coordinates', () => {
  expect(roundCoordinates({ lat: -23.56141, lng: -46.68802 })).toEqual(
    roundCoordinates({ lat: -23.56138, lng: -46.68797 }),
  );
});

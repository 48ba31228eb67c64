import {
  convertScreenToWorld,
  convertWorldToScreen,
  fitRegion,
  getVisibleRegion,
  projectCoordinates,
  transformCamera,
} from './projection';

const viewport = { width: 390, height: 844, top: 150, bottom: 394 };
const region = { lat: -23.5614, lng: -46.688, latDelta: 0.06, lngDelta: 0.02 };
const camera = fitRegion(region, viewport);

test("draws a fitted region's centre in the middle of the padded area", () => {
  const point = convertWorldToScreen(projectCoordinates(region), camera, viewport);

  expect(point).toEqual({ x: 195, y: 300 });
});

test('fits a tall region by its latitude span', () => {
  const visibleRegion = getVisibleRegion(camera, viewport);

  expect(visibleRegion.latDelta).toBeCloseTo(region.latDelta, 6);
  expect(visibleRegion.lngDelta).toBeGreaterThan(region.lngDelta);
});

test('keeps the point under the pointer in place while zooming', () => {
  const pointer = { x: 40, y: 500 };
  const anchor = convertScreenToWorld(pointer, camera, viewport);

  const zoomedCamera = transformCamera(camera, viewport, { from: pointer, factor: 2 });

  const point = convertWorldToScreen(anchor, zoomedCamera, viewport);
  expect(point.x).toBeCloseTo(pointer.x);
  expect(point.y).toBeCloseTo(pointer.y);
});

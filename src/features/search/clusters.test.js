import { clusterPins } from './clusters';

const MAP_WIDTH = 400;
const PINS = [
  { id: 'west', lat: -23.55, lng: -46.69 },
  { id: 'east', lat: -23.55, lng: -46.68 },
  { id: 'distant', lat: -23.55, lng: -46.6 },
];

const listGroupIds = lngDelta =>
  clusterPins(PINS, lngDelta, MAP_WIDTH).map(group => group.pins.map(pin => pin.id).sort());

test('pins 60 points apart are grouped', () => {
  expect(listGroupIds((0.01 * MAP_WIDTH) / 60)).toEqual([['east', 'west'], ['distant']]);
});

test('pins 80 points apart stay separate', () => {
  expect(listGroupIds((0.01 * MAP_WIDTH) / 80)).toHaveLength(3);
});

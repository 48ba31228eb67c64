import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { darkMapStyle, lightMapStyle } from '../theme/mapStyle';
import { MapView } from './MapView';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'NativeMapView',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));
jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

const coordinates = { lat: -23.5, lng: -46.6 };
const region = { ...coordinates, latDelta: 0.1, lngDelta: 0.2 };
const nativeCoordinates = { latitude: -23.5, longitude: -46.6 };
const nativeRegion = { ...nativeCoordinates, latitudeDelta: 0.1, longitudeDelta: 0.2 };
const nativeMethods = { animateToRegion: jest.fn(), redraw: jest.fn() };

function createMap({ marker, ...props } = {}) {
  const markers = [
    {
      id: 'venue-1',
      coordinates,
      content: <Text>R$ 150</Text>,
      contentKey: 'unselected',
      accessibilityLabel: 'Arena Pinheiros',
      ...marker,
    },
  ];
  return <MapView initialRegion={region} markers={markers} isDark={false} {...props} />;
}

const renderMap = props => render(createMap(props), { createNodeMock: () => nativeMethods });
const getMarker = () => screen.getByLabelText('Arena Pinheiros');

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => jest.useRealTimers());

test.each([
  [false, lightMapStyle],
  [true, darkMapStyle],
])('styles the Google map for isDark %p', (isDark, customMapStyle) => {
  renderMap({ isDark });
  expect(screen.root.props).toMatchObject({ provider: 'google', customMapStyle });
});

test('reports the region and its cause when movement ends', () => {
  const onRegionChange = jest.fn();
  renderMap({ onRegionChange });
  fireEvent(screen.root, 'regionChangeComplete', nativeRegion, { isGesture: true });
  expect(onRegionChange).toHaveBeenCalledWith(region, { isGesture: true });
});

test.each([
  [false, 250],
  [true, 0],
])('with reduced motion %p, moves to a region in %i ms', (isMotionReduced, expectedMs) => {
  useReducedMotion.mockReturnValue(isMotionReduced);
  const ref = createRef();
  renderMap({ ref });
  ref.current.animateToRegion(region);
  expect(nativeMethods.animateToRegion).toHaveBeenCalledWith(nativeRegion, expectedMs);
});

test.each([
  ['press', [[coordinates]]],
  ['marker-press', []],
])('reports a map press only for the map itself: %s', (action, expectedCalls) => {
  const onPress = jest.fn();
  renderMap({ onPress });
  fireEvent(screen.root, 'press', { nativeEvent: { action, coordinate: nativeCoordinates } });
  expect(onPress.mock.calls).toEqual(expectedCalls);
});

test('reports a marker press', () => {
  const onPress = jest.fn();
  renderMap({ marker: { onPress } });
  fireEvent.press(getMarker());
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('reports where a marker was dragged', () => {
  const onDragEnd = jest.fn();
  renderMap({ marker: { onDragEnd } });
  fireEvent(getMarker(), 'dragEnd', { nativeEvent: { coordinate: nativeCoordinates } });
  expect(getMarker()).toHaveProp('draggable', true);
  expect(onDragEnd).toHaveBeenCalledWith(coordinates);
});

test.each([
  ['unselected', false, 0],
  ['selected', true, 1],
])('redraws a marker only for a new contentKey: %s', (contentKey, isTracking, redrawCount) => {
  renderMap();
  act(() => jest.runOnlyPendingTimers());
  nativeMethods.redraw.mockClear();

  screen.rerender(createMap({ marker: { contentKey } }));

  expect(getMarker()).toHaveProp('tracksViewChanges', isTracking);
  expect(nativeMethods.redraw).toHaveBeenCalledTimes(redrawCount);
});

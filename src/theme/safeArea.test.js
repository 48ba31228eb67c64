import { Platform } from 'react-native';

import { getBottomPadding, getKeyboardOffset } from './safeArea';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 34, 34],
  ['ios', 0, 12],
  ['android', 48, 60],
])('on %s an inset of %i gives a bottom padding of %i', (platform, inset, expectedPadding) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(getBottomPadding(inset)).toBe(expectedPadding);
});

test('12 points of the padding stay above the keyboard', () => {
  expect(getKeyboardOffset(34)).toEqual({ opened: 22 });
});

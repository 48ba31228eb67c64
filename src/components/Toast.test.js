import { useNavigation } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderScreen } from '../testing/renderScreen';
import { Button } from './Button';
import { Screen } from './Screen';
import { Sheet } from './Sheet';
import { useShowToast } from './Toast';

const getButton = name => screen.getByRole('button', { name });
const press = name => fireEvent.press(getButton(name));
const getInset = () => screen.getByTestId('toast-inset');

function reportHeight(element, height) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { height } } });
}

async function showToast(options, content) {
  function ToastScreen() {
    const navigation = useNavigation();
    const show = useShowToast();
    return (
      <Screen footer={<Button label="Leave" onPress={() => navigation.navigate('Other')} />}>
        <Button label="Show" onPress={() => show({ message: 'Saved', ...options })} />
        {content}
      </Screen>
    );
  }
  await renderScreen(ToastScreen, { routeNames: ['Other'] });
  // Node's immediate queue stalls when the real clearImmediate receives a fake handle.
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'clearImmediate'] });
  press('Show');
}

afterEach(() => {
  jest.useRealTimers();
  jest.clearAllMocks();
});

test('the dismiss button closes the toast', async () => {
  await showToast();

  press('Dispensar');

  expect(screen.queryByText('Saved')).toBeNull();
});

test.each([
  ['a message', 4000, {}],
  ['an action', 8000, { actionLabel: 'Open', onAction: jest.fn() }],
])('a toast with %s closes after %i ms', async (_name, durationMs, options) => {
  await showToast(options);

  act(() => jest.advanceTimersByTime(durationMs - 1));
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(1));
  expect(screen.queryByText('Saved')).toBeNull();
});

test('a repeated message is announced again', async () => {
  await showToast();

  press('Show');

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Saved'], ['Saved']]);
});

test('the toast is above the footer of the focused screen only', async () => {
  await showToast();

  reportHeight(getButton('Leave'), 90);
  expect(getInset()).toHaveStyle({ height: 90 });
  press('Leave');
  expect(getInset()).toHaveStyle({ height: 12 });
});

test('the toast is above an open sheet and its handle', async () => {
  await showToast({}, <Sheet title="Title" onClose={jest.fn()} />);

  reportHeight(screen.getByText('Title'), 300);

  expect(screen.getByTestId('toast-inset', { includeHiddenElements: true })).toHaveStyle({
    height: 323,
  });
});

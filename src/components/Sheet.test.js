import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import { renderScreen } from '../testing/renderScreen';
import { Button } from './Button';
import { ScreenHeader } from './ScreenHeader';
import { Sheet } from './Sheet';
import { SheetUnderlay } from './SheetUnderlay';
import { Text } from './Text';

const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');

/** Mounts `element` after the navigation container has added its own listener, as in the app. */
async function openElement(element) {
  function OpenerScreen() {
    const [isOpen, setIsOpen] = useState(false);
    return isOpen ? element : <Button label="Open" onPress={() => setIsOpen(true)} />;
  }
  const { user } = await renderScreen(OpenerScreen);
  await user.press(await screen.findByRole('button', { name: 'Open' }));
}

/** Calls the newest listener, as Android does. */
function pressBackButton() {
  const [, listener] = addListenerSpy.mock.lastCall;
  act(() => {
    listener();
  });
}

test("Android's back button closes the sheet", async () => {
  const onClose = jest.fn();
  await openElement(<Sheet title="Title" onClose={onClose} />);

  pressBackButton();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test("Android's back button calls a header's onBack", async () => {
  const onBack = jest.fn();
  await openElement(<ScreenHeader title="Title" onBack={onBack} />);

  pressBackButton();

  expect(onBack).toHaveBeenCalledTimes(1);
});

test('an open sheet hides the screen behind it from screen readers', async () => {
  await renderScreen(() => (
    <SheetUnderlay>
      <Text>Screen content</Text>
      <Sheet title="Title" onClose={jest.fn()} />
    </SheetUnderlay>
  ));

  await screen.findByText('Screen content', { includeHiddenElements: true });

  expect(screen.queryByText('Screen content')).toBeNull();
});

test('opening a sheet closes the keyboard', async () => {
  const dismissSpy = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await openElement(<Sheet title="Title" onClose={jest.fn()} />);

  expect(dismissSpy).toHaveBeenCalled();
});

test('a sheet does not cover a screen that opens above its own', async () => {
  const { user } = await renderScreen(
    ({ navigation }) => (
      <Sheet title="Title" onClose={jest.fn()}>
        <Button label="Navigate" onPress={() => navigation.navigate('Other')} />
      </Sheet>
    ),
    { routeNames: ['Other'] },
  );

  await user.press(screen.getByRole('button', { name: 'Navigate' }));

  expect(screen.queryByText('Title', { includeHiddenElements: true })).toBeNull();
});

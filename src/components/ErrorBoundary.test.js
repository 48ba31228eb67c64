import { fireEvent, render, screen } from '@testing-library/react-native';

import { ThemeProvider } from '../theme';
import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

function renderFailingContent() {
  const loadText = jest.fn(() => {
    throw new Error('Render failed');
  });
  const Content = () => <Text>{loadText()}</Text>;
  render(
    <ThemeProvider preference="light">
      <ErrorBoundary>
        <Content />
      </ErrorBoundary>
    </ThemeProvider>,
  );
  return loadText;
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

test('a render error shows the crash message', () => {
  renderFailingContent();

  expect(screen.getByText('Algo deu errado')).toBeOnTheScreen();
});

test('the action mounts the children again', () => {
  const loadText = renderFailingContent();
  loadText.mockReturnValue('Recovered');

  fireEvent.press(screen.getByRole('button', { name: 'Voltar ao início' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

import { fireEvent, render, screen } from '@testing-library/react-native';

import { HostedPage } from './HostedPage';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderPage() {
  const callbacks = { onLoad: jest.fn(), onError: jest.fn() };
  render(<HostedPage url="https://pay.example.com/1" {...callbacks} />);
  return callbacks;
}

test('opens the URL without storing cookies', () => {
  renderPage();
  expect(screen.root.props).toMatchObject({
    source: { uri: 'https://pay.example.com/1' },
    incognito: true,
  });
});

test('reports a loaded page', () => {
  const { onLoad } = renderPage();
  fireEvent(screen.root, 'load');
  expect(onLoad).toHaveBeenCalledTimes(1);
});

test.each(['error', 'httpError', 'contentProcessDidTerminate', 'renderProcessGone'])(
  'reports %s as an error',
  eventName => {
    const { onError } = renderPage();
    fireEvent(screen.root, eventName);
    expect(onError).toHaveBeenCalledTimes(1);
  },
);

test('does not report the body of an HTTP error as a loaded page', () => {
  const { onLoad } = renderPage();
  fireEvent(screen.root, 'httpError');
  fireEvent(screen.root, 'load');
  expect(onLoad).not.toHaveBeenCalled();
});

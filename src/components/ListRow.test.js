import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { ListRow } from './ListRow';

function renderRow(fontScale) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  render(<ListRow title="Title" value="Value" />);
}

test('the value is at the right with the default text size', () => {
  renderRow(1);

  expect(screen.getByText('Value')).toHaveStyle({ textAlign: 'right' });
});

test('the value leaves the right column with large text', () => {
  renderRow(2);

  expect(screen.getByText('Value')).not.toHaveStyle({ textAlign: 'right' });
});

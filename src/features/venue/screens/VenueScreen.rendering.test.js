import { createDaySlots } from '../../../testing/venueFixtures';
import { findSlot, mockSlots, renderVenue } from '../../../testing/renderVenue';

// Every visible part of the screen has a `Text`, so its renders show which parts were rendered.
const mockRenderedTexts = [];
jest.mock('../../../components/Text', () => {
  const { Text } = jest.requireActual('../../../components/Text');
  return {
    Text(props) {
      mockRenderedTexts.push(String(props.children).replace(/\s/g, ' '));
      return <Text {...props} />;
    },
  };
});

async function renderWithSelection() {
  const view = await renderVenue();
  await view.pressSlots('18:00');
  mockRenderedTexts.length = 0;
  return view;
}

test('a tap renders only its tile and the summary', async () => {
  const { pressSlots } = await renderWithSelection();

  await pressSlots('19:00');

  expect(mockRenderedTexts).toEqual([
    ...['19:00', 'R$ 150'],
    ...['Ter, 2 mar · 18:00 – 20:00', 'R$ 300', 'Continuar'],
  ]);
});

test("a live update renders only the changed tile and its period's free count", async () => {
  const { invalidateTags } = await renderWithSelection();
  mockSlots(createDaySlots({ 21: { state: 'held' } }));

  await invalidateTags([{ type: 'slots', id: 'court-1' }]);
  await findSlot('21:00, Pagando');

  expect(mockRenderedTexts).toEqual([...['Noite', '5 livres'], ...['21:00', 'Pagando']]);
});

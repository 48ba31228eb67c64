import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createHold } from '../../../testing/bookingFixtures';
import { mockRoute } from '../../../testing/mockApi';
import { createDaySlots, createHourRange, TUESDAY } from '../../../testing/venueFixtures';
import { findSlot, listSelectedTimes, mockSlots, renderVenue } from '../../../testing/renderVenue';

const HELD_SLOTS = createDaySlots({ 18: { state: 'held' }, 19: { state: 'held' } });

const getContinueButton = () => screen.getByRole('button', { name: 'Continuar' });

test('Tuesday 18:00 to 20:00 totals R$ 300 and continues to Checkout', async () => {
  const { user, pressSlots, getCurrentRoute } = await renderVenue();

  await pressSlots('18:00', '19:00');
  expect(screen.getByRole('status')).toHaveTextContent('Ter, 2 mar · 18:00 – 20:00R$ 300');
  await user.press(getContinueButton());

  expect(getCurrentRoute().name).toBe('Checkout');
  expect(getCurrentRoute().params).toEqual({
    purchaseKind: 'booking',
    courtId: 'court-1',
    ...createHourRange(18, 20),
    expectedTotalCents: 30000,
  });
});

test('a ninth hour states the limit', async () => {
  const { pressSlots } = await renderVenue({ params: createHourRange(10, 18) });

  await pressSlots('18:00');

  expect(screen.getByRole('alert')).toHaveTextContent(/no máximo 8 horas/);
});

test.each([
  ['Areia 1', []],
  ['Quarta-feira, 3 de março', []],
  ['Society 1', ['18:00']],
  ['Terça-feira, 2 de março', ['18:00']],
])('pressing "%s" leaves %j selected', async (name, expectedTimes) => {
  const { user, pressSlots } = await renderVenue();
  await pressSlots('18:00');

  await user.press(screen.getByRole('radio', { name }));
  await findSlot('18:00');

  expect(listSelectedTimes()).toEqual(expectedTimes);
});

describe('route parameters', () => {
  test('select their court and hours', async () => {
    await renderVenue({ params: { courtId: 'court-2', ...createHourRange(20, 22) } });

    await waitFor(() => expect(listSelectedTimes()).toEqual(['20:00', '21:00']));
    expect(screen.getByRole('radio', { name: 'Areia 1' })).toBeChecked();
  });

  test('replace the selection of a mounted screen', async () => {
    const { user, pressSlots, popToVenue } = await renderVenue();
    await pressSlots('18:00');
    await user.press(getContinueButton());

    await popToVenue({ courtId: 'court-1', date: TUESDAY, ...createHourRange(16, 18) });

    await waitFor(() => expect(listSelectedTimes()).toEqual(['16:00', '17:00']));
  });

  test('say when their hours are no longer free', async () => {
    await renderVenue({ slots: HELD_SLOTS, params: createHourRange(18, 20) });

    expect(await screen.findByRole('alert')).toHaveTextContent(/não está mais livre/);
    expect(listSelectedTimes()).toEqual([]);
  });
});

describe('a change to a selected slot', () => {
  test.each([
    [{ state: 'held' }, /19:00 acabou de ser ocupado.*18:00 – 19:00, por R\$\s150/, /R\$ 150$/],
    [{ priceCents: 18000 }, /o total passou de R\$\s300 para R\$\s330/, /R\$ 330$/],
  ])('%j is shown, spoken and totalled', async (change, expectedNotice, expectedSummary) => {
    const { pressSlots, invalidateTags } = await renderVenue();
    await pressSlots('18:00', '19:00');
    mockSlots(createDaySlots({ 19: change }));

    await invalidateTags(['slots']);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedNotice);
    expect(screen.getByRole('status')).toHaveTextContent(expectedSummary);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(expectedNotice),
    );
  });
});

describe("the player's own hold", () => {
  test('reads as theirs and stays selectable', async () => {
    const { pressSlots } = await renderVenue({ slots: HELD_SLOTS, holds: [createHold()] });

    await pressSlots('18:00, Seu horário');

    expect(listSelectedTimes()).toEqual(['18:00']);
  });

  test('resumes its payment', async () => {
    const { user, getCurrentRoute } = await renderVenue({
      slots: HELD_SLOTS,
      holds: [createHold()],
    });

    await user.press(await screen.findByRole('button', { name: /Ter, 2 mar · 18:00 – 20:00/ }));

    expect(getCurrentRoute()).toMatchObject({
      name: 'Payment',
      params: { purchaseKind: 'booking', purchaseId: 'booking-1' },
    });
  });

  test('keeps the selection when the slots arrive before the holds', async () => {
    const { pressSlots, invalidateTags } = await renderVenue();
    await pressSlots('18:00', '19:00');
    let resolveHolds;
    const holds = new Promise(resolve => (resolveHolds = resolve));
    mockRoute('GET /holds', () => holds);
    mockSlots(createDaySlots({ 6: { state: 'booked' }, 18: { state: 'held' } }));

    await invalidateTags(['slots', 'bookings']);
    await findSlot('06:00, Reservado');
    resolveHolds([createHold()]);
    await findSlot('18:00, Seu horário');

    expect(listSelectedTimes()).toEqual(['18:00', '19:00']);
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});
